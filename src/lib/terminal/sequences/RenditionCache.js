import {Pen} from '../grid/style.js';
import {SGR} from './rendition.js';

const CAPACITY = 2048;

/** The length of '38;5;255;1'. Longer keys may fill only half of the cache, so that a picture leaves room for everyday styles. */
const SHORT_KEY = 10;

/** A full cache starts again after this many misses. Pictures miss all the time, and must not pay for filling it. */
const PATIENCE = 32 * CAPACITY;

const ALL_BITS = 0x7fffffff;

/** An SGR only clears and sets bits, so its effect on an empty pen and on a full one gives its effect on any pen. */
const compile = (params) => {
    const empty = new Pen();
    const full = new Pen();

    full.set(ALL_BITS, ALL_BITS, ALL_BITS);
    SGR({pen: empty}, params);
    SGR({pen: full}, params);

    const {ink, paper, underline} = empty;
    const {ink: keptInk, paper: keptPaper, underline: keptUnderline} = full;

    return ({pen}) => {
        pen.ink = (pen.ink & keptInk) | ink;
        pen.paper = (pen.paper & keptPaper) | paper;
        pen.underline = (pen.underline & keptUnderline) | underline;
    };
};

/** Functions that apply an SGR, by the text of its parameters. Looking one up costs as much as parsing three characters. */
export class RenditionCache {
    constructor() {
        this.known = new Map();
        this.size = 0;
        this.misses = 0;
    }

    offer(key, params) {
        if (this.size < (key.length > SHORT_KEY ? CAPACITY / 2 : CAPACITY)) {
            // The key is copied, or it could keep alive the whole write that it was cut from.
            this.known.set(key.split('').join(''), compile(params));
            this.size++;
        }

        if (++this.misses === PATIENCE) {
            this.known.clear();
            this.size = 0;
            this.misses = 0;
        }
    }
}
