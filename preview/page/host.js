// The page's end of the connection to the host.

/** Only these are answered. Keeping a promise for the others would leak it. */
const UNANSWERED = ['write', 'resize', 'kill', 'acknowledge', 'reply', 'hangUp', 'setOffline'];

/** Resolves to `{page, modules}`: the command line's options, and the host's methods. `onClose` gets the reason for the user. */
export const connectToHost = ({emit, onClose}) =>
    new Promise((resolve) => {
        const token = new URLSearchParams(location.search).get('token');
        const socket = new WebSocket(`ws://${location.host}/?token=${token}`);
        const waiting = new Map();
        let lastId = 0;

        const method =
            (module, name) =>
            (...values) => {
                const id = ++lastId;

                socket.send(JSON.stringify({id, module, method: name, values}));

                return UNANSWERED.includes(name) ? undefined : new Promise((fulfil, reject) => waiting.set(id, {fulfil, reject}));
            };

        const settle = ({id, result, error}) => {
            const {fulfil, reject} = waiting.get(id);

            waiting.delete(id);

            return error ? reject(Object.assign(new Error(), error)) : fulfil(result);
        };

        const greet = ({page, methods}) => {
            const entries = Object.entries(methods).map(([module, names]) => [module, Object.fromEntries(names.map((name) => [name, method(module, name)]))]);

            resolve({page, modules: Object.fromEntries(entries)});
        };

        socket.onmessage = ({data}) => {
            const message = JSON.parse(data);

            if (message.event) {
                emit(message.event, message.payload);
            } else if (message.methods) {
                greet(message);
            } else {
                settle(message);
            }
        };

        socket.onclose = ({reason}) => onClose(reason || 'Not connected. Run npm run preview, and open the whole address that it prints.');
    });
