import {DeviceEventEmitter, NativeModules} from 'react-native';

export const {WristPty: Pty, WristPrefix: Prefix, WristWatch: Watch, WristSpeech: Speech, WristGlance: Glance} = NativeModules;

export const onNative = (event, listener) => {
    const subscription = DeviceEventEmitter.addListener(event, listener);

    return () => subscription.remove();
};
