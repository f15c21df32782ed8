import NetInfo from '@react-native-community/netinfo';

// A Bluetooth link through the phone counts as connected. Android may not have validated it, so isInternetReachable is no guide.
export const isOnline = async () => (await NetInfo.fetch()).isConnected !== false;

export const onConnectionChange = (listener) => {
    let wasConnected;

    // NetInfo also calls with the present state, and for every change of signal strength.
    return NetInfo.addEventListener(({isConnected}) => {
        if (wasConnected !== undefined && wasConnected !== isConnected) {
            listener();
        }

        wasConnected = isConnected;
    });
};
