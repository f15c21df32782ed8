import AsyncStorage from '@react-native-async-storage/async-storage';

export const getItem = (key) => AsyncStorage.getItem(key);

export const setItem = (key, text) => AsyncStorage.setItem(key, text);
