const SOLARIZED = {
    base03: '#002b36',
    base02: '#073642',
    base01: '#586e75',
    base00: '#657b83',
    base1: '#93a1a1',
    base2: '#eee8d5',
    base3: '#fdf6e3',
    red: '#dc322f',
    green: '#859900',
    yellow: '#b58900',
    blue: '#268bd2',
    magenta: '#d33682',
    cyan: '#2aa198',
};

const BLACK = '#000000';

const WHITE = '#ffffff';

const {base03, base02, base01, base00, base1, base2, base3} = SOLARIZED;

const HUES = [SOLARIZED.red, SOLARIZED.green, SOLARIZED.yellow, SOLARIZED.blue, SOLARIZED.magenta, SOLARIZED.cyan];

// Solarized fills the bright slots with greys. Programs expect hues there, so these are tints and shades of the six above.
const TINTS = ['#ff6e64', '#adc21f', '#e3b520', '#5cb3f5', '#f56fb0', '#4fd0c5'];

const SHADES = ['#b01815', '#566400', '#7a5c00', '#12609a', '#a51d60', '#106a63'];

const VIVID = ['#ff5f5f', '#3ee63e', '#ffd400', '#6ea8ff', '#ff6eff', '#00e0e0'];

const VIVID_TINTS = ['#ff9d9d', '#9dff9d', '#ffff80', '#aaccff', '#ffb0ff', '#a0ffff'];

const scheme = (label, colors, ansi) => ({label, colors, palette: {foreground: colors.text, background: colors.face, cursor: colors.accent, ansi}});

/** `colors` are the roles that screens use; `palette` is the terminal's. */
export const COLOR_SCHEMES = {
    dark: scheme(
        'Dark',
        {face: BLACK, surface: base03, outline: base01, text: base2, muted: base1, accent: '#3d9fe4', good: TINTS[1], warning: TINTS[2], danger: TINTS[0]},
        [base02, ...HUES, base2, base00, ...TINTS, base3],
    ),
    light: scheme(
        'Light',
        {
            face: base3,
            surface: base2,
            outline: base1,
            text: base02,
            muted: '#50656c',
            accent: '#b03f10',
            good: SHADES[1],
            warning: SHADES[2],
            danger: SHADES[0],
        },
        [base02, ...HUES, base2, base01, ...SHADES, base3],
    ),
    contrast: scheme(
        'High contrast',
        {
            face: BLACK,
            surface: BLACK,
            outline: WHITE,
            text: WHITE,
            muted: '#e0e0e0',
            accent: VIVID[2],
            good: VIVID[1],
            warning: VIVID_TINTS[2],
            danger: VIVID_TINTS[0],
        },
        [BLACK, ...VIVID, '#e0e0e0', '#a0a0a0', ...VIVID_TINTS, WHITE],
    ),
};
