import {MAX_SIZE} from '../limits.js';

const DEFAULT_STOPS = Uint8Array.from({length: MAX_SIZE}, (_, x) => (x % 8 === 0 ? 1 : 0));

/** Stops are kept for the widest grid, so a resize does not disturb them. */
export class TabStops {
    constructor() {
        this.stops = DEFAULT_STOPS.slice();
    }

    set(x) {
        this.stops[x] = 1;
    }

    clear(x) {
        this.stops[x] = 0;
    }

    clearAll() {
        this.stops.fill(0);
    }

    /** The column `count` stops from x towards `limit`, and no further than it. */
    seek(x, count, limit) {
        const stops = this.stops;
        const step = limit > x ? 1 : -1;
        let column = x;

        for (let passed = 0; passed < count && column !== limit; passed += stops[column]) {
            column += step;
        }

        return column;
    }
}
