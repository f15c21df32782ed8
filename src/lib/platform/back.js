import {Watch} from './native';

const handlers = [];

/** Adds a step to Back. The newest handler is asked first, and returns false to pass. */
export const onBack = (handler) => {
    handlers.unshift(handler);

    return () => {
        handlers.splice(handlers.indexOf(handler), 1);
    };
};

/** What both the Back button and the swipe from the left edge do. With nothing left to close, the app steps aside and keeps running. */
export const goBack = () => {
    if (!handlers.some((handler) => handler() !== false)) {
        Watch.moveToBack();
    }
};
