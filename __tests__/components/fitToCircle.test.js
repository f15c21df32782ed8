import fc from 'fast-check';
import {fitToCircle} from '../../src/components/CurvedList/fitToCircle.js';

const RADIUS = 96;

test('a row in the middle keeps its size, and one past the rim has none', () => {
    expect(fitToCircle({top: -24, width: 160, height: 48}, RADIUS)).toEqual({scale: 1, shift: 0});
    expect(fitToCircle({top: 100, width: 160, height: 48}, RADIUS).scale).toBe(0);
});

test('no corner of a row leaves the circle', () => {
    const row = fc.record({top: fc.integer({min: -200, max: 95}), width: fc.integer({min: 10, max: 192}), height: fc.integer({min: 10, max: 128})});

    const fits = ({top, width, height}) => {
        const {scale, shift} = fitToCircle({top, width, height}, RADIUS);
        const farthest = Math.abs(top + height / 2 + shift) + (height * scale) / 2;

        expect(scale === 0 || Math.hypot((width * scale) / 2, farthest) <= RADIUS + 1e-6).toBe(true);
    };

    fc.assert(fc.property(row, fits), {seed: 1, numRuns: 500});
});
