import {System} from './native.web.js';

export const requestNotifications = async () => {};

export const showService = async (text) => System.showService(text);

export const stopService = async () => System.showService(null);
