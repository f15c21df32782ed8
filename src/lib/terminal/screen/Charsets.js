const pairUp = (from, to) => new Map([...from].map((char, i) => [char, to[i]]));

/** By the final character of the sequence that designates them. Any other set is taken as ASCII. */
const SETS = {
    0: pairUp('_`abcdefghijklmnopqrstuvwxyz{|}~', ' ◆▒␉␌␍␊°±␤␋┘┐┌└┼⎺⎻─⎼⎽├┤┴┬│≤≥π≠£·'),
    A: pairUp('#', '£'),
};

/** The character sets G0 to G3, and which of them is in use. A set is a map of replacements, or null for ASCII. */
export class Charsets {
    constructor() {
        this.sets = [null, null, null, null];
        this.locked = 0;
        this.shifted = null;

        // False while text needs no translation, which is nearly always.
        this.active = false;
    }

    designate(slot, final) {
        this.sets[slot] = SETS[final] ?? null;
        this.update();
    }

    lockShift(slot) {
        this.locked = slot;
        this.update();
    }

    /** Takes the next character alone from another set. */
    singleShift(slot) {
        this.shifted = slot;
        this.update();
    }

    update() {
        this.active = this.shifted !== null || this.sets[this.locked] !== null;
    }

    translate(cells) {
        let translated = '';

        for (let i = 0; i < cells.length; i++) {
            translated += this.sets[this.shifted ?? this.locked]?.get(cells[i]) ?? cells[i];
            this.shifted = null;
        }

        this.update();

        return translated;
    }

    clone() {
        return Object.assign(new Charsets(), this, {sets: [...this.sets]});
    }
}
