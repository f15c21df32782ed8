// Checks that every ELF file in a package can be loaded on a watch that has only the package's declared dependencies.
import {execFileSync} from 'node:child_process';
import {lstatSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {PREFIX} from '../targets.js';

/** The loader is the C library. */
const LIBC = 'libc.so';

export const isElf = (file) => lstatSync(file).isFile() && readFileSync(file).toString('latin1', 0, 4) === '\x7fELF';

/** What a file asks of the system that loads it. */
export const describeElf = (file) => {
    const text = execFileSync('readelf', ['--wide', '--program-headers', '--dynamic', file], {encoding: 'utf8', env: {...process.env, LC_ALL: 'C'}});

    return {
        libraries: [...text.matchAll(/\(NEEDED\).*\[(.*)\]/g)].map((match) => match[1]),
        interpreter: text.match(/program interpreter: (.*)\]/)?.[1] ?? null,
        alignment: Math.min(...[...text.matchAll(/^ +LOAD .* (0x\w+)$/gm)].map((match) => Number(match[1]))),
        writesToCode: text.includes('TEXTREL'),
    };
};

/**
 * Returns what is wrong, a sentence each. `elves` maps a package's paths to their descriptions; `provided` lists its own files
 * and those of its direct dependencies.
 */
export const findElfProblems = (elves, provided, pageSize) =>
    Object.entries(elves).flatMap(([file, {libraries, interpreter, alignment, writesToCode}]) => [
        ...libraries
            .filter((library) => library !== LIBC && !provided.includes(path.join('lib', library)))
            .map((library) => `${file} needs ${library}, which no declared dependency holds`),
        ...(interpreter === null || interpreter === `${PREFIX}/lib/ld.so` ? [] : [`${file} asks for the loader ${interpreter}`]),
        ...(alignment >= pageSize ? [] : [`${file} is not aligned for pages of ${pageSize} bytes`]),
        ...(writesToCode ? [`${file} has text relocations, which Android denies`] : []),
    ]);
