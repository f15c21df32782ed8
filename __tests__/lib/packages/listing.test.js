import {formatSize, installLabelOf, listPackages, searchPackages} from '../../../src/lib/packages/index.js';

const meta = (name, description = '') => ({name, description, version: '2', sha256: name});

const record = (name, changes) => ({...meta(name), state: 'installed', ...changes});

test('each package has one state, and the action that goes with it', () => {
    const entries = listPackages(
        ['new', 'same', 'old', 'hurt'].map((name) => meta(name)),
        [record('same'), record('old', {version: '1'}), record('hurt', {state: 'broken'}), record('gone')],
    );

    expect(entries.map((entry) => [entry.name, entry.state, installLabelOf(entry)])).toEqual([
        ['gone', 'installed', null],
        ['hurt', 'broken', 'Reinstall'],
        ['new', 'available', 'Install'],
        ['old', 'outdated', 'Update'],
        ['same', 'installed', null],
    ]);
});

test.each([
    ['', ['curl', 'g++', 'urlview']],
    [' URL ', ['curl', 'urlview']],
    ['view', ['urlview', 'curl']],
    ['tool transfer', ['curl']],
    ['g++', ['g++']],
    ['.*', []],
])('searching for "%s"', (query, names) => {
    const entries = listPackages([meta('curl', 'Transfer tool to view a URL'), meta('urlview'), meta('g++')], [record('gone')]);

    expect(searchPackages(entries, query).map(({name}) => name)).toEqual(names);
});

test('sizes', () => {
    expect([12, 412000, 999499, 999500, 1310000].map(formatSize)).toEqual(['1 KB', '412 KB', '999 KB', '1.0 MB', '1.3 MB']);
});
