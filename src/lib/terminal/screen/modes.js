/** The modes that DECSTR puts back. */
export const SOFT_DEFAULTS = {
    applicationCursor: false,
    applicationKeypad: false,
    autowrap: true,
    cursorBlink: false,
    cursorVisible: true,
    insert: false,
    leftRightMargins: false,
    origin: false,
    reverseWrap: false,
    reverseWrapAnywhere: false,
    synchronizedOutput: false,
};

export const DEFAULT_MODES = {
    ...SOFT_DEFAULTS,
    allowColumnSwitch: false,
    backspaceSendsBs: false,
    bracketedPaste: false,
    focusEvents: false,
    // null, 'utf8', 'sgr' or 'urxvt'
    mouseEncoding: null,
    // null, 'press', 'click', 'drag' or 'motion'
    mouseTracking: null,
    newline: false,
    reverseVideo: false,
    tabWraps: false,
};
