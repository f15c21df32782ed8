// Runs build steps in an environment that is the same on every machine.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** 2025-01-01, the date on everything built. */
export const EPOCH = 1735689600;

export const SYSTEM_PATH = '/usr/bin:/bin:/usr/sbin:/sbin';

const LOG_LINES_SHOWN = 30;

/** Runs a bash script with its output in `cwd`/log. Values reach it through `env`, never through its text. Returns its CPU seconds. */
export const runScript = async (script, {cwd, env}) => {
    const log = path.join(cwd, 'log');
    const output = openSync(log, 'a');
    const child = spawn('bash', ['-euo', 'pipefail', '-O', 'extglob', '-c', `umask 022\n${script}\ntimes`], {
        cwd,
        env: {PATH: SYSTEM_PATH, HOME: cwd, LC_ALL: 'C', TZ: 'UTC', SOURCE_DATE_EPOCH: EPOCH, ...env},
        stdio: ['ignore', output, output],
    });

    const [code] = await once(child, 'exit');

    closeSync(output);

    const lines = readFileSync(log, 'utf8').trimEnd().split('\n');

    if (code !== 0) {
        throw new Error(`A build step failed. The end of ${log}:\n\n${lines.slice(-LOG_LINES_SHOWN).join('\n')}\n`);
    }

    return [...lines.at(-1).matchAll(/(\d+)m([\d.]+)s/g)].reduce((sum, [, minutes, seconds]) => sum + minutes * 60 + Number(seconds), 0);
};
