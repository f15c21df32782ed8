import {MAX_PARAMS} from '../limits.js';

/** The numbers of a control sequence. One that was left out reads as 0. The parser reuses a single instance. */
export class Params {
    constructor() {
        this.values = new Int32Array(MAX_PARAMS);
        this.length = 0;

        // Bit i is set if a colon follows value i, making the next value a sub-parameter.
        this.colons = 0;
    }

    get(index) {
        return index < this.length ? this.values[index] : 0;
    }

    /** For counts and positions, where 0 means the default of 1. */
    count(index) {
        return (index < this.length && this.values[index]) || 1;
    }

    toArray() {
        return Array.from(this.values.subarray(0, this.length));
    }
}
