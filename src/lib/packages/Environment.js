import {explain, tolerateFullDisk} from './errors.js';
import {BASE} from './Records.js';

/** The private prefix itself: its folders, the base, the link to the loader and the socket. */
export class Environment {
    constructor(context, records, tree) {
        this.context = context;
        this.records = records;
        this.tree = tree;
    }

    /** Runs at every launch, and finishes whatever a kill interrupted. `onProgress` is called only if the base has to be unpacked. */
    async prepare(onProgress) {
        const {Prefix, files, device, paths} = this.context;
        const [resetMark, usr] = await Promise.all([files.stat(paths.resetMark), files.stat(paths.usr)]);

        await Promise.all([paths.staging, paths.downloads].map((folder) => Prefix.removeTree(folder)));

        if (resetMark) {
            await this.erase();
        }

        await Promise.all([paths.home, paths.records, paths.downloads].map((folder) => Prefix.makeDirectory(folder)));
        await this.records.load();

        if (!usr) {
            await this.markPackagesBroken();
        }

        await Promise.all(['lib', 'tmp', 'var/run'].map((folder) => Prefix.makeDirectory(`${paths.usr}/${folder}`)));

        if (device.baseArchive) {
            await this.refreshBase(onProgress);
        }

        // Android moves the loader with every update of the app.
        if (device.loader) {
            await Prefix.link(device.loader, `${paths.usr}/lib/ld.so`);
        }

        await Prefix.listen(paths.socket);
    }

    /** Empties the prefix. `prepare` builds it again. */
    async clear({eraseHome}) {
        const {Prefix, paths} = this.context;

        await Prefix.removeTree(paths.archives);
        await Prefix.makeDirectory(paths.resetMark).catch(tolerateFullDisk);

        if (eraseHome) {
            await Prefix.removeTree(paths.home);
        }

        await this.erase();
    }

    async erase() {
        const {Prefix, paths} = this.context;

        for (const path of [paths.records, paths.usr, paths.resetMark]) {
            await Prefix.removeTree(path);
        }
    }

    async markPackagesBroken() {
        for (const record of this.records.packages()) {
            await this.records.save({...record, state: 'broken'});
        }
    }

    async hasWorkingBase() {
        const {files, paths} = this.context;

        return this.records.get(BASE)?.state === 'installed' && (await files.stat(`${paths.usr}/bin/sh`)) !== null;
    }

    async refreshBase(onProgress) {
        const {files, device, onNotice} = this.context;
        const [sha256, works] = await Promise.all([files.sha256(device.baseArchive), this.hasWorkingBase()]);

        if (works && this.records.get(BASE).sha256 === sha256) {
            return;
        }

        onProgress(0);

        try {
            await this.tree.install({name: BASE, version: '', depends: [], sha256}, device.baseArchive, {onProgress});
        } catch (error) {
            if (!(await this.hasWorkingBase())) {
                throw error;
            }

            // The old shell is what the user needs in order to make room. The next launch tries again.
            onNotice(`The base environment was not updated: ${explain(error)}`);
        }
    }
}
