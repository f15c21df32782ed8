import NetInfo from '@react-native-community/netinfo';

// A Bluetooth link through the phone counts as connected. Android may not have validated it, so isInternetReachable is no guide.
export const isOnline = async () => (await NetInfo.fetch()).isConnected !== false;
