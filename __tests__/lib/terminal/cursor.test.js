import {after, at, CSI, ESC, testScreens} from './support/terminal.js';

describe('moves', () => {
    test.each([
        ['CUU', `${CSI}A`, 4, 1],
        ['CUD', `${CSI}2B`, 4, 4],
        ['CUF', `${CSI}3C`, 7, 2],
        ['CUB', `${CSI}D`, 3, 2],
        ['CNL', `${CSI}E`, 0, 3],
        ['CPL', `${CSI}2F`, 0, 0],
        ['CHA', `${CSI}2G`, 1, 2],
        ['HPA', `${CSI}9\``, 8, 2],
        ['HPR', `${CSI}2a`, 6, 2],
        ['VPA', `${CSI}5d`, 4, 4],
        ['VPR', `${CSI}e`, 4, 3],
        ['CUP', `${CSI}H`, 0, 0],
        ['HVP', `${CSI}2;7f`, 6, 1],
        ['IND', `${ESC}D`, 4, 3],
        ['NEL', `${ESC}E`, 0, 3],
        ['RI', `${ESC}M`, 4, 1],
        ['DECBI', `${ESC}6`, 3, 2],
        ['DECFI', `${ESC}9`, 5, 2],
        ['a move past the top left', `${CSI}99A${CSI}99D`, 0, 0],
        ['a move past the bottom right', at(99, 99), 9, 5],
    ])('%s', (_, sequence, x, y) => {
        expect(after(at(3, 5) + sequence, {rows: 6}).cursor).toMatchObject({x, y});
    });
});

describe('save and restore', () => {
    testScreens([
        ['DECSC and DECRC', `ab${ESC}7\r\ncd${ESC}8X`, ['abX', 'cd']],
        ['SCOSC and SCORC', `ab${CSI}s\r\ncd${CSI}uX`, ['abX', 'cd']],
        ['restoring with nothing saved goes home', `ab${ESC}8X`, ['Xb']],
        ['the character set is saved', `${ESC}(0${ESC}7${ESC}(B${ESC}8q`, ['─']],
        ['a pending wrap is saved', `0123456789${ESC}7${at(4, 1)}${ESC}8X`, ['0123456789', 'X']],
    ]);

    test('the pen is saved', () => {
        expect(after(`${CSI}31m${ESC}7${CSI}32m${ESC}8a`).cellAt(0, 0).fg).toBe(1);
    });
});

describe('tab stops', () => {
    testScreens([
        ['are every eight columns, and then the edge', 'a\tb\t\tc', ['a       bc']],
        ['are passed without erasing', 'abcdefghi\r\tX', ['abcdefghX']],
        ['HTS sets one', `${CSI}4G${ESC}H\r\ta`, ['   a']],
        ['TBC clears one', `\t${CSI}g\r\ta`, ['         a']],
        ['TBC 3 clears all', `${CSI}3g\ta`, [`${' '.repeat(19)}a`], {cols: 20}],
        ['CHT and CBT count them', `${CSI}2Ia${CSI}2Zb`, ['        b       a'], {cols: 20}],
    ]);
});

describe('wrapping', () => {
    testScreens([
        ['a long line wraps', '0123456789ab', ['0123456789', 'ab']],
        ['a full line and CR LF leave no blank line', '0123456789\r\na', ['0123456789', 'a']],
        ['CR cancels a pending wrap', '0123456789\rX', ['X123456789']],
        ['BS at a pending wrap moves from the last column', '0123456789\bX', ['01234567X9']],
        ['SGR leaves a wrap pending', `0123456789${CSI}1mX`, ['0123456789', 'X']],
        ['with DECAWM off, the last column is overwritten', `${CSI}?7l0123456789abc`, ['012345678c']],
        ['BS does not go up a line', '0123456789a\b\bX', ['0123456789', 'X']],
        ['reverse wrap goes up a wrapped line', `${CSI}?45h0123456789a\b\bX`, ['012345678X', 'a']],
        ['reverse wrap stops at a line break', `${CSI}?45hab\r\n\bX`, ['ab', 'X']],
        ['extended reverse wrap passes a line break', `${CSI}?1045hab\r\n\bX`, ['ab       X']],
    ]);
});

describe('margins', () => {
    const ROWS = 'aaaa\r\nbbbb\r\ncccc\r\ndddd';
    const MIDDLE_ROWS = `${CSI}2;3r`;
    const MIDDLE_COLUMNS = `${CSI}?69h${CSI}2;3s`;

    testScreens([
        ['LF scrolls between the top and bottom', `${ROWS}${MIDDLE_ROWS}${at(3, 1)}\nX`, ['aaaa', 'cccc', 'X', 'dddd']],
        ['RI scrolls them the other way', `${ROWS}${MIDDLE_ROWS}${at(2, 1)}${ESC}MX`, ['aaaa', 'X', 'bbbb', 'dddd']],
        ['LF below the bottom does not scroll', `${ROWS}${MIDDLE_ROWS}${at(4, 1)}\nX`, ['aaaa', 'bbbb', 'cccc', 'Xddd']],
        ['they stop the cursor from inside', `${MIDDLE_ROWS}${at(2, 1)}${CSI}9Ba${CSI}9Ab`, ['', ' b', 'a']],
        ['an inverted pair is ignored', `ab${CSI}3;2rc`, ['abc']],
        ['text wraps between the left and right', `${MIDDLE_COLUMNS}${at(1, 2)}abcde`, [' ab', ' cd', ' e']],
        ['LF scrolls between all four', `${ROWS}${MIDDLE_ROWS}${MIDDLE_COLUMNS}${at(3, 2)}\n`, ['aaaa', 'bccb', 'c  c', 'dddd']],
        ['resetting DECLRMM removes the left and right', `${MIDDLE_COLUMNS}${CSI}?69labcde`, ['abcde']],
        ['origin mode counts from them and stays inside', `${MIDDLE_ROWS}${MIDDLE_COLUMNS}${CSI}?6ha${at(9, 9)}b`, ['', ' a', '  b']],
    ]);
});
