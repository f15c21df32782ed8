import {onNative, Watch} from './native';

/** Turns of the crown or bezel: `{units, dp, detented}`, positive towards the end of the content. */
export const onRotary = (listener) => onNative('rotary', listener);

/** Takes the keys of a Bluetooth keyboard, as `{key, ctrl, alt, shift}`, away from the views. */
export const onHardwareKey = (listener) => {
    const stop = onNative('hardwareKey', listener);

    Watch.captureKeys(true);

    return () => {
        Watch.captureKeys(false);
        stop();
    };
};

/** Launches from the Tile and the complication, each once, starting with the one that started the app. */
export const onLaunch = (listener) => {
    const take = async () => {
        const launch = await Watch.takeLaunch();

        if (launch) {
            listener(launch);
        }
    };

    take();

    return onNative('launch', take);
};
