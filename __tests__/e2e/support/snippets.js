const DATE = '2027-01-01T00:00:00.000Z';

export const storedSnippet = (name, command, autoRun = false) => ({id: name, name, command, autoRun, createdAt: DATE, updatedAt: DATE});
