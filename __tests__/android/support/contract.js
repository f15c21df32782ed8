// The three parties to the native contract, read from their sources. A method is written "Pty.write/2", with its number of arguments.
import {existsSync} from 'node:fs';
import {parseSync, traverse} from '@babel/core';
import {captures, filesUnder, KOTLIN, KOTLIN_FILES, read} from './sources.js';

export const MODULES = ['Glance', 'Prefix', 'Pty', 'Speech', 'Watch'];

const visit = (file, visitor) => traverse(parseSync(read(file), {configFile: false, parserOpts: {plugins: ['jsx']}}), visitor);

/** The last name in `a`, or in `b.a`. */
const lastName = (node) => node.property?.name ?? node.name;

const emittedIn = (text) => captures(text, /\bemit\(["'](\w+)["']/g);

/** The event in a call of onNative, or of a local function that hands its first argument to onNative. */
const listenedEvent = (call) => {
    const {callee, arguments: values} = call.node;
    const local = callee.type === 'Identifier' ? call.scope.getBinding(callee.name)?.path.node.init : undefined;
    const forwards = local?.body?.callee !== undefined && lastName(local.body.callee) === 'onNative';

    return (lastName(callee) === 'onNative' || forwards) && values[0].type === 'StringLiteral' ? [values[0].value] : [];
};

const usesIn = (files) => {
    const uses = {methods: [], events: []};

    for (const file of files) {
        visit(file, {
            CallExpression: (call) => {
                uses.events.push(...listenedEvent(call));
            },
            'MemberExpression|OptionalMemberExpression': ({node, parent}) => {
                // A method that is passed on, or given a spread, gets a count that matches nothing.
                const isPlainCall = parent.callee === node && parent.arguments.every(({type}) => type !== 'SpreadElement');

                if (MODULES.includes(lastName(node.object))) {
                    uses.methods.push(`${lastName(node.object)}.${node.property.name}/${isPlainCall ? parent.arguments.length : '?'}`);
                }
            },
        });
    }

    return uses;
};

const APP_FILES = ['App.js', ...filesUnder('src', /\.js$/)];

export const usedOnWatch = usesIn(APP_FILES.filter((file) => !file.endsWith('.web.js')));

export const usedInPreview = usesIn(APP_FILES.filter((file) => !existsSync(file.replace(/\.js$/, '.web.js'))));

export const kotlinMethods = KOTLIN_FILES.map((file) => read(file)).flatMap((text) => {
    const [module] = captures(text, /getName\(\): String = "Wrist(\w+)"/g);

    return [...text.matchAll(/@ReactMethod\s+fun (\w+)\(([^)]*)\)\s*(\S)/g)].map(([, name, list, next]) => {
        const types = [...list.matchAll(/: ([\w?<>]+)/g)].map(([, type]) => type);
        const answers = types.at(-1) === 'Promise';

        return {module, name, answers, types: answers ? types.slice(0, -1) : types, hasBlockBody: next === '{'};
    });
});

export const kotlin = {methods: kotlinMethods.map(({module, name, types}) => `${module}.${name}/${types.length}`), events: emittedIn(KOTLIN)};

/** The function that a property holds: itself, the one that it wraps, or the one that it names. */
const functionOf = (node, scope) => {
    if (node.type === 'Identifier') {
        return functionOf(scope.getBinding(node.name).path.node.init, scope);
    }

    return node.type === 'CallExpression' ? functionOf(node.arguments[0], scope) : node;
};

/** The module that an object literal is: the value of `Pty:`, or what `createWatch` returns. */
const moduleOf = (object) => {
    if (object.parentPath.isObjectProperty()) {
        return object.parent.key.name;
    }

    const isReturned = object.key === 'body' || object.parentPath.isReturnStatement();

    return isReturned ? object.getFunctionParent().parent.id?.name.replace('create', '') : undefined;
};

const PREVIEW_FILES = filesUnder('preview', /^(host|page)\/.*\.js$/);

export const preview = {methods: [], events: emittedIn(PREVIEW_FILES.map((file) => read(file)).join('\n'))};

for (const file of PREVIEW_FILES) {
    visit(file, {
        ObjectExpression: (object) => {
            const module = moduleOf(object);

            if (MODULES.includes(module)) {
                const methods = object.node.properties.filter(({key}) => key);

                preview.methods.push(
                    ...methods.map((method) => `${module}.${method.key.name}/${functionOf(method.value ?? method, object.scope).params.length}`),
                );
            }
        },
    });
}
