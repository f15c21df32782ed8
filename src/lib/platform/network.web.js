import {controls} from './native.web.js';

export const isOnline = async () => !controls.offline;
