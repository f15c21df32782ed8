import {moderateScale} from 'react-native-size-matters/extend';
import {FACE} from '../../lib/platform/display.js';
import {TARGET} from '../../Styles.js';

const CENTER = FACE / 2;

const RIM_RADIUS = CENTER - TARGET / 2;

/** The radius of the circle that the keys leave clear. */
const CLEAR_RADIUS = RIM_RADIUS - moderateScale(38) / 2;

const INNER_KEYS_Y = CLEAR_RADIUS * 0.47;

const keyAt = (x, y) => ({position: 'absolute', left: CENTER + x - TARGET / 2, top: CENTER + y - TARGET / 2});

/** Nine places round the rim, clockwise from the top. */
export const RIM_PLACES = Array.from({length: 9}, (_, index) => {
    const angle = (index / 9) * 2 * Math.PI;

    return keyAt(RIM_RADIUS * Math.sin(angle), -RIM_RADIUS * Math.cos(angle));
});

export const INNER_PLACES = [keyAt(-TARGET / 2, INNER_KEYS_Y), keyAt(TARGET / 2, INNER_KEYS_Y)];

const SLOT_TOP = -CLEAR_RADIUS * 0.68;

/** The part of the face, above the inner keys, where the cursor's line and those before it show at their full width. */
export const RING_SLOT = {
    top: CENTER + SLOT_TOP,
    height: INNER_KEYS_Y - TARGET / 2 + 2 - SLOT_TOP,
    scale: Math.min(1, (CLEAR_RADIUS * 1.9) / (FACE / Math.SQRT2)),
};
