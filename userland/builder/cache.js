// Results kept outside the checkout, each in a folder named by a hash of all that went into it.
import {createHash} from 'node:crypto';
import {existsSync, lstatSync, mkdirSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync} from 'node:fs';
import path from 'node:path';
import {USERLAND_CACHE} from '../targets.js';

export const sha256 = (data) => createHash('sha256').update(data).digest('hex');

export const fingerprint = (...inputs) => sha256(JSON.stringify(inputs)).slice(0, 16);

/** The files and links below a folder, as sorted relative paths. */
export const listFiles = (folder, below = '') =>
    readdirSync(path.join(folder, below), {withFileTypes: true})
        .flatMap((entry) => (entry.isDirectory() ? listFiles(folder, path.join(below, entry.name)) : path.join(below, entry.name)))
        .sort();

/** A hash of a file of ours, or of every file in a folder. */
export const contentOf = (file) =>
    lstatSync(file).isDirectory() ? fingerprint(listFiles(file).map((name) => [name, contentOf(path.join(file, name))])) : sha256(readFileSync(file));

export const cachePath = (...names) => path.join(USERLAND_CACHE, ...names);

export const scratchFolder = () => {
    mkdirSync(cachePath('scratch'), {recursive: true});

    return mkdtempSync(cachePath('scratch', 'work-'));
};

/**
 * Returns `folder`, first filling it with `make(output, scratch)` if it is missing. It appears whole, by a rename, so an interrupted
 * run leaves nothing half made and two runs may share the cache. After a failure the scratch folder stays, for its log.
 */
export const cached = async (folder, make) => {
    if (existsSync(folder)) {
        return folder;
    }

    const scratch = scratchFolder();
    const output = path.join(scratch, 'output');

    mkdirSync(output);
    await make(output, scratch);
    mkdirSync(path.dirname(folder), {recursive: true});

    if (!existsSync(folder)) {
        renameSync(output, folder);
    }

    rmSync(scratch, {recursive: true});

    return folder;
};
