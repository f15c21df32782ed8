import {execFileSync} from 'node:child_process';
import {closeSync, openSync, readFileSync, readlinkSync, statSync} from 'node:fs';
import {freshCore, scratchFolder} from './support/harness.js';

const at = scratchFolder();
const core = freshCore();

const shell = (script) => execFileSync('sh', ['-ec', script], {cwd: at(), encoding: 'utf8'});
const listing = (root = '.') => shell(`find ${root} -mindepth 1 -printf '%P\\n'`).split('\n').filter(Boolean).sort();
const read = (name) => readFileSync(at(name), 'utf8');
const move = (paths) => core.Prefix.move(at('new'), at('usr'), paths);

describe('move', () => {
    beforeEach(() => {
        shell('mkdir -p new/bin new/lib/deep usr/bin home; echo new | tee new/bin/tool > new/lib/deep/file; echo mine > home/file');
    });

    test('replaces by rename, so a running program keeps its file, and makes folders', async () => {
        shell('echo old > usr/bin/tool; ln -s tool new/bin/alias');

        const running = openSync(at('usr/bin/tool'));

        await move(['bin/tool', 'bin/alias', 'lib/deep/file', 'var/empty/']);

        expect(listing('usr')).toEqual(['bin', 'bin/alias', 'bin/tool', 'lib', 'lib/deep', 'lib/deep/file', 'var', 'var/empty']);
        expect([read('usr/bin/alias'), readFileSync(running, 'utf8')]).toEqual(['new\n', 'old\n']);
        closeSync(running);
    });

    test('replaces a link, not what it points to', async () => {
        shell('ln -s ../../home/file usr/bin/tool');
        await move(['bin/tool']);

        expect([read('usr/bin/tool'), read('home/file')]).toEqual(['new\n', 'mine\n']);
    });

    test.each([
        ['a link on the way', 'mkdir usr/lib; ln -s ../../home usr/lib/deep', 'lib/deep/file', 'ENOTDIR'],
        ['a link on the way to the source', 'ln -s ../home new/other', 'other/file', 'ENOTDIR'],
        ['a folder in its place', 'mkdir -p usr/lib/deep/file', 'lib/deep/file', 'EISDIR'],
        ['a link in place of a folder', 'ln -s ../home usr/var', 'var/', 'ENOTDIR'],
        ['a missing source', ':', 'lib/missing', 'ENOENT'],
        ['a path with ..', ':', '../home/file', 'EINVAL'],
        ['an absolute path', ':', '/bin/tool', 'EINVAL'],
        ['an empty path', ':', '', 'EINVAL'],
    ])('changes nothing when one path has %s', async (_, script, path, code) => {
        shell(script);

        const before = listing();

        await expect(move(['bin/tool', path])).rejects.toMatchObject({code, message: expect.stringContaining(path)});
        expect(listing()).toEqual(before);
    });
});

describe('removeFiles', () => {
    test('removes only the paths given, and the folders that this empties', async () => {
        shell('mkdir -p usr/a/b/c usr/bin usr/tmp usr/var/empty usr/used; touch usr/a/b/c/file usr/bin/tool usr/bin/other usr/used/mine');
        await core.Prefix.removeFiles(at('usr'), ['a/b/c/file', 'bin/tool', 'var/empty/', 'used/', 'tmp/missing', 'no/such/file']);

        expect(listing('usr')).toEqual(['bin', 'bin/other', 'tmp', 'used', 'used/mine']);
    });

    test('follows no link, and keeps a folder that has taken the place of a file', async () => {
        shell('mkdir -p usr/tool home; touch home/file usr/tool/mine; ln -s ../home usr/lib; ln -s ../home/file usr/alias');
        await core.Prefix.removeFiles(at('usr'), ['lib/file', 'alias', 'tool']);

        expect(listing()).toEqual(['home', 'home/file', 'usr', 'usr/lib', 'usr/tool', 'usr/tool/mine']);
    });

    test('removes nothing if one path leads outside', async () => {
        shell('mkdir usr; touch usr/file outside');

        await expect(core.Prefix.removeFiles(at('usr'), ['file', '../outside'])).rejects.toMatchObject({code: 'EINVAL'});
        expect(listing()).toEqual(['outside', 'usr', 'usr/file']);
    });
});

describe('removeTree', () => {
    beforeEach(() => {
        shell('mkdir -p usr/a/b home; touch home/file usr/a/b/file; mkfifo usr/pipe; ln -s ../../home usr/a/home; ln -s home alias');
    });

    test('removes links, and not what they point to', async () => {
        for (const name of ['usr', 'alias/', 'missing', 'missing/too']) {
            await core.Prefix.removeTree(at(name));
        }

        expect(listing()).toEqual(['home', 'home/file']);
    });

    test.each(['alias/.', 'usr/..', 'home\0/file'])('refuses %j', async (name) => {
        await expect(core.Prefix.removeTree(`${at()}/${name}`)).rejects.toMatchObject({code: 'EINVAL'});
        expect(listing('home')).toEqual(['file']);
    });
});

test('makeDirectory makes private parents, accepts a folder that exists and refuses a file', async () => {
    shell('touch file');
    await core.Prefix.makeDirectory(at('a/b/é/'));
    await core.Prefix.makeDirectory(at('a/b'));

    expect(['a', 'a/b/é'].map((name) => statSync(at(name)).mode & 0o777)).toEqual([0o700, 0o700]);
    await expect(core.Prefix.makeDirectory(at('file'))).rejects.toMatchObject({code: 'EEXIST'});
    await expect(core.Prefix.makeDirectory(at('file/a'))).rejects.toMatchObject({code: 'ENOTDIR'});
});

test('link replaces a link to a folder, and leaves no spare when it fails', async () => {
    shell('mkdir folder');
    await core.Prefix.link('folder', at('link'));
    await core.Prefix.link('/elsewhere', at('link'));

    await expect(core.Prefix.link('x', at('folder'))).rejects.toMatchObject({code: 'EISDIR'});
    expect(readlinkSync(at('link'))).toBe('/elsewhere');
    expect(listing()).toEqual(['folder', 'link']);
});

test.each(['', 'é\0😀'])('writeFile puts %j in place of a link', async (text) => {
    shell('echo mine > other; ln -s other state');
    await core.Prefix.writeFile(at('state'), text);

    expect([read('state'), read('other')]).toEqual([text, 'mine\n']);
});

test('writeFile calls that race leave one whole text', async () => {
    const texts = [...'abcdefgh'].map((letter) => letter.repeat(200000));

    await Promise.all(texts.map((text) => core.Prefix.writeFile(at('state'), text)));

    expect(texts.includes(read('state'))).toBe(true);
    expect(listing()).toEqual(['state']);
});
