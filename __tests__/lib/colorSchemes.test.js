import {runColors} from '../../src/components/TerminalGrid/runColors.js';
import {COLOR_SCHEMES} from '../../src/lib/colorSchemes.js';
import {contrast} from '../../src/lib/contrast.js';
import {Attr, Emulator} from '../../src/lib/terminal/index.js';

const NAMED = [null, ...Array(16).keys()];

test("contrast is WCAG's", () => {
    expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
    expect(contrast('#ffffff', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(COLOR_SCHEMES))('the %s scheme', (name, {colors, palette}) => {
    const emulator = new Emulator({cols: 2, rows: 2, scrollback: 0, palette});

    test.each(['text', 'muted', 'accent', 'good', 'warning', 'danger'])('has %s legible on the face and on a card', (role) => {
        expect(Math.min(contrast(colors[role], colors.face), contrast(colors[role], colors.surface))).toBeGreaterThanOrEqual(4.5);
    });

    test('has each of its 16 colours legible on each other, and inverted', () => {
        const runs = NAMED.flatMap((fg) => NAMED.flatMap((bg) => [0, Attr.INVERSE].map((attrs) => runColors(emulator, {fg, bg, attrs}))));

        expect(Math.min(...runs.map(({ink, ground}) => contrast(ink, ground)))).toBeGreaterThanOrEqual(4.5);
    });

    test('leaves other colours exact', () => {
        expect(runColors(emulator, {fg: '#010203', bg: 16, attrs: 0})).toMatchObject({ink: '#010203', ground: '#000000'});
        expect(runColors(emulator, {fg: 196, bg: 196, attrs: 0}).ink).toBe('#ff0000');
    });
});
