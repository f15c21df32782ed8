// Puts text on the screen. "Cells" are a string with one unit a column, as a Line stores them.
import {CLUSTER, TAIL} from '../grid/Line.js';
import {MAX_CLUSTER} from '../limits.js';
import {knownWidths, widthOf} from './width.js';

const REPLACEMENT = '\ufffd';

/** Cells are gathered up to this many, since each addition copies the string. */
const BATCH = 128;

const wrap = (screen) => {
    // Only whole rows can be joined again when the screen is resized.
    screen.line().wrapped = screen.left === 0 && screen.x === screen.cols - 1;
    screen.index();
    screen.x = screen.left;
};

/** Wraps if a character of this width does not fit at the cursor. Returns false if it has to be dropped instead. */
const makeRoom = (screen, width) => {
    const {autowrap} = screen.modes;

    if (screen.pendingWrap && autowrap) {
        wrap(screen);
    }

    if (width === 1 || screen.x < screen.rightLimit()) {
        return true;
    }

    if (!autowrap || screen.cols === 1) {
        return false;
    }

    screen.line().erase(screen.x, screen.x + 1, 0);
    wrap(screen);

    return true;
};

/** Writes cells that fit before the right margin, and moves the cursor past them. */
const put = (screen, cells, limit) => {
    const line = screen.line();
    const end = screen.x + cells.length;

    if (screen.modes.insert) {
        line.shift(screen.x, limit + 1, cells.length, 0);
    }

    line.write(screen.x, cells, screen.pen);
    screen.pendingWrap = end > limit;
    screen.x = screen.printedTo = end > limit ? limit : end;
};

const printAcrossRows = (screen, cells) => {
    const length = cells.length;

    for (let from = 0; from < length;) {
        // With wrapping off, each character would only overwrite the one before it.
        if (screen.pendingWrap && !screen.modes.autowrap && screen.x === screen.rightLimit() && cells[length - 1] !== TAIL) {
            from = length - 1;
        }

        if (makeRoom(screen, from + 1 < length && cells[from + 1] === TAIL ? 2 : 1)) {
            const limit = screen.rightLimit();
            const fit = from + limit + 1 - screen.x;
            const to = fit >= length ? length : cells[fit] === TAIL ? fit - 1 : fit;

            put(screen, to - from === length ? cells : cells.slice(from, to), limit);
            from = to;
        } else {
            from += 2;
        }
    }
};

/** Prints cells. ASCII text is already in that form. */
export const printCells = (screen, text) => {
    const cells = screen.charsets.active ? screen.charsets.translate(text) : text;
    const x = screen.x;
    const end = x + cells.length;

    if (end <= screen.right && !screen.pendingWrap && !screen.modes.insert) {
        const grid = screen.grid;

        grid.lines[(grid.start + screen.y) % grid.rows].write(x, cells, screen.pen);
        screen.x = screen.printedTo = end;
    } else {
        printAcrossRows(screen, cells);
    }
};

/** Prints a character that takes more than one UTF-16 unit. */
export const printCluster = (screen, cluster, width) => {
    if (makeRoom(screen, width)) {
        const x = screen.x;

        put(screen, width === 2 ? CLUSTER + TAIL : CLUSTER, screen.rightLimit());
        screen.line().setCluster(x, cluster);
    }
};

/** The column of the character that ends at the cursor, or -1 if there is none. */
export const previousColumn = (screen) => {
    const {text} = screen.line();
    const x = screen.pendingWrap ? screen.x : screen.x - 1;

    if (x < 0 || x >= text.length) {
        return -1;
    }

    return text[x] === TAIL ? x - 1 : x;
};

const combine = (screen, mark) => {
    const x = previousColumn(screen);

    if (x !== -1) {
        const line = screen.line();
        const cluster = line.charAt(x) + mark;

        if (cluster.length <= MAX_CLUSTER) {
            line.replaceChar(x, cluster);
        }
    }
};

/** Prints the mark or surrogate at text[i], and returns the position after it. */
const printSpecial = (screen, text, i) => {
    const codePoint = text.codePointAt(i);

    if (codePoint > 0xffff) {
        const width = widthOf(codePoint);

        if (width === 0) {
            combine(screen, text.slice(i, i + 2));
        } else {
            printCluster(screen, text.slice(i, i + 2), width);
        }

        return i + 2;
    }

    if (codePoint >= 0xd800 && codePoint <= 0xdfff) {
        printCells(screen, REPLACEMENT);
    } else {
        combine(screen, text[i]);
    }

    return i + 1;
};

/** Prints any characters from text[start] up to a control, and returns the position where it stopped. It may stop sooner. */
export const printText = (screen, text, start) => {
    const end = start + BATCH < text.length ? start + BATCH : text.length;
    const widths = knownWidths;
    let cells = '';
    let copied = start;
    let special = false;
    let i = start;

    for (; i < end; i++) {
        const code = text.charCodeAt(i);

        if (code < 0xa0) {
            if (code < 0x20 || code > 0x7e) {
                break;
            }
        } else {
            const width = (code & 0xf800) === 0xd800 ? 0 : widths[code] === 0 ? widthOf(code) : widths[code] - 1;

            if (width === 2) {
                cells += (copied === i ? text[i] : text.slice(copied, i + 1)) + TAIL;
                copied = i + 1;
            } else if (width === 0) {
                special = true;
                break;
            }
        }
    }

    if (i > start) {
        printCells(screen, copied === i ? cells : cells + text.slice(copied, i));
    }

    return special ? printSpecial(screen, text, i) : i;
};
