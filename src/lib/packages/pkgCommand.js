// The app's side of `pkg`. userland/base/bin/pkg sends its arguments and prints the replies.
import {explain, failure} from './errors.js';
import {formatProgress, formatSize, isActive, listPackages, searchPackages} from './listing.js';

/** A watch shows about 22 columns. */
const HELP = `Usage: pkg COMMAND
list
  what is installed
search [WORD...]
  what is available
install NAME...
remove [-f] NAME...
  -f: even if needed
update [NAME...]
  all, if none named`;

/** `search` and `install` first refresh an index older than this. */
const FRESH_MS = 24 * 60 * 60 * 1000;

const MARKS = {available: '', installed: ' [installed]', outdated: ' [update]', broken: ' [broken]'};

const misuse = (message) => failure('EUSAGE', `${message}. Try pkg --help`);

const entriesOf = (manager) => listPackages(manager.catalog.packages, manager.installed);

const requireNames = (names) => {
    if (names.length === 0) {
        throw misuse('Name a package');
    }
};

const refresh = (manager, reply) => {
    reply('progress', 'Refreshing index');

    return manager.catalog.refresh();
};

const openCatalog = async (manager, reply) => {
    const {catalog} = manager;

    await catalog.load();

    if (Math.abs(Date.now() - Date.parse(catalog.index?.fetchedAt)) < FRESH_MS) {
        return;
    }

    await refresh(manager, reply).catch((error) => {
        if (!catalog.index) {
            throw error;
        }

        reply('err', `${error.message}. Using the cached index`);
    });
};

const reportKept = (kept, reply) => kept.forEach((path) => reply('out', `Kept your ${path}`));

const bringUpToDate = async (manager, names, reply) => {
    const {installed, kept} = await manager.install(names, (job) => isActive(job) && reply('progress', formatProgress(job)));

    installed.forEach(({name, version}) => reply('out', `Installed ${name} ${version}`));
    reportKept(kept, reply);

    if (installed.length === 0) {
        reply('out', 'Already up to date');
    }
};

const COMMANDS = {
    async list(manager, {names}, reply) {
        if (names.length > 0) {
            throw misuse('list takes no names');
        }

        manager.installed.forEach(({name, version, state}) => reply('out', `${name} ${version}${state === 'broken' ? MARKS.broken : ''}`));
    },

    async search(manager, {names}, reply) {
        await openCatalog(manager, reply);

        const found = searchPackages(entriesOf(manager), names.join(' '));

        if (found.length === 0) {
            throw new Error('No package matches');
        }

        reply(
            'out',
            found.map(({meta, state}) => `${meta.name} ${meta.version} ${formatSize(meta.sizeBytes)}${MARKS[state]}\n  ${meta.description}`).join('\n'),
        );
    },

    async install(manager, {names}, reply) {
        requireNames(names);

        await openCatalog(manager, reply);
        await bringUpToDate(manager, names, reply);
    },

    async remove(manager, {names, force}, reply) {
        requireNames(names);

        const kept = await manager.remove(names, {force}).catch((error) => {
            throw error.code === 'ENEEDED' ? new Error(`${error.message}. Add -f to remove anyway`) : error;
        });

        names.forEach((name) => reply('out', `Removed ${name}`));
        reportKept(kept, reply);
    },

    async update(manager, {names}, reply) {
        const absent = names.find((name) => !manager.installed.some((record) => record.name === name));

        if (absent !== undefined) {
            throw new Error(`${absent} is not installed`);
        }

        await refresh(manager, reply);

        const stale = entriesOf(manager).filter(({meta, state}) => meta && (state === 'outdated' || state === 'broken'));

        await bringUpToDate(manager, names.length > 0 ? names : stale.map(({name}) => name), reply);
    },
};

const run = async (manager, words, reply) => {
    const options = words.filter((word) => word.startsWith('-'));
    const [command, ...names] = words.filter((word) => !word.startsWith('-'));
    const unknown = options.find((option) => command !== 'remove' || !['-f', '--force'].includes(option));

    if (options.includes('--help') || options.includes('-h') || command === 'help' || words.length === 0) {
        reply('out', HELP);
    } else if (unknown) {
        throw misuse(`Unknown option ${unknown}`);
    } else if (!Object.keys(COMMANDS).includes(command)) {
        throw misuse(`Unknown command ${command}`);
    } else {
        await COMMANDS[command](manager, {names: [...new Set(names)], force: options.length > 0}, reply);
    }
};

/** Answers one line from the prefix's socket: `pkg` and its arguments, separated by tabs. */
export const answerRequest = async (manager, Prefix, {id, line}) => {
    const [program, ...words] = line.split('\t');
    const reply = (kind, text) => Prefix.reply(id, `${kind} ${String(text).split('\n').join(`\n${kind} `)}\n`);

    try {
        if (program !== 'pkg') {
            throw misuse('Unknown request');
        }

        await run(manager, words, reply);

        reply('exit', 0);
    } catch (error) {
        reply('err', explain(error));
        reply('exit', error.code === 'EUSAGE' ? 2 : 1);
    }

    Prefix.hangUp(id);
};
