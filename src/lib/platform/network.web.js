import {controls, onNative} from './native.web.js';

export const isOnline = async () => !controls.offline;

export const onConnectionChange = (listener) => onNative('offline', listener);
