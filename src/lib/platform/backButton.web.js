import {onNative} from './native.web.js';

export const onBackButton = (listener) => onNative('backButton', listener);
