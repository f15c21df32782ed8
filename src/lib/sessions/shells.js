/** The Shell of each session, by session id. They stay out of the store, which holds only their summaries. */
export const shells = new Map();
