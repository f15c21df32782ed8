import fc from 'fast-check';
import {dependentsOf, planInstall} from '../../../src/lib/packages/dependencies.js';

const indexOf = (graph) => Object.entries(graph).map(([name, depends]) => ({name, depends, version: '1', sha256: name}));

const plan = (names, graph, records = {}) => planInstall(names, indexOf(graph), (name) => records[name]).map(({name}) => name);

test('the order is depth first, with a shared dependency once', () => {
    expect(plan(['git'], {git: ['curl', 'zlib', 'expat'], curl: ['ssl', 'zlib'], ssl: [], zlib: [], expat: []})).toEqual([
        'ssl',
        'zlib',
        'curl',
        'expat',
        'git',
    ]);
});

test('a package that needs itself is a cycle', () => {
    expect(() => plan(['a'], {a: ['a']})).toThrow('Dependency cycle: a → a');
});

test('a dependency that has left the repository will do if it is installed and whole', () => {
    expect(plan(['tool'], {tool: ['old']}, {old: {state: 'installed'}})).toEqual(['tool']);
    expect(() => plan(['tool'], {tool: ['old']}, {old: {state: 'broken'}})).toThrow('Missing dependency: tool needs old');
});

test('a rebuild under the same version is installed again', () => {
    expect(plan(['a'], {a: []}, {a: {state: 'installed', version: '1', sha256: 'a'}})).toEqual([]);
    expect(plan(['a'], {a: []}, {a: {state: 'installed', version: '1', sha256: 'other'}})).toEqual(['a']);
});

test('in any graph without a cycle, a plan holds just what is needed, each once and after its dependencies', () => {
    const graphs = fc
        .array(fc.uniqueArray(fc.nat(30), {maxLength: 4}), {minLength: 1, maxLength: 30})
        .map((edges) => Object.fromEntries(edges.map((targets, from) => [`p${from}`, targets.filter((to) => to < from).map((to) => `p${to}`)])));

    fc.assert(
        fc.property(graphs, (graph) => {
            const top = Object.keys(graph).at(-1);
            const order = plan([top], graph);
            const needed = Object.keys(graph).filter((name) => name === top || dependentsOf([name], indexOf(graph)).includes(top));

            expect([...order].sort()).toEqual(needed.sort());
            order.forEach((name, at) => expect(order.slice(0, at)).toEqual(expect.arrayContaining(graph[name])));
        }),
        {seed: 1},
    );
});
