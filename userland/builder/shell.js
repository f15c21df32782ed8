// Runs build steps in an environment that is the same on every machine.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {closeSync, openSync, readFileSync} from 'node:fs';
import path from 'node:path';

/** 2025-01-01, the date on everything built. */
export const EPOCH = 1735689600;

export const SYSTEM_PATH = '/usr/bin:/bin:/usr/sbin:/sbin';

const LOG_SHOWN = {lines: 25, columns: 200};

/** A script that writes output/archive.tar.gz, with nothing in it of this machine, its user or the time. */
export const archiveScript = (selection) => `
    tar --create --format=gnu --owner=0 --group=0 --numeric-owner --mtime="@$SOURCE_DATE_EPOCH" ${selection} | gzip -9 --no-name > output/archive.tar.gz
`;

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
        const ending = lines.slice(-LOG_SHOWN.lines).map((line) => line.slice(0, LOG_SHOWN.columns));

        throw new Error(`A build step failed. The end of ${log}:\n\n${ending.join('\n')}\n`);
    }

    return [...lines.at(-1).matchAll(/(\d+)m([\d.]+)s/g)].reduce((sum, [, minutes, seconds]) => sum + minutes * 60 + Number(seconds), 0);
};
