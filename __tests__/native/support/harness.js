import {mkdtempSync, realpathSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {createCore} from '../../../preview/host/core.js';

/** Waits until `check` returns something truthy, and returns it. */
export const eventually = async (check) => {
    const deadline = Date.now() + 30000;

    for (;;) {
        const result = await check();

        if (result) {
            return result;
        }

        if (Date.now() > deadline) {
            throw new Error(`Never came true: ${check}`);
        }

        await sleep(5);
    }
};

/** Gives each test an empty folder. The function returned makes paths in it. */
export const scratchFolder = () => {
    let folder;

    beforeEach(() => {
        folder = realpathSync(mkdtempSync(path.join(tmpdir(), 'wristsh-')));
    });

    afterEach(() => rmSync(folder, {recursive: true}));

    return (...parts) => path.join(folder, ...parts);
};

/** Gives each test a core, as {Pty, Prefix, close, events}. `onEvent` is its listener, besides the record in `events`. */
export const freshCore = (onEvent = () => {}) => {
    const core = {};

    beforeEach(() => {
        const events = [];
        const emit = (name, payload) => {
            events.push({name, ...payload});
            onEvent(name, payload);
        };

        Object.assign(core, createCore(emit), {events});
    });

    afterEach(() => core.close());

    return core;
};
