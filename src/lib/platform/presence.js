import {onNative, Watch} from './native';

let errands = 0;

/** Runs a task that puts a system screen over the app, such as the recogniser, without that counting as leaving. */
export const runErrand = async (task) => {
    errands++;

    try {
        return await task();
    } finally {
        errands--;
    }
};

/** Calls `onShowing` with whether the face is worth drawing, and `onLeft` when the user leaves the app or the screen goes off. */
export const watchPresence = ({onShowing, onLeft}) => {
    const now = {visible: true, dimmed: false};

    const update = (change) => {
        Object.assign(now, change);
        onShowing(now.visible && !now.dimmed);
    };

    onNative('ambient', ({dimmed}) => update({dimmed}));
    onNative('presence', ({visible}) => {
        update({visible});

        if (!visible && errands === 0) {
            onLeft();
        }
    });

    Watch.isVisible().then((visible) => update({visible}));
};
