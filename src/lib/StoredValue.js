import {getItem, setItem} from './platform/storage';

/** Android cannot read back a database row over 2 MiB. */
const MAX_BYTES = 2000000;

const parse = (text) => {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
};

/** Makes a `revive` for a list from one for an item, which returns undefined for a bad item. The good items are kept. */
export const listOf = (reviveItem) => (stored) => {
    const value = Array.isArray(stored) ? stored.map(reviveItem).filter(Boolean) : [];

    return {value, whole: Array.isArray(stored) && value.length === stored.length};
};

/** JSON under one key of the watch's storage. What could not be read is never written over. */
export class StoredValue {
    loaded = false;

    /** `revive` takes parsed JSON, or undefined, and returns `{value, whole}`: what can be used, and whether that is all of it. */
    constructor(key, revive) {
        this.key = key;
        this.revive = revive;
    }

    /** Resolves to `{value, problem}`. The value is always usable, and the problem is null or a message for the user. */
    async load() {
        let result = this.revive(undefined);

        this.loaded = false;

        try {
            const text = await getItem(this.key);

            if (text !== null) {
                result = this.revive(parse(text));
            }

            const damaged = text !== null && !result.whole;

            if (damaged) {
                await setItem(`${this.key}.unreadable.${Date.now()}`, text);
                await setItem(this.key, JSON.stringify(result.value));
            }

            this.loaded = true;

            return {value: result.value, problem: damaged ? `Unreadable ${this.key} were set aside` : null};
        } catch (error) {
            return {value: result.value, problem: `Could not load ${this.key}: ${error.message}`};
        }
    }

    /** Rejects with a message for the user. */
    async save(value) {
        const text = JSON.stringify(value);

        try {
            if (!this.loaded) {
                throw new Error('the stored ones could not be loaded');
            }

            if (new TextEncoder().encode(text).length > MAX_BYTES) {
                throw new Error('there are too many, so delete some');
            }

            await setItem(this.key, text);
        } catch (error) {
            throw new Error(`Could not save ${this.key}: ${error.message}`, {cause: error});
        }
    }
}
