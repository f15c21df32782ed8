import {legibleOn, mix} from '../../lib/contrast.js';
import {Attr} from '../../lib/terminal/index.js';

const MAX_REMEMBERED = 1024;

const legible = new Map();

const makeLegible = (color, ground) => {
    const pair = color + ground;

    if (!legible.has(pair)) {
        if (legible.size === MAX_REMEMBERED) {
            legible.clear();
        }

        legible.set(pair, legibleOn(color, ground));
    }

    return legible.get(pair);
};

export const screenColor = (emulator) => emulator.resolveColor(null, emulator.modes.reverseVideo ? 'foreground' : 'background');

/**
 * The colours of a run, as '#rrggbb': `ground` behind it, `fill` for its blocks and `ink` for its text.
 * A program that names one of the scheme's 16 colours cannot know how it looks, so such ink is kept legible. Other colours are exact.
 */
export const runColors = (emulator, {fg, bg, attrs}) => {
    const inverse = Boolean(attrs & Attr.INVERSE) !== Boolean(emulator.modes.reverseVideo);
    const colors = [emulator.resolveColor(fg, 'foreground'), emulator.resolveColor(bg, 'background')];
    const [fill, ground] = inverse ? colors.reverse() : colors;
    const named = inverse ? bg : fg;
    const ink = typeof named === 'string' || named >= 16 ? fill : makeLegible(fill, ground);

    return attrs & Attr.DIM ? {ground, fill: mix(fill, ground, 0.35), ink: mix(ink, ground, 0.35)} : {ground, fill, ink};
};
