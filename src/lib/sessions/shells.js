/** The Shell of each session, by session id. They stay out of the store, which holds only their summaries. */
export const shells = new Map();

/** Resolves when they are all gone. */
export const killAllShells = () => Promise.all(Array.from(shells.values(), (shell) => shell.kill()));
