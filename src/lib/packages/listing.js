// Packages as people see them, on the screen and in the shell.
import {isCurrent} from './dependencies.js';

export const STATE_LABELS = {available: 'Available', installed: 'Installed', outdated: 'Update available', broken: 'Broken'};

const PHASE_LABELS = {queued: 'Queued', downloading: 'Downloading', verifying: 'Verifying', extracting: 'Extracting', done: 'Done', failed: 'Failed'};

export const isActive = (job) => Boolean(job) && job.phase !== 'done' && job.phase !== 'failed';

export const formatProgress = ({phase, progress}) =>
    isActive({phase}) && phase !== 'queued' ? `${PHASE_LABELS[phase]} ${Math.floor(progress * 100)}%` : PHASE_LABELS[phase];

export const formatSize = (bytes) => (bytes < 999500 ? `${Math.max(1, Math.round(bytes / 1e3))} KB` : `${(bytes / 1e6).toFixed(1)} MB`);

const stateOf = (meta, record) => {
    if (!record) {
        return 'available';
    }

    return record.state === 'installed' && meta && !isCurrent(record, meta) ? 'outdated' : record.state;
};

/** One entry a package, by name: {name, state, meta, record}. `meta` is from the index and `record` from the watch; one may be missing. */
export const listPackages = (packages, installed) => {
    const metas = new Map(packages.map((meta) => [meta.name, meta]));
    const records = new Map(installed.map((record) => [record.name, record]));

    return [...new Set([...metas.keys(), ...records.keys()])]
        .sort()
        .map((name) => ({name, state: stateOf(metas.get(name), records.get(name)), meta: metas.get(name), record: records.get(name)}));
};

/** The entries of the repository whose name or description holds every word of `query`. Those that match by name come first. */
export const searchPackages = (entries, query) => {
    const words = query.toLowerCase().split(/\s+/);
    const holdsAll = (text) => words.every((word) => text.includes(word));
    const found = entries.filter(({name, meta}) => meta && holdsAll(`${name} ${meta.description.toLowerCase()}`));

    return [...found.filter(({name}) => holdsAll(name)), ...found.filter(({name}) => !holdsAll(name))];
};

/** The word for installing an entry, or null if it is current or has left the repository. */
export const installLabelOf = ({meta, state}) => (meta && {available: 'Install', outdated: 'Update', broken: 'Reinstall'}[state]) ?? null;
