// React Native stops JavaScript's timers and frames while the app is hidden. This does the same, so the preview cannot hide a reliance on them.
import {controls, onNative} from '../../src/lib/platform/native.web.js';

const stoppable = (scheduleName, cancelName) => {
    const schedule = window[scheduleName].bind(window);
    const cancel = window[cancelName].bind(window);
    const due = new Map();

    window[scheduleName] = (callback, ...rest) => {
        const id = schedule((...values) => (controls.hidden === null ? callback(...values) : due.set(id, () => callback(...values))), ...rest);

        return id;
    };

    window[cancelName] = (id) => {
        due.delete(id);
        cancel(id);
    };

    onNative('presence', ({visible}) => {
        for (const [id, run] of visible ? due : []) {
            due.delete(id);
            run();
        }
    });
};

stoppable('setTimeout', 'clearTimeout');
stoppable('setInterval', 'clearInterval');
stoppable('requestAnimationFrame', 'cancelAnimationFrame');
