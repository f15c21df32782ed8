const ESC = '\x1b';

/** Keys that send CSI and a letter, or SS3 and the letter in application cursor mode. */
const CURSOR_KEYS = new Map(Object.entries({ArrowUp: 'A', ArrowDown: 'B', ArrowRight: 'C', ArrowLeft: 'D', End: 'F', Home: 'H'}));

/** Keys that send SS3 and a letter. */
const PF_KEYS = new Map(Object.entries({F1: 'P', F2: 'Q', F3: 'R', F4: 'S'}));

/** Keys that send CSI, a number and a tilde. */
const NUMBERED_KEYS = new Map(
    Object.entries({Insert: 2, Delete: 3, PageUp: 5, PageDown: 6, F5: 15, F6: 17, F7: 18, F8: 19, F9: 20, F10: 21, F11: 23, F12: 24}),
);

/** What Ctrl makes of the keys that are not in the letters' range, as on a VT220. */
const CONTROL_ALIASES = new Map(Object.entries({' ': 0, 2: 0, 3: 27, 4: 28, 5: 29, 6: 30, 7: 31, '/': 31, '-': 31, 8: 127, '?': 127}));

const withControl = (char) => {
    const code = char.charCodeAt(0);

    if (code >= 0x40 && code < 0x7f) {
        return String.fromCharCode(code & 0x1f);
    }

    return CONTROL_ALIASES.has(char) ? String.fromCharCode(CONTROL_ALIASES.get(char)) : char;
};

const encodeCharacter = ({key, ctrl, shift}, modes) => {
    switch (key) {
        case 'Enter':
            return modes.newline ? '\r\n' : '\r';
        case 'Escape':
            return ESC;
        case 'Tab':
            return shift ? `${ESC}[Z` : '\t';
        case 'Backspace':
            return Boolean(ctrl) === Boolean(modes.backspaceSendsBs) ? '\x7f' : '\b';
        default:
            // The names of keys such as Shift are words of ASCII.
            if (/^[A-Z][A-Za-z\d]+$/.test(key)) {
                return '';
            }

            return ctrl && key.length === 1 ? withControl(key) : key;
    }
};

/** What xterm sends for a key, named as in the DOM's KeyboardEvent.key. It is '' if the key sends nothing. */
export const encodeKey = (event, modes) => {
    const {key, ctrl, alt, shift} = event;
    const modifiers = 1 + (shift ? 1 : 0) + (alt ? 2 : 0) + (ctrl ? 4 : 0);
    const letter = CURSOR_KEYS.get(key) ?? PF_KEYS.get(key);

    if (letter !== undefined) {
        if (modifiers > 1) {
            return `${ESC}[1;${modifiers}${letter}`;
        }

        return modes.applicationCursor || PF_KEYS.has(key) ? `${ESC}O${letter}` : `${ESC}[${letter}`;
    }

    if (NUMBERED_KEYS.has(key)) {
        return `${ESC}[${NUMBERED_KEYS.get(key)}${modifiers > 1 ? `;${modifiers}` : ''}~`;
    }

    const text = encodeCharacter(event, modes);

    return alt && text !== '' ? ESC + text : text;
};
