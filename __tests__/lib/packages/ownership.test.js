import {existsSync, openSync, readFileSync, symlinkSync} from 'node:fs';
import {BASE_FILES, readTree, setUpWorld} from './support/world.js';

const world = setUpWorld();

/** Publishes the packages and installs the first. */
const install = async (...packages) => {
    await world.offer(...packages);

    return world.manager.install([packages[0].name]);
};

describe('an update', () => {
    test('removes the files that the new version dropped, and the old archive', async () => {
        await install({name: 'tool', files: {'bin/tool': '1', 'share/tool/old': '1'}});
        await install({name: 'tool', version: '2', files: {'bin/tool': '2', 'share/new': '2'}});

        expect(world.usr()).toEqual({...BASE_FILES, 'bin/tool': '2', 'share/new': '2'});
        expect(existsSync(`${world.paths.usr}/share/tool`)).toBe(false);
        expect(world.cached()).toEqual(['tool']);
    });

    test('never shows the package as broken on the way', async () => {
        await install({name: 'tool'});
        await install({name: 'tool', version: '2'});

        expect(world.seen.installed.flat().map(({version, state}) => `${state} ${version}`)).toEqual(['installed 1', 'installed 2']);
    });

    test('leaves a running program its old file', async () => {
        await install({name: 'tool'});

        const running = openSync(`${world.paths.usr}/bin/tool`);

        await install({name: 'tool', version: '2'});

        expect(readFileSync(running, 'utf8')).toBe('tool 1');
    });

    test('turns a file into a folder, and a folder into a link', async () => {
        await install({name: 'tool', files: {'share/a': '1', 'share/b/inner': '1'}});
        await install({name: 'tool', version: '2', files: {'share/a/inner': '2', 'share/b': {link: 'a'}}});

        expect(world.usr()).toEqual({...BASE_FILES, 'share/a/inner': '2', 'share/b': {link: 'a'}});
    });

    test('brings in a new dependency, which may take over one of its files', async () => {
        await install({name: 'tool', files: {'bin/tool': '1', 'lib/shared': '1'}});
        await install({name: 'tool', version: '2', depends: ['lib']}, {name: 'lib', files: {'lib/shared': '2'}});
        await world.manager.remove(['tool']);

        expect(world.usr()).toEqual({...BASE_FILES, 'lib/shared': '2'});
    });

    test('also updates and mends what it needs, and nothing else', async () => {
        await install({name: 'tool', depends: ['lib', 'same']}, {name: 'lib'}, {name: 'same'});

        const {installed} = await install({name: 'tool', depends: ['lib', 'same']}, {name: 'lib', version: '2'}, {name: 'same'});

        expect(installed.map(({name}) => name)).toEqual(['lib']);
    });
});

describe('removing', () => {
    test("deletes only that package's files", async () => {
        await install({name: 'one', files: {'share/both/one': '1', 'var/empty/': ''}});
        await install({name: 'two', files: {'share/both/two': '2', 'var/empty/': ''}});
        world.write(`${world.paths.usr}/share/both/mine`, 'mine');
        await world.manager.remove(['one']);

        expect(world.usr()).toEqual({...BASE_FILES, 'share/both/two': '2', 'share/both/mine': 'mine'});
        expect(existsSync(`${world.paths.usr}/var/empty`)).toBe(true);
        expect(world.states()).toEqual({two: 'installed 1'});
    });

    test('lists the packages that need it, and goes on only when forced or when they go too', async () => {
        await install({name: 'git', depends: ['curl']}, {name: 'curl', depends: ['ssl', 'zlib']}, {name: 'ssl'}, {name: 'zlib'});

        await expect(world.manager.remove(['ssl'])).rejects.toThrow('Needed by curl, git');
        expect(world.usr()['bin/ssl']).toBe('ssl 1');

        await world.manager.remove(['zlib'], {force: true});
        await world.manager.remove(['ssl', 'git', 'curl']);

        expect(world.usr()).toEqual(BASE_FILES);
    });

    test('removes nothing if one name is not installed', async () => {
        await install({name: 'tool'});

        await expect(world.manager.remove(['tool', '_base'])).rejects.toThrow('_base is not installed');
        expect(world.usr()).toEqual({...BASE_FILES, 'bin/tool': 'tool 1'});
    });

    test('does not follow a link that has taken the place of its folder', async () => {
        await install({name: 'tool', files: {'share/notes': 'shipped'}});
        await world.app.Prefix.removeTree(`${world.paths.usr}/share`);
        world.write(`${world.paths.home}/notes`, 'mine');
        symlinkSync(world.paths.home, `${world.paths.usr}/share`);
        await world.manager.remove(['tool']);

        expect(readTree(world.paths.home)).toEqual({notes: 'mine'});
    });
});

test('a second package that claims a file is refused whole', async () => {
    await install({name: 'one', files: {'bin/editor': 'one'}});

    await expect(install({name: 'two', files: {'bin/a': 'two', 'bin/editor': 'two'}})).rejects.toThrow('two clashes with one over bin/editor');
    expect(world.usr()).toEqual({...BASE_FILES, 'bin/editor': 'one'});
    expect(world.states()).toEqual({one: 'installed 1'});
});

describe('a package that replaces a BusyBox command', () => {
    beforeEach(() => install({name: 'vim', files: {'bin/vi': 'vim', 'bin/vim': 'vim'}}));

    test('replaces the link, not BusyBox, and removing it brings the command back', async () => {
        expect(world.usr()).toEqual({...BASE_FILES, 'bin/vi': 'vim', 'bin/vim': 'vim'});

        await world.manager.remove(['vim']);

        expect(world.usr()).toEqual(BASE_FILES);
    });

    test('gives it back when an update drops it', async () => {
        await install({name: 'vim', version: '2'});

        expect(world.usr()).toEqual({...BASE_FILES, 'bin/vim': 'vim 2'});
    });

    test("keeps it through an update of the app, and gives back the new base's", async () => {
        world.shipBase({...BASE_FILES, 'bin/vi': 'base 2'});
        await world.launch();

        expect(world.usr()['bin/vi']).toBe('vim');

        await world.manager.remove(['vim']);

        expect(world.usr()['bin/vi']).toBe('base 2');
    });
});

describe('a file in usr/etc', () => {
    const tool = (version) => ({name: 'tool', version, files: {'etc/edited': `shipped ${version}`, 'etc/untouched': `shipped ${version}`}});

    const edit = () => world.write(`${world.paths.usr}/etc/edited`, 'mine');

    test('survives updates and removal once edited, and otherwise follows the package', async () => {
        await install(tool('1'));
        edit();

        expect((await install(tool('2'))).kept).toEqual(['etc/edited']);
        expect((await install(tool('3'))).kept).toEqual(['etc/edited']);
        expect(world.usr()).toEqual({...BASE_FILES, 'etc/edited': 'mine', 'etc/untouched': 'shipped 3'});
        expect(await world.manager.remove(['tool'])).toEqual(['etc/edited']);
        expect(world.usr()).toEqual({...BASE_FILES, 'etc/edited': 'mine'});
    });

    test('that was there before the package is kept', async () => {
        edit();
        await install(tool('1'));

        expect(world.usr()['etc/edited']).toBe('mine');
    });

    test('that an update drops is kept if edited', async () => {
        await install(tool('1'));
        edit();

        expect((await install({name: 'tool', version: '2'})).kept).toEqual(['etc/edited']);
        expect(world.usr()).toEqual({...BASE_FILES, 'etc/edited': 'mine', 'bin/tool': 'tool 2'});
    });
});
