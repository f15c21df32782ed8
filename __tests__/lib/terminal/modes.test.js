import {after, CSI, ESC, lines, repliesTo, testScreens} from './support/terminal.js';

const on = (mode) => `${CSI}?${mode}h`;
const off = (mode) => `${CSI}?${mode}l`;

describe('the alternate screen', () => {
    testScreens([
        ['1049 starts blank', `${on(47)}old${off(47)}\r${on(1049)}a`, ['a']],
        ['1049 restores the main screen and its cursor', `ab${on(1049)}\r\nvim${ESC}7${off(1049)}c`, ['abc']],
        ['47 shares the cursor', `ab${on(47)}vim${off(47)}c`, ['ab   c']],
        ['47 keeps what it showed', `${on(47)}vim${off(47)}${on(47)}`, ['vim']],
        ['1047 clears it on leaving', `${on(1047)}vim${off(1047)}${on(47)}`, []],
        ['1047 never clears the main screen', `ab${off(1047)}`, ['ab']],
        ['1048 saves the cursor alone', `ab${on(1048)}\r\ncd${off(1048)}X`, ['abX', 'cd']],
    ]);

    test.each([47, 1047, 1049])('sends nothing to the scrollback under %d, even through a resize', (mode) => {
        const emulator = after(`1\r\n2\r\n3${on(mode)}${'vim\r\n'.repeat(9)}${CSI}2Svim`, {rows: 2});

        expect(emulator.alternate).toBe(true);

        emulator.resize(2, 1);
        emulator.resize(10, 2);
        emulator.write(off(mode));
        expect([...emulator.snapshot().scrollback, ...lines(emulator)]).toEqual(['1', '2', '3']);
        expect(emulator.alternate).toBe(false);
    });
});

test.each([
    [1, 'applicationCursor', true],
    [5, 'reverseVideo', true],
    [9, 'mouseTracking', 'press'],
    [66, 'applicationKeypad', true],
    [1000, 'mouseTracking', 'click'],
    [1002, 'mouseTracking', 'drag'],
    [1003, 'mouseTracking', 'motion'],
    [1004, 'focusEvents', true],
    [1006, 'mouseEncoding', 'sgr'],
    [2004, 'bracketedPaste', true],
    [2026, 'synchronizedOutput', true],
])('mode %d sets %s, and DECRQM reports it', (mode, name, value) => {
    const ask = `${CSI}?${mode}$p`;

    expect(after(on(mode)).modes[name]).toBe(value);
    expect(after(on(mode) + off(mode)).modes[name]).toBeFalsy();
    expect(repliesTo(ask + on(mode) + ask)).toBe(`${CSI}?${mode};2$y${CSI}?${mode};1$y`);
});

test('DECKPAM and DECKPNM switch the keypad', () => {
    expect(after(`${ESC}=`).modes.applicationKeypad).toBe(true);
    expect(after(`${ESC}=${ESC}>`).modes.applicationKeypad).toBe(false);
});

test('XTSAVE and XTRESTORE keep modes', () => {
    expect(after(`${on(1)}${CSI}?1;2004s${off(1)}${on(2004)}${CSI}?1;2004r`).modes).toMatchObject({applicationCursor: true, bracketedPaste: false});
});

test('synchronized output is only a hint: the rows keep changing', () => {
    expect(after(`${on(2026)}frame`).rowText(0)).toBe('frame');
});

test('DECCOLM clears the screen once it is allowed, and never changes the width', () => {
    const emulator = after(`a${on(3)}b`);

    expect(lines(emulator)).toEqual(['ab']);

    emulator.write(`${on(40)}${on(3)}c`);
    expect([emulator.cols, lines(emulator)]).toEqual([10, ['c']]);
});

test.each([
    ['', {visible: true, shape: 'block'}],
    [off(25), {visible: false}],
    [`${CSI}4 q`, {shape: 'underline'}],
    [`${CSI}5 q`, {shape: 'bar'}],
    [`${CSI}5 q${CSI}0 q`, {shape: 'block'}],
    [`${CSI}5 q${CSI}7 q`, {shape: 'bar'}],
])('after %j the cursor is %j', (output, cursor) => {
    expect(after(output).cursor).toMatchObject(cursor);
});
