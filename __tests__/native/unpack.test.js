import {execFileSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {mkdirSync, readFileSync, readdirSync, realpathSync, statSync, writeFileSync} from 'node:fs';
import fc from 'fast-check';
import {MAX_BYTES, REFUSED, archive, entry, file, folder, link} from './support/archives.js';
import {freshCore, scratchFolder} from './support/harness.js';

const at = scratchFolder();
const core = freshCore();

const shell = (script) => execFileSync('sh', ['-ec', script], {cwd: at(), encoding: 'utf8'});

const unpack = (bytes, maxBytes = MAX_BYTES) => {
    writeFileSync(at('archive.tgz'), bytes);

    return core.Prefix.unpack(at('archive.tgz'), at('staging'), maxBytes);
};

test.each([
    ['ustar', 'short'],
    ['gnu', 't'.repeat(200)],
    ['pax', 't'.repeat(200)],
])("unpacks tar's %s format as tar does", async (format, target) => {
    const long = `${'d'.repeat(90)}/${'é'.repeat(40)}`;
    const describeFiles = (root) => shell(`cd ${root}; find . ! -type d -printf '%p %y %m %l\\n' -type f -printf '%p %Ts\\n' | sort`);

    shell(`
        mkdir -p tree/bin tree/var/empty tree/${'d'.repeat(90)}; cd tree
        head -c 700001 /dev/urandom > bin/tool; chmod 755 bin/tool; touch -d 2020-02-02 bin/tool
        : > 'no data 😀'; chmod 400 'no data 😀'; echo long > ${long}
        ln -s ../bin/tool var/tool; ln -s ${target} dangling
        tar --format=${format} -czf ../good.tgz .`);

    const written = await core.Prefix.unpack(at('good.tgz'), at('new/staging'), 700006);

    expect(written.sort()).toStrictEqual(['bin/tool', 'dangling', long, 'no data 😀', 'var/empty/', 'var/tool']);
    expect(shell('diff -r --no-dereference tree new/staging')).toBe('');
    expect(describeFiles('new/staging')).toBe(describeFiles('tree'));
});

test('drops setuid, and lists an empty folder once', async () => {
    const written = await unpack(archive(entry('tool', {mode: 0o6755}), folder('a/'), folder('./a'), folder('b'), file('b/c')));

    expect(written).toEqual(['first', 'tool', 'b/c', 'a/']);
    expect(statSync(at('staging/tool')).mode & 0o7777).toBe(0o755);
});

test('reports rising progress a few dozen times at most, ending at 1 before it resolves', async () => {
    await unpack(archive(...Array.from({length: 300}, (_, index) => file(`${index}`, randomBytes(20000)))), 1e7);

    const fractions = core.events.map((event) => event.fraction);

    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions.length).toBeLessThanOrEqual(25);
    expect(fractions).toEqual([...new Set(fractions)].sort((a, b) => a - b));
    expect(core.events.at(-1)).toEqual({name: 'unpackProgress', target: at('staging'), fraction: 1});
});

test.each(REFUSED)('refuses %s, and leaves nothing', async (_, bytes, message) => {
    await expect(unpack(bytes)).rejects.toMatchObject({code: 'EARCHIVE', message: expect.stringContaining(message)});

    expect(readdirSync(at(), {recursive: true}).filter((name) => name !== 'staging')).toEqual(['archive.tgz']);
    expect(core.events.map((event) => event.fraction)).not.toContain(1);
});

test('refuses an archive cut at any byte', async () => {
    const whole = archive(file('a/b'), link('c', 'a/b'));

    for (let length = 0; length < whole.length; length++) {
        await expect(unpack(whole.subarray(0, length))).rejects.toMatchObject({code: 'EARCHIVE'});
    }
});

test('refuses more than 100,000 entries', async () => {
    const entries = Buffer.concat(Array(100000).fill(folder('.')));

    await expect(unpack(archive(entries))).rejects.toMatchObject({code: 'EARCHIVE', message: 'The archive has too many entries'});
});

test.each([NaN, -1, undefined])('takes a limit of %s as no room at all', async (limit) => {
    writeFileSync(at('archive.tgz'), archive());

    await expect(core.Prefix.unpack(at('archive.tgz'), at('staging'), limit)).rejects.toMatchObject({code: 'EARCHIVE'});
});

test('refuses a target that is not empty, and leaves it alone', async () => {
    mkdirSync(at('staging'));
    writeFileSync(at('staging/first'), 'mine');

    await expect(unpack(archive())).rejects.toMatchObject({code: 'ENOTEMPTY'});
    expect(readFileSync(at('staging/first'), 'utf8')).toBe('mine');
});

test('says when the archive is missing', async () => {
    await expect(core.Prefix.unpack(at('missing'), at('staging'), 1)).rejects.toMatchObject({code: 'ENOENT', message: expect.stringContaining('missing')});
});

test('no links from any series of archives lead out of the folder that they are moved into', async () => {
    const pathOf = (...parts) => fc.array(fc.constantFrom(...parts), {minLength: 1, maxLength: 3}).map((list) => list.join('/'));
    const links = fc.array(fc.tuple(pathOf('a', 'b', 'c'), pathOf('a', 'b', '.', '..', '..')), {minLength: 4, maxLength: 10});

    let followed = 0;

    const property = fc.asyncProperty(links, async (pairs) => {
        const installed = [];

        for (const [name, target] of pairs) {
            await core.Prefix.removeTree(at('staging'));
            await unpack(archive(link(name, target)))
                .then((paths) => core.Prefix.move(at('staging'), at('usr'), paths))
                .then(() => installed.push(name))
                .catch((error) => expect(['EARCHIVE', 'ENOTDIR', 'EISDIR']).toContain(error.code));
        }

        for (const name of installed) {
            const resolved = await Promise.resolve(at('usr', name))
                .then(realpathSync.native)
                .catch(() => null);

            followed += resolved ? 1 : 0;
            expect(resolved ?? at('usr')).toContain(at('usr'));
        }

        await core.Prefix.removeTree(at('usr'));
    });

    await fc.assert(property, {seed: 5, numRuns: 100});
    expect(followed).toBeGreaterThan(30);
});
