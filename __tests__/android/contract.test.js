// JavaScript, Kotlin and the preview must agree on the native modules. No compiler checks that.
import {kotlin, kotlinMethods, MODULES, preview, usedInPreview, usedOnWatch} from './support/contract.js';
import {captures, KOTLIN, missingFrom, read} from './support/sources.js';

const INTEROP_TYPES = ['Boolean', 'Double', 'Int', 'ReadableArray', 'ReadableMap', 'String'];

/** The preview's screen is on or off, never dimmed. */
const WATCH_ONLY_EVENTS = ['ambient'];

test('the five modules are registered, named and imported alike', () => {
    expect(captures(KOTLIN, /"Wrist(\w+)" to ::\1Module/g)).toEqual(MODULES);
    expect(captures(KOTLIN, /getName\(\): String = "Wrist(\w+)"/g)).toEqual(MODULES);
    expect(captures(read('src/lib/platform/native.js'), /Wrist(\w+): \1\b/g)).toEqual(MODULES);
});

test('Kotlin has exactly the methods that JavaScript calls, with as many arguments', () => {
    expect(usedOnWatch.methods).toContain('Pty.spawn/7');
    expect([...new Set(usedOnWatch.methods)].sort()).toEqual([...kotlin.methods].sort());
});

test('Kotlin sends exactly the events that JavaScript listens for', () => {
    expect(usedOnWatch.events).toContain('ptyOutput');
    expect([...new Set(usedOnWatch.events)].sort()).toEqual(kotlin.events);
});

test('the preview has every method that JavaScript calls there, and none that Kotlin lacks', () => {
    expect(missingFrom(preview.methods, usedInPreview.methods)).toEqual([]);
    expect(missingFrom(kotlin.methods, preview.methods)).toEqual([]);
});

test('the preview sends every event that JavaScript listens for there', () => {
    expect(missingFrom([...preview.events, ...WATCH_ONLY_EVENTS], usedInPreview.events)).toEqual([]);
});

test("the preview's host answers the same calls as Kotlin", () => {
    const [list] = captures(read('preview/page/host.js'), /UNANSWERED = \[(.*?)\]/gs);
    const hosted = kotlinMethods.filter(({module}) => ['Pty', 'Prefix'].includes(module));

    expect(hosted.filter(({name, answers}) => answers === list.includes(`'${name}'`))).toEqual([]);
});

test('every method has a shape that the interop layer accepts', () => {
    const names = kotlinMethods.map(({module, name}) => `${module}.${name}`);

    expect(kotlinMethods).toHaveLength(KOTLIN.match(/@ReactMethod/g).length);
    expect(kotlinMethods.filter(({types, hasBlockBody}) => !hasBlockBody || missingFrom(INTEROP_TYPES, types).length > 0)).toEqual([]);
    expect(new Set(names).size).toBe(names.length);
});
