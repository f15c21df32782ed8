import {mkdirSync, readFileSync, statSync, symlinkSync, unlinkSync, writeFileSync} from 'node:fs';
import net from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';
import {eventually, freshCore, scratchFolder} from './support/harness.js';

const at = scratchFolder();
const core = freshCore();

const connect = (name = 'app.sock') => net.connect({path: at(name), allowHalfOpen: true}).setEncoding('utf8');
const answerTo = async (client) => (await client.toArray()).join('');
const ask = (text, name) => answerTo(connect(name).end(text));
const request = (line) => eventually(() => core.events.find((event) => event.name === 'socketRequest' && event.line === line));

beforeEach(() => core.Prefix.listen(at('app.sock')));

test.each([
    ['4 localhost', /^(127\.0\.0\.1\n)+$/],
    ['0 localhost', /^((127\.0\.0\.1|::1)\n)+$/],
    ['6 ::1', /^::1\n$/],
    ['4 ::1', /^error NONAME\n$/],
    ['4 ', /^error NONAME\n$/],
    ['4 localhost\0', /^error NONAME\n$/],
    [`4 ${'n'.repeat(256)}`, /^error NONAME\n$/],
])('answers lookup %# by itself', async (words, answer) => {
    expect(await ask(`resolve ${words}\n`)).toMatch(answer);
    expect(core.events).toEqual([]);
});

test.each(['install é😀', '', 'resolve', 'resolve 5 localhost', 'x'.repeat(8192)])('passes on other line %#, and replies after a half-close', async (line) => {
    const answer = ask(`${line}\n`);
    const {id} = await request(line);

    core.Prefix.reply(id, 'one ');
    await sleep(20);
    core.Prefix.reply(id, 'two 😀');
    core.Prefix.hangUp(id);
    core.Prefix.reply(id, 'too late');

    expect(await answer).toBe('one two 😀');
});

test('waits for a line that comes in pieces, serving others meanwhile', async () => {
    const slow = connect();

    slow.write('resolve 4 127.');
    expect(await ask('resolve 4 127.0.0.2\n')).toBe('127.0.0.2\n');
    expect(await answerTo(slow.end('0.0.3\n'))).toBe('127.0.0.3\n');
});

test.each(['x'.repeat(8193), 'no newline'])('drops bad request %#', async (text) => {
    expect(await ask(text)).toBe('');
    expect(core.events).toEqual([]);
});

test('sends all of a long reply before it hangs up', async () => {
    const client = connect().end('list\n');
    const {id} = await request('list');

    core.Prefix.reply(id, 'x'.repeat(3000000));
    core.Prefix.hangUp(id);

    expect(await answerTo(client)).toHaveLength(3000000);
});

test('listening again serves the new socket and keeps the clients of the old', async () => {
    const answer = ask('reset\n');
    const {id} = await request('reset');

    unlinkSync(at('app.sock'));
    await core.Prefix.listen(at('app.sock'));
    await core.Prefix.listen(at('app.sock'));
    expect(await ask('resolve 4 127.0.0.1\n')).toBe('127.0.0.1\n');

    core.Prefix.reply(id, 'done');
    core.Prefix.hangUp(id);
    expect(await answer).toBe('done');
});

test('serves a private socket at a path too long for sun_path', async () => {
    const folder = at('f'.repeat(200));

    mkdirSync(folder);
    symlinkSync(folder, at('short'));
    await core.Prefix.listen(`${folder}/app.sock`);

    expect(await ask('resolve 4 127.0.0.1\n', 'short/app.sock')).toBe('127.0.0.1\n');
    expect(statSync(`${folder}/app.sock`).mode & 0o777).toBe(0o600);
});

test('a listen that fails replaces no file and keeps the old socket', async () => {
    writeFileSync(at('file'), 'mine');

    await expect(core.Prefix.listen(at('file'))).rejects.toMatchObject({code: 'EEXIST'});
    await expect(core.Prefix.listen(at('missing/app.sock'))).rejects.toMatchObject({code: 'ENOENT'});
    expect(readFileSync(at('file'), 'utf8')).toBe('mine');
    expect(await ask('resolve 4 127.0.0.1\n')).toBe('127.0.0.1\n');
});
