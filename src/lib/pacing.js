/** Runs `task` at once, unless it ran within the last `gap` ms. */
export const rateLimited = (task, gap) => {
    let last = -Infinity;

    return () => {
        // The absolute value copes with a clock that was set back.
        if (Math.abs(Date.now() - last) >= gap) {
            last = Date.now();
            task();
        }
    };
};

/** Runs `task` once, `delay` ms after the first of a burst of calls. Timers stop with the screen, so this is only for what is seen. */
export const batched = (task, delay) => {
    let timer = null;

    const request = () => {
        timer ??= setTimeout(() => {
            timer = null;
            task();
        }, delay);
    };

    request.cancel = () => {
        clearTimeout(timer);
        timer = null;
    };

    return request;
};
