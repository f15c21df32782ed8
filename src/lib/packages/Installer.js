import {planInstall} from './dependencies.js';
import {download} from './download.js';
import {failure, FAILED_VERIFICATION, NO_STORAGE} from './errors.js';

const STORAGE_MARGIN = 1.2;

/** A host's error page can be larger than a small archive, and its status is the better message. */
const MAX_ERROR_PAGE_BYTES = 1e6;

const sum = (plan, field) => plan.reduce((total, meta) => total + meta[field], 0);

const archiveName = ({name, sha256}) => `${name}_${sha256}.tar.gz`;

/** Runs `step(meta, advance)` on each entry in turn. It reports the fraction done, weighing the entries by download size. */
const forEachBySize = async (plan, onProgress, step) => {
    const total = sum(plan, 'sizeBytes');
    let done = 0;

    onProgress(0);

    for (const meta of plan) {
        const advance = (fraction) => onProgress((done + fraction * meta.sizeBytes) / total);

        await step(meta, advance);

        advance(1);
        done += meta.sizeBytes;
    }
};

/** One install. Every archive is downloaded and verified before any is extracted, so an early failure changes nothing. */
export class Installer {
    constructor(context, {catalog, records, tree}) {
        this.context = context;
        this.catalog = catalog;
        this.records = records;
        this.tree = tree;
    }

    /** Resolves to {installed: the index entries, kept: the edited settings files left alone}. */
    async install(names, {onProgress, isCancelled}) {
        const plan = planInstall(names, this.catalog.packages, (name) => this.records.get(name));
        const during = (phase) => (progress) => onProgress(phase, progress);
        const kept = [];

        if (plan.length === 0) {
            return {installed: plan, kept};
        }

        await this.context.Prefix.makeDirectory(this.context.paths.archives);

        const cached = await this.context.files.list(this.context.paths.archives);
        const missing = plan.filter((meta) => !cached.includes(archiveName(meta)));
        const extractedBytes = sum(plan, 'installedSizeBytes') * STORAGE_MARGIN;

        // Checked before the download too, to spare minutes of Bluetooth.
        await this.requireStorage(extractedBytes + sum(missing, 'sizeBytes'));
        await forEachBySize(missing, during('downloading'), (meta, advance) => this.fetchArchive(meta, advance, isCancelled));
        await forEachBySize(plan, during('verifying'), (meta) => this.verify(meta));
        await this.requireStorage(extractedBytes);
        await forEachBySize(plan, during('extracting'), async (meta, advance) => kept.push(...(await this.extract(meta, plan, advance))));
        await this.dropOldArchives(plan, cached);

        return {installed: plan, kept};
    }

    pathOf(meta) {
        return `${this.context.paths.archives}/${archiveName(meta)}`;
    }

    async requireStorage(bytes) {
        if ((await this.context.files.freeBytes(this.context.paths.state)) < bytes) {
            throw failure('ENOSPC', NO_STORAGE);
        }
    }

    async fetchArchive(meta, advance, isCancelled) {
        const {Prefix, paths} = this.context;
        const name = archiveName(meta);

        const options = {
            maxBytes: Math.max(meta.sizeBytes, MAX_ERROR_PAGE_BYTES),
            // Some hosts label a .gz file as compressed in transit, and the client would then inflate it.
            headers: {'Accept-Encoding': 'identity'},
            onProgress: (bytes) => advance(Math.min(1, bytes / meta.sizeBytes)),
            isCancelled,
        };

        try {
            await download(this.context, this.catalog.urlOf(meta.path), name, options, () => Prefix.move(paths.downloads, paths.archives, [name]));
        } catch (error) {
            if (error.code === 'ETOOBIG') {
                throw new Error(FAILED_VERIFICATION);
            }

            // blob-util reports a full disk as an interrupted download.
            await this.requireStorage(meta.sizeBytes);

            throw error.code === 'HTTP404' ? new Error(`${error.message}. Refresh the index and retry`) : error;
        }
    }

    async verify(meta) {
        if ((await this.context.files.sha256(this.pathOf(meta))) !== meta.sha256) {
            await this.context.Prefix.removeTree(this.pathOf(meta));

            throw new Error(FAILED_VERIFICATION);
        }
    }

    extract(meta, plan, onProgress) {
        const {arch, path, ...fields} = meta;
        // A package that this job is about to replace may be handing a file over, as when a library is split from a tool.
        const yielding = plan.slice(plan.indexOf(meta) + 1).map(({name}) => name);

        return this.tree.install(fields, this.pathOf(meta), {maxBytes: meta.installedSizeBytes, yielding, onProgress});
    }

    dropOldArchives(plan, cached) {
        const isSuperseded = (file) => plan.some((meta) => file !== archiveName(meta) && file.slice(0, file.lastIndexOf('_')) === meta.name);

        return this.context.Prefix.removeFiles(this.context.paths.archives, cached.filter(isSuperseded));
    }
}
