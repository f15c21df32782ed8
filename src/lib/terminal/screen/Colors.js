import {toHex} from '../grid/style.js';

/** xterm's own colours. */
const DEFAULT_PALETTE = {
    foreground: '#e5e5e5',
    background: '#000000',
    cursor: '#e5e5e5',
    ansi: '000000 cd0000 00cd00 cdcd00 0000ee cd00cd 00cdcd e5e5e5 7f7f7f ff0000 00ff00 ffff00 5c5cff ff00ff 00ffff ffffff'.split(' ').map((rgb) => `#${rgb}`),
};

const CUBE_LEVELS = [0, 95, 135, 175, 215, 255];

/** Colours 16 to 231 are a 6 x 6 x 6 cube, and the rest a ramp of greys. */
const extendedColor = (index) => {
    if (index >= 232) {
        return toHex((8 + (index - 232) * 10) * 0x010101);
    }

    const level = (weight) => CUBE_LEVELS[Math.floor((index - 16) / weight) % 6];

    return toHex((level(36) << 16) | (level(6) << 8) | level(1));
};

/** The user's palette, under the changes that programs make. A key is 0-255, 'foreground', 'background' or 'cursor'. */
export class Colors {
    constructor(palette = DEFAULT_PALETTE) {
        this.palette = palette;
        this.overrides = new Map();
        this.stamp = 1;
    }

    setPalette(palette) {
        this.palette = palette;
        this.stamp++;
    }

    get(key) {
        return this.overrides.get(key) ?? (typeof key === 'string' ? this.palette[key] : (this.palette.ansi[key] ?? extendedColor(key)));
    }

    set(key, color) {
        if (this.overrides.get(key) !== color) {
            this.overrides.set(key, color);
            this.stamp++;
        }
    }

    reset(key) {
        if (this.overrides.delete(key)) {
            this.stamp++;
        }
    }

    resetWhere(matches) {
        [...this.overrides.keys()].filter(matches).forEach((key) => this.reset(key));
    }
}
