/** The repository holds one build of a package, so any other build on the watch is out of date. */
export const isCurrent = (record, meta) => record?.state === 'installed' && record.version === meta.version && record.sha256 === meta.sha256;

/**
 * The index entries to install for `names`, dependencies first and depth first, leaving out what is current.
 * Throws on a cycle or a missing package. `recordOf(name)` gives what is installed.
 */
export const planInstall = (names, packages, recordOf) => {
    const available = new Map(packages.map((meta) => [meta.name, meta]));
    const visited = new Set();
    const trail = [];
    const plan = [];

    const visit = (name) => {
        const meta = available.get(name);

        if (trail.includes(name)) {
            throw new Error(`Dependency cycle: ${[...trail.slice(trail.indexOf(name)), name].join(' → ')}`);
        }

        // A package that has left the repository still serves those that need it.
        if (visited.has(name) || (!meta && recordOf(name)?.state === 'installed')) {
            return;
        }

        if (!meta) {
            throw new Error(trail.length > 0 ? `Missing dependency: ${trail[trail.length - 1]} needs ${name}` : `No package is named ${name}`);
        }

        trail.push(name);
        meta.depends.forEach(visit);
        trail.pop();
        visited.add(name);

        if (!isCurrent(recordOf(name), meta)) {
            plan.push(meta);
        }
    };

    names.forEach(visit);

    return plan;
};

/** The installed packages, other than `names`, that need any of them, directly or through others. */
export const dependentsOf = (names, installed) => {
    const affected = new Set(names);

    // A Set's loop also visits what is added while it runs.
    for (const name of affected) {
        installed.filter(({depends}) => depends.includes(name)).forEach((record) => affected.add(record.name));
    }

    return [...affected].filter((name) => !names.includes(name)).sort();
};
