/** The share of the radius past which a row's height is ignored: a tall row is read in the middle, at full size. */
const REACH = 0.55;

/** Rounded corners let a row's box stand this far outside the circle, in dp. */
const CORNER_SLACK = 3;

/**
 * Shrinks a row about its point nearest the centre of the face, until its far corners lie on the circle.
 * `top` is measured from the centre.
 */
export const fitToCircle = ({top, width, height}, radius) => {
    'worklet';

    const anchor = Math.min(Math.max(0, top), top + height);
    const near = Math.abs(anchor);
    const far = Math.min(Math.max(anchor - top, top + height - anchor), radius * REACH);
    const limit = radius + CORNER_SLACK;

    if (near >= limit) {
        return {scale: 0, shift: 0};
    }

    // The positive root of (scale × width / 2)² + (near + scale × far)² = limit².
    const square = (width / 2) ** 2 + far ** 2;
    const root = (Math.sqrt((near * far) ** 2 + square * (limit ** 2 - near ** 2)) - near * far) / square;
    const scale = square === 0 ? 1 : Math.min(1, root);

    return {scale, shift: (anchor - top - height / 2) * (1 - scale)};
};
