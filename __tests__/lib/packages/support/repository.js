// Small packages in a real signed repository, on the stand-in server.
import {execFileSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {createKey, currentIndex, serveRepository, signIndex, writeIndex} from '../../../../userland/repository/index.js';

export const ARCH = 'x86_64';

/** `files` maps a path to its text or to {link}. A path that ends in a slash is an empty folder. Returns the bytes of the files. */
export const writeArchive = (archive, files) => {
    mkdirSync(path.dirname(archive), {recursive: true});

    const tree = mkdtempSync(`${archive}.`);

    for (const [name, content] of Object.entries(files)) {
        const file = path.join(tree, name);

        mkdirSync(name.endsWith('/') ? file : path.dirname(file), {recursive: true});

        if (typeof content === 'object') {
            symlinkSync(content.link, file);
        } else if (!name.endsWith('/')) {
            writeFileSync(file, content, {mode: 0o755});
        }
    }

    execFileSync('tar', ['-czf', archive, '--sort=name', '--mtime=@0', '-C', tree, ...readdirSync(tree)]);
    rmSync(tree, {recursive: true});

    return Object.values(files).reduce((total, content) => total + (content.length ?? 0), 0);
};

/** Writes a package's archive into a repository's folder, and returns its index entry. Other fields override the true ones. */
export const writePackage = (folder, {name, version = '1', arch = ARCH, files = {[`bin/${name}`]: `${name} ${version}`}, ...overrides}) => {
    const file = `pool/${name}_${version}_${arch}.tar.gz`;
    const installedSizeBytes = writeArchive(path.join(folder, file), files);
    const bytes = readFileSync(path.join(folder, file));
    const sha256 = createHash('sha256').update(bytes).digest('hex');

    return {name, version, arch, description: `The ${name} tool`, depends: [], sizeBytes: bytes.length, installedSizeBytes, sha256, path: file, ...overrides};
};

/** Its `root` is a scratch folder that tests may share, and that `close` deletes. */
export const startRepository = async () => {
    const root = mkdtempSync(path.join(os.tmpdir(), 'wristsh-'));
    const folder = path.join(root, 'repo');
    const keyFile = path.join(root, 'key.pem');
    const {publicKey, privateKey} = createKey(keyFile);
    const tampered = [];
    const requests = [];
    const answers = new Map();

    const intercept = (request, response) => {
        const answer = [...answers].find(([start]) => request.url.startsWith(start))?.[1];

        requests.push(request.url);
        answer?.(response, () => readFileSync(path.join(folder, request.url)));

        return answer !== undefined;
    };

    const {url, close} = await serveRepository(folder, {tampered, intercept});

    return {
        url,
        publicKey,
        folder,
        keyFile,
        root,
        close: () => close().then(() => rmSync(root, {recursive: true})),
        /** Add a package's name to have its archive served with the wrong hash. */
        tampered,
        /** Set `(response, readTrueBody) => {}` under the start of a URL to answer in the server's place. */
        answers,
        downloads: () => requests.filter((file) => file.startsWith('/pool/')).map((file) => path.basename(file).split('_')[0]),
        publish: (...packages) => writeIndex({folder, keyFile, packages: packages.map((spec) => (spec.sha256 ? spec : writePackage(folder, spec)))}),
        index: () => currentIndex(folder),
        sign: (index) => signIndex(index, privateKey),
        serveIndex: (index) => writeFileSync(path.join(folder, 'index.json'), typeof index === 'string' ? index : JSON.stringify(index)),
    };
};
