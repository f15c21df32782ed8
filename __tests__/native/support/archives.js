// Archives made byte by byte, since tar will not write the bad ones.
import {gzipSync} from 'node:zlib';

const BLOCK = 512;

const octal = (number, digits) => number.toString(8).padStart(digits, '0');

const padded = (data) => Buffer.concat([data, Buffer.alloc(-data.length & (BLOCK - 1))]);

export const entry = (name, {type = '0', data = '', size = octal(Buffer.byteLength(data), 11), mode = 0o644, target = '', magic = 'ustar\x0000'} = {}) => {
    const header = Buffer.alloc(BLOCK);
    const fields = {0: name, 100: octal(mode, 7), 124: size, 136: octal(1700000000, 11), 148: ' '.repeat(8), 156: type, 157: target, 257: magic};

    Object.entries(fields).forEach(([offset, text]) => Buffer.from(text).copy(header, Number(offset)));

    const sum = header.reduce((total, byte) => total + byte);

    header.write(`${octal(sum, 6)}\0`, 148);

    return Buffer.concat([header, padded(Buffer.from(data))]);
};

export const file = (name, data = 'data') => entry(name, {data});

export const link = (name, target) => entry(name, {type: '2', target});

export const folder = (name) => entry(name, {type: '5'});

const longName = (name) => Buffer.concat([entry('././@LongLink', {type: 'L', data: `${name}\0`}), file('short')]);

const pax = (records) => Buffer.concat([entry('PaxHeader', {type: 'x', data: records}), file('short')]);

const tar = (...entries) => Buffer.concat([...entries, Buffer.alloc(2 * BLOCK)]);

export const archive = (...entries) => gzipSync(tar(file('first'), ...entries));

const flipped = (bytes, index) => bytes.map((byte, at) => (at === (index + bytes.length) % bytes.length ? byte ^ 1 : byte));

export const MAX_BYTES = 1000;

/** Rows of [what, archive, part of the message]. Each is refused with a limit of MAX_BYTES. */
export const REFUSED = [
    ['a path with ..', archive(file('../escaped')), 'path that leads outside: ../escaped'],
    ['a path with .. further in', archive(folder('a'), file('a/../../escaped')), 'leads outside'],
    ['an absolute path', archive(file('/dev/null/escaped')), 'leads outside'],
    ['a long name with ..', archive(longName('../escaped')), 'leads outside'],
    ['a pax path with ..', archive(pax('19 path=../escaped\n')), 'leads outside'],
    ['a file with no name', archive(file('./')), 'no name'],
    ['a link in place of the root', archive(link('.', 'first')), 'no name'],
    ['an absolute link', archive(link('a', '/nowhere')), 'link that may lead outside: a'],
    ['an empty link', archive(link('a', '')), 'may lead outside'],
    ['a link that climbs too far', archive(link('a/b', '../../escaped')), 'may lead outside'],
    ['a link whose path only looks deep', archive(link('././/a', './..')), 'may lead outside'],
    ['a chain of links that climbs out', archive(link('a/up', '..'), link('a/out', 'up/..')), 'may lead outside'],
    ['that chain in the other order', archive(link('a/out', 'up/..'), link('a/up', '..')), 'may lead outside'],
    ['a link made through a link', archive(link('here', '.'), link('here/out', '..')), 'through a link or file'],
    ['a file written through a link', archive(folder('a'), link('b', 'a'), file('b/c')), 'through a link or file'],
    ['a file below a file', archive(file('first/second')), 'through a link or file'],
    ['a file over a link', archive(link('a', 'first'), file('a')), 'same path twice'],
    ['a link over a folder', archive(folder('a'), link('a', '.')), 'same path twice'],
    ['a folder over a link', archive(link('a', '.'), folder('a')), 'same path twice'],
    ['a hard link', archive(entry('a', {type: '1', target: 'first'})), 'hard link: a'],
    ...['3', '4', '6', 'S'].map((type) => [`an entry of type ${type}`, archive(entry('a', {type})), 'device or other special file']),
    ['one byte more than was stated', archive(file('a', 'x'.repeat(MAX_BYTES - 3))), 'more than its stated size'],
    ['a size past 32 bits', archive(entry('a', {size: octal(2 ** 32 + 1, 11)})), 'more than its stated size'],
    ['a size that is not octal', archive(entry('a', {size: '-0000000001'})), 'damaged header'],
    ['a folder with data', archive(entry('a', {type: '5', data: file('hidden')})), 'damaged header'],
    ['a name that is too long', archive(longName('n'.repeat(256))), 'too long'],
    ['a path that is too long', archive(longName(`${'n'.repeat(204)}/`.repeat(5))), 'too long'],
    ['a path that is too deep', archive(longName(`${'a/'.repeat(32)}a`)), 'too long'],
    ...['ff', '80', 'c080', 'e282', 'eda080', 'f4908080', 'f8908080'].map((hex) => [`the name ${hex}`, archive(file(Buffer.from(hex, 'hex'))), 'not UTF-8']),
    ['an oversized extension', archive(pax('x'.repeat(20000))), 'oversized headers'],
    ...['0 path=a\n', '99 path=a\n', '2 ', '10 path=ab', '9 nokey_\n', `${'9'.repeat(30)} a=b\n`, '12 path=a\0b\n'].map((records) => [
        `the pax record ${JSON.stringify(records)}`,
        archive(pax(records)),
        'damaged header',
    ]),
    ['a pax size', archive(pax('10 size=0\n')), 'sparse or oversized'],
    ['a wrong header checksum', archive(flipped(file('a'), 0)), 'damaged header'],
    ['a header of no known format', archive(entry('a', {magic: ''})), 'damaged header'],
    ['a wiped header', archive(Buffer.alloc(BLOCK), file('lost')), 'damaged header'],
    ['a tar with no end', gzipSync(file('a')), 'cut short'],
    ['a tar cut inside a file', gzipSync(file('a').subarray(0, BLOCK + 2)), 'cut short'],
    ['a gzip with no trailer', archive().subarray(0, -1), 'cut short'],
    ['a wrong CRC', flipped(archive(), -8), 'is damaged'],
    ['a wrong CRC after much padding', flipped(archive(Buffer.alloc(900000)), -8), 'is damaged'],
    ['endless padding', archive(Buffer.alloc(2000000)), 'goes on after its end'],
    ['a tar that is not compressed', tar(file('a')), 'not a gzip file'],
    ['an empty file', Buffer.alloc(0), 'not a gzip file'],
];
