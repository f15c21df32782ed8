import {controls, System} from './native.web.js';

export const requestMicrophone = async () => !controls.microphoneDenied;

export const openSystemSettings = async () => System.openSettings();
