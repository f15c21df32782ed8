import {Storage} from './native.web.js';

export const getItem = (key) => Storage.getItem(key);

export const setItem = (key, text) => Storage.setItem(key, text);
