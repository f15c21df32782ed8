// AsyncStorage for the preview: a file for each key.
import {existsSync, mkdirSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import path from 'node:path';

/** The work is synchronous, so that writes land in the order they were made. */
export const createStorage = (folder) => {
    const fileFor = (key) => path.join(folder, `${encodeURIComponent(key)}.json`);

    return {
        getItem: async (key) => (existsSync(fileFor(key)) ? readFileSync(fileFor(key), 'utf8') : null),
        setItem: async (key, text) => {
            mkdirSync(folder, {recursive: true, mode: 0o700});
            writeFileSync(`${fileFor(key)}.new`, text);
            renameSync(`${fileFor(key)}.new`, fileFor(key));
        },
    };
};
