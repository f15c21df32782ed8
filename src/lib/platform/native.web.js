// The app runs in a frame, and the page around it plays the watch.
const {device} = window.parent;

export const {Pty, Prefix, Watch, Speech, Glance} = device.modules;

/** What device libraries do on the watch. Only other .web.js files use these. */
export const {Files, Storage, System} = device.modules;

export const {controls, onNative} = device;
