import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import path from 'node:path';
import {currentIndex} from './sign.js';

const readServed = async (folder, url, tampered) => {
    // Normalising a rooted path drops every leading "..".
    const file = path.posix.normalize(`/${decodeURIComponent(url.split('?')[0])}`).slice(1);
    const body = await readFile(path.join(folder, file));

    if (tampered.length > 0 && currentIndex(folder).packages.some((meta) => meta.path === file && tampered.includes(meta.name))) {
        // A byte of gzip's time stamp: the archive still unpacks, so only its hash gives it away.
        body[4] ^= 0xff;
    }

    return body;
};

/**
 * The stand-in for the static host: serves a folder on loopback, and resolves to {url, close}.
 * The archives of the packages named in `tampered` are served with the wrong hash.
 * `intercept(request, response)` may answer in the server's place, and says so by returning true.
 */
export const serveRepository = async (folder, {port = 0, tampered = [], intercept = () => false} = {}) => {
    const server = createServer((request, response) => {
        if (intercept(request, response)) {
            return;
        }

        readServed(folder, request.url, tampered).then(
            (body) => response.writeHead(200, {'Content-Length': body.length}).end(body),
            () => response.writeHead(404).end('Not found\n'),
        );
    });

    await once(server.listen(port, '127.0.0.1'), 'listening');

    const close = () =>
        new Promise((resolve) => {
            server.close(() => resolve());
            server.closeAllConnections();
        });

    return {url: `http://127.0.0.1:${server.address().port}`, close};
};
