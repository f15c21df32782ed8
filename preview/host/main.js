// The preview's host process. It prints its address, and runs until its standard input ends.
import {serveDevice} from './connection.js';
import {startServer} from './server.js';

const config = JSON.parse(process.argv[2]);

console.log(await startServer({site: config.site, onConnection: (socket) => serveDevice(socket, config)}));

process.stdin.on('end', () => process.exit(0)).resume();
