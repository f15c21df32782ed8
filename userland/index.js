// npm run userland -- [--arch A]… [--package P]… [--key FILE] [--refresh]
import {rmSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {buildUserland} from './build.js';
import {DOWNLOADS} from './builder/debian.js';

const {values} = parseArgs({
    options: {arch: {type: 'string', multiple: true}, package: {type: 'string', multiple: true}, key: {type: 'string'}, refresh: {type: 'boolean'}},
});

if (values.refresh) {
    rmSync(DOWNLOADS, {recursive: true, force: true});
}

const {bases, packages} = await buildUserland({archs: values.arch, packages: values.package, keyFile: values.key});

for (const {arch, name = 'base', version = '', sizeBytes} of [...bases, ...packages]) {
    console.log(`${arch.padEnd(8)} ${name.padEnd(16)} ${version.padEnd(24)} ${(sizeBytes / 1e6).toFixed(2).padStart(6)} MB`);
}
