import {Watch} from './platform/native';
import {showService, stopService} from './platform/service';

/** The foreground service that keeps the process, and the wake lock that keeps the CPU, while the screen is off. */
export class KeepAwake {
    queue = Promise.resolve();

    /** Holds both under the notification `reason`, or lets go when it is null. Changes apply in order. */
    set(reason) {
        const apply = () => (reason === null ? stopService() : showService(reason));

        Watch.holdWakeLock(reason !== null);
        this.queue = this.queue.then(apply, apply);

        return this.queue;
    }
}
