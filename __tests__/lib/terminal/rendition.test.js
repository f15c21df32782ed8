import {Attr} from '../../../src/lib/terminal/index.js';
import {after, CSI, OSC, ST} from './support/terminal.js';

const PLAIN = {fg: null, bg: null, attrs: 0, underlineColor: null, underlineStyle: 0};

const underlined = (underlineStyle) => ({attrs: Attr.UNDERLINE, underlineStyle});

test.each([
    ['31;42', {fg: 1, bg: 2}],
    ['97;100', {fg: 15, bg: 8}],
    ['38;5;200;48;5;0', {fg: 200, bg: 0}],
    ['38:5:200;48:5:17', {fg: 200, bg: 17}],
    ['38;2;1;2;3;48;2;0;0;0', {fg: '#010203', bg: '#000000'}],
    ['38:2::255:128:0', {fg: '#ff8000'}],
    ['48:2:255:128:0;1', {bg: '#ff8000', attrs: Attr.BOLD}],
    ['31;41;39;49', {}],
    ['1', {attrs: Attr.BOLD}],
    ['2', {attrs: Attr.DIM}],
    ['3', {attrs: Attr.ITALIC}],
    ['5', {attrs: Attr.BLINK}],
    ['7', {attrs: Attr.INVERSE}],
    ['8', {attrs: Attr.HIDDEN}],
    ['9', {attrs: Attr.STRIKE}],
    ['53', {attrs: Attr.OVERLINE}],
    ['1;2;3;4;5;7;8;9;53;22;23;24;25;27;28;29;55', {}],
    ['4', underlined(1)],
    ['21', underlined(2)],
    ['4:3', underlined(3)],
    ['4:4', underlined(4)],
    ['4:5', underlined(5)],
    ['4;4:0', {}],
    ['4;58;5;9', {...underlined(1), underlineColor: 9}],
    ['4;58:2::1:2:3', {...underlined(1), underlineColor: '#010203'}],
    ['4;58:5:9;59', underlined(1)],
    ['1;4;31;0;32', {fg: 2}],
    ['1;;32', {fg: 2}],
    ['31;38;5;256', {fg: 1}],
    ['31;38;2;1;2;300;1', {fg: 1, attrs: Attr.BOLD}],
    ['31;38;2;1', {fg: 1}],
    ['4:9;999;31', {fg: 1}],
])('SGR %s gives %j, however often it is used', (params, style) => {
    const emulator = after('');

    for (let i = 0; i < 4; i++) {
        emulator.write(`\r${CSI}m${CSI}${params}ma`);
        expect(emulator.rowRuns(0)).toEqual([{x: 0, width: 1, text: 'a', cluster: false, ...PLAIN, ...style}]);
    }
});

test('a repeated SGR changes only what it names', () => {
    const emulator = after(`${CSI}1m`.repeat(4) + `${CSI}0;31m${CSI}1ma${CSI}0;44m${CSI}1mb`);

    expect(emulator.rowRuns(0)).toMatchObject([
        {fg: 1, bg: null, attrs: Attr.BOLD},
        {fg: null, bg: 4, attrs: Attr.BOLD},
    ]);
});

describe('colours', () => {
    const palette = {foreground: '#aaaaaa', background: '#111111', cursor: '#cccccc', ansi: Array(16).fill('#123456')};

    test.each([
        [null, 'foreground', '#aaaaaa'],
        [null, 'background', '#111111'],
        [null, 'cursor', '#cccccc'],
        [0, 'foreground', '#123456'],
        [67, 'foreground', '#5f87af'],
        [255, 'foreground', '#eeeeee'],
        ['#010203', 'background', '#010203'],
    ])('%s as the %s is %s', (color, role, hex) => {
        expect(after('', {palette}).resolveColor(color, role)).toBe(hex);
    });

    test.each([
        ['4;1;rgb:ff/80/00', '104;1', 1, 'foreground', '#ff8000'],
        ['4;1;#000;200;rgb:f/8/0', '104', 200, 'foreground', '#ff8800'],
        ['10;#f80', '110', null, 'foreground', '#f08000'],
        ['11;rgb:1234/5678/9abc', '111', null, 'background', '#12569a'],
        ['12;#abcdef', '112', null, 'cursor', '#abcdef'],
    ])('OSC %s sets one, and OSC %s puts it back', (set, reset, color, role, hex) => {
        const emulator = after('', {palette});

        const seen = ['', OSC + set + ST, OSC + reset + ST].map((output) => {
            emulator.write(output);

            return {hex: emulator.resolveColor(color, role), stamp: emulator.paletteStamp};
        });

        expect(seen.map((state) => state.hex)).toEqual([seen[0].hex, hex, seen[0].hex]);
        expect(new Set(seen.map((state) => state.stamp)).size).toBe(3);
    });

    test('one that cannot be read is ignored', () => {
        expect(after(`${OSC}10;rgb:zz/0/0${ST}${OSC}10;#12${ST}`, {palette}).resolveColor(null, 'foreground')).toBe('#aaaaaa');
    });

    test("a new palette goes under a program's changes", () => {
        const emulator = after(`${OSC}4;1;#ffffff${ST}`);
        const {paletteStamp} = emulator;

        emulator.setPalette(palette);
        expect([emulator.resolveColor(1), emulator.resolveColor(2)]).toEqual(['#ffffff', '#123456']);
        expect(emulator.paletteStamp).not.toBe(paletteStamp);
    });
});
