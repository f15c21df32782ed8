import {controls} from './native.web.js';

export const getRepository = () => controls.repository;
