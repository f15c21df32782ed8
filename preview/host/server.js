// The host hands out a shell, so it answers only on loopback, to its own name, to its own page, and to the holder of the token.
import {randomBytes, timingSafeEqual} from 'node:crypto';
import {once} from 'node:events';
import {createReadStream, readdirSync} from 'node:fs';
import {createServer} from 'node:http';
import path from 'node:path';
import {pipeline} from 'node:stream';
import {WebSocketServer} from 'ws';

const TYPES = {'.html': 'text/html; charset=utf-8', '.js': 'text/javascript', '.css': 'text/css', '.wasm': 'application/wasm'};

const BUSY = 4000;

const equals = (given, secret) => Buffer.byteLength(given) === secret.length && timingSafeEqual(Buffer.from(given), Buffer.from(secret));

/** Resolves to the address of the page, with its token. `onConnection` gets one socket at a time, as there is one watch. */
export const startServer = async ({site, onConnection}) => {
    const token = randomBytes(24).toString('base64url');
    const server = createServer().listen(0, '127.0.0.1');

    await once(server, 'listening');

    const host = `127.0.0.1:${server.address().port}`;
    const origin = `http://${host}`;
    const isTrusted = ({headers, url}) => headers.host === host && headers.origin === origin && equals(url, `/?token=${token}`);
    const sockets = new WebSocketServer({server, verifyClient: ({req}, answer) => answer(isTrusted(req), 403)});

    server.on('request', (request, response) => {
        const name = request.url.split('?')[0].slice(1) || 'index.html';

        if (request.headers.host !== host) {
            response.writeHead(403).end();
        } else if (readdirSync(site).includes(name)) {
            response.writeHead(200, {
                'Content-Type': TYPES[path.extname(name)] ?? 'application/octet-stream',
                'Content-Security-Policy': "frame-ancestors 'self'",
                'Referrer-Policy': 'no-referrer',
            });
            pipeline(createReadStream(path.join(site, name)), response, () => {});
        } else {
            response.writeHead(404).end();
        }
    });

    sockets.on('connection', (socket) => {
        socket.on('error', () => socket.terminate());

        if (Array.from(sockets.clients).some((other) => other !== socket && other.readyState === other.OPEN)) {
            socket.close(BUSY, 'The watch is open in another tab.');
        } else {
            onConnection(socket);
        }
    });

    return `${origin}/?token=${token}`;
};
