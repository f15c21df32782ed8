import {after, at, CSI, testScreens} from './support/terminal.js';

test.each([
    ['é', 1],
    ['─', 1],
    ['𝐀', 1],
    ['\xad', 1],
    ['漢', 2],
    ['Ａ', 2],
    ['😀', 2],
    ['𠀀', 2],
    ['e\u0301\u0323', 1],
    ['か\u3099', 2],
    ['\u1112\u1161\u11ab', 2],
    ['❤\ufe0f', 1],
])('%s is one cell of width %d', (char, width) => {
    const emulator = after(char);

    expect([emulator.cellAt(0, 0).char, emulator.cellAt(1, 0).char, emulator.cursor.x]).toEqual([char, width === 2 ? '' : ' ', width]);
});

test('joined emoji take the columns that wcwidth gives them', () => {
    expect(after('👩\u200d💻').cursor.x).toBe(4);
});

describe('a wide character', () => {
    testScreens([
        ['wraps whole', '012345678漢', ['012345678', '漢']],
        ['is dropped at the edge with wrapping off', `${CSI}?7l012345678漢`, ['012345678']],
        ['is dropped on a screen of one column', '漢a', ['a'], {cols: 1}],
        ['is blanked when its first half is overwritten', '漢b\rX', ['X b']],
        ['is blanked when its second half is overwritten', `😀b${at(1, 2)}X`, [' Xb']],
        ['can overwrite halves of two others', `漢字b${at(1, 2)}か`, [' か b']],
        ['is blanked when half is erased', `漢b${at(1, 2)}${CSI}X`, ['  b']],
        ['is blanked when half is deleted', `漢b\r${CSI}P`, [' b']],
        ['is blanked when an insertion splits it', `漢b${at(1, 2)}${CSI}@`, ['   b']],
        ['is blanked when half is pushed off the edge', `01234567漢\r${CSI}@`, [' 01234567']],
        ['inserts two columns', `ab\r${CSI}4h漢`, ['漢ab']],
    ]);
});

describe('a combining mark', () => {
    testScreens([
        ['joins the last column without wrapping', '012345678e\u0301', ['012345678e\u0301']],
        ['joins across an SGR', `e${CSI}1m\u0301`, ['e\u0301']],
        ['is dropped with nothing before it', '\u0301a', ['a']],
        ['goes when its cell is overwritten', 'e\u0301\rX', ['X']],
        ['moves with its cell', `e\u0301\r${CSI}2@`, ['  e\u0301']],
    ]);
});

describe('broken text', () => {
    testScreens([['a lone surrogate is replaced', 'a\ud83db\ude00', ['a\ufffdb\ufffd']]]);
});
