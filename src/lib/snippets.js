import {z} from 'zod';
import {asOneLine, countCharacters, toAsciiPunctuation} from './text.js';

const line = (label, max, oneLine) =>
    z
        .string()
        .trim()
        .min(1, `Enter a ${label}`)
        .refine((text) => countCharacters(text) <= max, `Use at most ${max.toLocaleString('en-US')} characters`)
        .refine((text) => asOneLine(text) === text, oneLine);

const name = line('name', 40, 'Keep the name on one line');

const command = line('command', 1000, 'Remove line breaks and tabs; join commands with ;');

const storedSnippet = z.object({id: z.string(), name, command, autoRun: z.boolean(), createdAt: z.iso.datetime(), updatedAt: z.iso.datetime()});

const fold = (text) => text.normalize().toLowerCase();

/** The editor's rules, for a snippet that joins `others`. */
export const snippetForm = (others) =>
    z.object({
        name: name.refine((text) => !others.some((other) => fold(other.name) === fold(text)), 'Another snippet has this name'),
        command: z.string().transform(toAsciiPunctuation).pipe(command),
        autoRun: z.boolean(),
    });

/** A stored snippet, or undefined if it is not one. */
export const reviveSnippet = (stored) => storedSnippet.safeParse(stored).data;
