import {useEffect, useState} from 'react';

/** The time in ms, brought up to date each second while `ticking`. */
export const useNow = (ticking) => {
    const [now, setNow] = useState(Date.now);

    useEffect(() => {
        if (!ticking) {
            return undefined;
        }

        const tick = () => setNow(Date.now());
        const timer = setInterval(tick, 1000);

        tick();

        return () => clearInterval(timer);
    }, [ticking]);

    return now;
};
