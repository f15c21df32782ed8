import {Emulator} from '../../../src/lib/terminal/index.js';
import {after, at, CSI, DCS, ESC, lines, OSC, repliesTo, ST} from './support/terminal.js';

test.each([
    ['DA1', `${CSI}c`, `${CSI}?64;6;21;22;28c`],
    ['DA2', `${CSI}>c`, `${CSI}>41;383;0c`],
    ['DA3', `${CSI}=c`, `${DCS}!|00000000${ST}`],
    ['XTVERSION', `${CSI}>q`, `${DCS}>|wristsh${ST}`],
    ['the status', `${CSI}5n`, `${CSI}0n`],
    ['the cursor', `${at(2, 7)}${CSI}6n`, `${CSI}2;7R`],
    ['the cursor at a pending wrap', `0123456789${CSI}6n`, `${CSI}1;10R`],
    ['the cursor in origin mode', `${CSI}2;4r${CSI}?6h\n${CSI}?6n`, `${CSI}?2;1;1R`],
    ['an ANSI mode', `${CSI}4h${CSI}4$p`, `${CSI}4;1$y`],
    ['an unknown mode', `${CSI}?9999$p`, `${CSI}?9999;0$y`],
    ['the pen', `${CSI}1;4:3;91;48;2;1;2;3m${DCS}$qm${ST}`, `${DCS}1$r0;1;4:3;91;48:2::1:2:3m${ST}`],
    ['the margins', `${CSI}2;3r${DCS}$qr${ST}`, `${DCS}1$r2;3r${ST}`],
    ['the cursor style', `${CSI}6 q${DCS}$q q${ST}`, `${DCS}1$r6 q${ST}`],
    ['a capability', `${DCS}+q436f${ST}`, `${DCS}1+r436F=323536${ST}`],
    ['the size', `${CSI}18t`, `${CSI}8;4;10t`],
    ['an indexed colour', `${OSC}4;196;?${ST}`, `${OSC}4;196;rgb:ffff/0000/0000${ST}`],
    ['the background, ended as it was asked', `${OSC}11;?\x07`, `${OSC}11;rgb:0000/0000/0000\x07`],
])('reports %s', (_, query, reply) => {
    expect(repliesTo(query)).toBe(reply);
});

describe('output cannot choose what is typed back', () => {
    const TEXT = 'echo chosen';

    test.each([
        ['the title', `${OSC}0;${TEXT}\x07${CSI}20t${CSI}21t`, ''],
        ['the clipboard', `${OSC}52;c;${btoa(TEXT)}\x07${OSC}52;c;?\x07`, ''],
        ['the font', `${OSC}50;${TEXT}\x07${OSC}50;?\x07`, ''],
        ['the directory', `${OSC}7;file:///${TEXT}\x07${OSC}7;?\x07`, ''],
        ['the answerback', '\x05', ''],
        ['the screen', `${TEXT}${CSI}1;1;1;1;1;1*y`, ''],
        ["a colour's index", `${OSC}4;${TEXT};?\x07${OSC}4;1${TEXT};?\x07`, ''],
        ["a colour's name", `${OSC}11;${TEXT}\x07${OSC}11;?\x07`, `${OSC}11;rgb:0000/0000/0000\x07`],
        ['an unknown setting', `${DCS}$q\r${TEXT}\r${ST}`, `${DCS}0$r${ST}`],
        ['a setting named like a property of objects', `${DCS}$qconstructor${ST}`, `${DCS}0$r${ST}`],
        ['an unknown capability', `${DCS}+q${TEXT}${ST}${DCS}+q6c73${ST}`, `${DCS}0+r${ST}`.repeat(2)],
    ])('through %s', (_, output, reply) => {
        expect(repliesTo(output)).toBe(reply);
    });

    test('a reply that is echoed to the screen gets no reply', () => {
        const queries = ['c', '>c', '=c', '>q', '5n', '6n', '?6n', '?15n', '?62n', '?63n', '?1$p', '11t', '18t', '19t'].map((query) => CSI + query);

        expect(repliesTo(repliesTo(`${queries.join('')}${OSC}10;?${ST}${DCS}$qm${ST}${DCS}+q436f${ST}`))).toBe('');
    });
});

test('only a conformance run lets output resize the screen or read it', () => {
    expect(after(`${CSI}8;5;20t`)).toMatchObject({cols: 10, rows: 4});
    expect(after(`${CSI}8;5;20t`, {conformance: true})).toMatchObject({cols: 20, rows: 5});
    expect(repliesTo(`A${CSI}7;1;1;1;1;2*y`, {conformance: true})).toBe(`${DCS}7!~0061${ST}`);
});

test('a callback may write to the emulator', () => {
    const emulator = new Emulator({onReply: () => emulator.write('!')});

    emulator.write(`a${ESC}Zb`);
    expect(lines(emulator)).toEqual(['ab!']);
});

test('the bell rings once for a write, however many it holds', () => {
    const onBell = jest.fn();

    after('\x07'.repeat(1000), {onBell}).write('quiet');
    expect(onBell).toHaveBeenCalledTimes(1);
});

test.each([
    [`${OSC}0;a;b 漢\x07`, 'a;b 漢'],
    [`${OSC}2;title${ST}${OSC}1;icon${ST}`, 'title'],
    [`${OSC}2;a\r\n\u202eb${ST}`, 'ab'],
    [`${OSC}2;shell${ST}${CSI}22t${OSC}2;vim${ST}${CSI}23t`, 'shell'],
])('after %j the title is %j', (output, title) => {
    expect(after(output).title).toBe(title);
});

test.each([
    ['file://watch/home/a%20b/%E6%BC%A2', '/home/a b/漢'],
    ['file:///100%', '/100%'],
    ['file:///a%0Ab', null],
    ['file://watch', null],
    ['https://example.com/a', null],
])('after OSC 7 with %s the directory is %j', (url, cwd) => {
    expect(after(`${OSC}7;${url}${ST}`).cwd).toBe(cwd);
});
