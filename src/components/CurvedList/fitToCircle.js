/** In radii. A row taller than this could not be read if it shrank to fit, so it scrolls through the middle at full size. */
const TALL = 1.35;

/**
 * Shrinks a row about its point nearest the centre of the face, until its far corners lie on the circle.
 * `top` is measured from the centre.
 */
export const fitToCircle = ({top, width, height}, radius) => {
    'worklet';

    const anchor = Math.min(Math.max(0, top), top + height);
    const near = Math.abs(anchor);
    const far = height > radius * TALL ? radius / 2 : Math.max(anchor - top, top + height - anchor);

    if (near >= radius) {
        return {scale: 0, shift: 0};
    }

    // The positive root of (scale × width / 2)² + (near + scale × far)² = radius².
    const square = (width / 2) ** 2 + far ** 2;
    const root = (Math.sqrt((near * far) ** 2 + square * (radius ** 2 - near ** 2)) - near * far) / square;
    const scale = square === 0 ? 1 : Math.min(1, root);

    return {scale, shift: (anchor - top - height / 2) * (1 - scale)};
};
