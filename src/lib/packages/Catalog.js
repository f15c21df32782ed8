import {download} from './download.js';
import {explain, NO_REPOSITORY} from './errors.js';
import {setAside} from './setAside.js';

/** Room for some 10,000 entries. */
const MAX_INDEX_BYTES = 4e6;

const REFUSALS = {EOFFLINE: 'No connection', ETOOBIG: 'The index is too large'};

const isOlder = (index, than) => (index.version === than.version ? Date.parse(index.generatedAt) < Date.parse(than.generatedAt) : index.version < than.version);

/** The repository's index, and the verified copy of it that works offline. */
export class Catalog {
    constructor(context) {
        this.context = context;
        this.index = null;
        this.packages = [];
        this.loading = null;
        this.refreshing = null;
    }

    repository() {
        const repository = this.context.getRepository();

        if (!repository) {
            throw new Error(NO_REPOSITORY);
        }

        return repository;
    }

    urlOf(path) {
        return `${this.repository().url.replace(/\/+$/, '')}/${path}`;
    }

    /** Reads the cached index, once. */
    load() {
        this.loading ??= this.readCache().catch((error) => {
            this.loading = null;

            throw error;
        });

        return this.loading;
    }

    /** Fetches the index. On any failure it rejects, and the cache stays as it was. Calls that overlap share one request. */
    refresh() {
        this.refreshing ??= this.fetchIndex().finally(() => {
            this.refreshing = null;
        });

        return this.refreshing;
    }

    async readCache() {
        const {files, paths} = this.context;
        const {publicKey} = this.repository();

        if (!(await files.stat(paths.index))) {
            return;
        }

        const [{readIndex}, text] = await Promise.all([import('./indexFormat.js'), files.readText(paths.index)]);
        let index;

        try {
            // Verified again, because an update of the app may have changed the key.
            index = readIndex(text, publicKey);
        } catch {
            await setAside(this.context, paths.index, 'The cached index');

            return;
        }

        this.adopt(index);
    }

    async fetchIndex() {
        const {Prefix, files, paths, onCatalog} = this.context;

        await this.load();

        onCatalog({refreshing: true});

        try {
            const options = {maxBytes: MAX_INDEX_BYTES, headers: {'Cache-Control': 'no-cache'}};
            const text = await download(this.context, this.urlOf('index.json'), 'index.json', options, (path) => files.readText(path));
            const {readIndex} = await import('./indexFormat.js');
            const index = {...readIndex(text, this.repository().publicKey), fetchedAt: new Date().toISOString()};

            if (this.index && isOlder(index, this.index)) {
                throw new Error('The index is older than the cached one');
            }

            await Prefix.writeFile(paths.index, JSON.stringify(index));

            this.adopt(index);
            onCatalog({refreshing: false, problem: null});
        } catch (cause) {
            const problem = REFUSALS[cause.code] ?? explain(cause);

            onCatalog({refreshing: false, problem});

            throw new Error(problem, {cause});
        }
    }

    adopt(index) {
        this.index = index;
        this.packages = index.packages.filter(({arch}) => arch === this.context.device.arch);

        this.context.onCatalog({packages: this.packages, fetchedAt: index.fetchedAt ?? index.generatedAt});
    }
}
