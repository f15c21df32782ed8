import {Linking, PermissionsAndroid} from 'react-native';

/** Resolves to whether the permission is held, asking for it if the system still allows that. */
export const requestMicrophone = async () =>
    (await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.RECORD_AUDIO)) === PermissionsAndroid.RESULTS.GRANTED;

export const openSystemSettings = () => Linking.openSettings();
