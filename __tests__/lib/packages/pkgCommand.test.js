import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {setUpWorld} from './support/world.js';

const world = setUpWorld();

const pkg = (...words) => text(connect(world.paths.socket).end(`${['pkg', ...words].join('\t')}\n`));

const outcome = async (...words) => (await pkg(...words)).replace(/^progress .*\n/gm, '');

beforeEach(() => world.repo.publish({name: 'tool', depends: ['lib']}, {name: 'lib'}));

test('install fetches the index first, and reports every phase', async () => {
    expect(await pkg('install', 'tool')).toMatch(/Refreshing.*Downloading.*Verifying.*Extracting 100%\nout Installed lib 1\nout Installed tool 1\nexit 0\n$/s);
    expect(await outcome('install', 'tool')).toBe('out Already up to date\nexit 0\n');
});

test('remove names the dependents, and needs -f', async () => {
    await pkg('install', 'tool');

    expect(await outcome('remove', 'lib')).toBe('err Needed by tool. Add -f to remove anyway\nexit 1\n');
    expect(await outcome('remove', '-f', 'lib')).toBe('out Removed lib\nexit 0\n');
});

test('offline, search uses the cache, and install and update fail', async () => {
    await pkg('search');
    world.setting.offline = true;

    expect(await outcome('search', 'lib')).toBe('out lib 1 1 KB\nout   The lib tool\nexit 0\n');
    expect(await outcome('install', 'lib')).toBe('err Offline – connect to download\nexit 1\n');
    expect(await outcome('update')).toBe('err No connection\nexit 1\n');
});

test.each([
    [['--help'], /^out Usage: .*exit 0\n$/s],
    [['install'], /^err Name a package.*\nexit 2\n$/],
    [['install', '-f', 'tool'], /^err Unknown option -f.*\nexit 2\n$/],
    [['constructor'], /^err Unknown command constructor.*\nexit 2\n$/],
    [['update', 'tool'], /^err tool is not installed\nexit 1\n$/],
    [['search', 'zzz'], /^err No package matches\nexit 1\n$/],
])('pkg %j', async (words, expected) => {
    expect(await outcome(...words)).toMatch(expected);
});
