export {Files as files} from './native.web.js';
