// Puts text on the screen. "Cells" are a string with one unit a column, as a Line stores them.
// Where they include CLUSTER, an array of `clusters` comes with them, and has its text at the same index.
import {CLUSTER, TAIL} from '../grid/Line.js';
import {MAX_CLUSTER} from '../limits.js';
import {knownWidths, widthOf} from './width.js';

const REPLACEMENT = '\ufffd';
const WIDE_CLUSTER = CLUSTER + TAIL;

// How `knownWidths` holds one column and two.
const NARROW = 2;
const WIDE = 3;

/** Cells are gathered up to this many, since each addition copies the string. */
const BATCH = 128;

const wrap = (screen) => {
    // Only whole rows can be joined again when the screen is resized.
    screen.grid.line(screen.y).wrapped = screen.left === 0 && screen.x === screen.cols - 1;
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

const printAcrossRows = (screen, cells, clusters) => {
    const {modes, pen} = screen;
    const length = cells.length;

    for (let from = 0; from < length;) {
        // With wrapping off, each character would only overwrite the one before it.
        if (!modes.autowrap && screen.pendingWrap && screen.x === screen.rightLimit() && cells[length - 1] !== TAIL) {
            from = length - 1;
        }

        if ((screen.pendingWrap || screen.x >= screen.right) && !makeRoom(screen, from + 1 < length && cells[from + 1] === TAIL ? 2 : 1)) {
            from += 2;
            continue;
        }

        const x = screen.x;
        const line = screen.grid.line(screen.y);
        const limit = screen.rightLimit();
        const fit = from + limit + 1 - x;
        const to = fit >= length ? length : cells[fit] === TAIL ? fit - 1 : fit;
        const piece = to - from === length ? cells : cells.slice(from, to);
        const end = x + to - from;

        if (modes.insert) {
            line.shift(x, limit + 1, to - from, 0);
        }

        line.write(x, piece, pen);

        if (clusters !== undefined) {
            line.takeClusters(x, piece, clusters, from);
        }

        screen.pendingWrap = end > limit;
        screen.x = screen.printedTo = end > limit ? limit : end;
        from = to;
    }
};

/** Prints cells. ASCII text is already in that form. */
export const printCells = (screen, text, clusters) => {
    const cells = screen.charsets.active ? screen.charsets.translate(text) : text;
    const x = screen.x;
    const end = x + cells.length;

    if (end <= screen.right && clusters === undefined && !screen.pendingWrap && !screen.modes.insert) {
        screen.grid.line(screen.y).write(x, cells, screen.pen);
        screen.x = screen.printedTo = end;
    } else {
        printAcrossRows(screen, cells, clusters);
    }
};

const cellsOf = (char, width) => {
    if (char.length > 1) {
        return width === 2 ? WIDE_CLUSTER : CLUSTER;
    }

    return width === 2 ? char + TAIL : char;
};

/** Prints a character that takes more than one UTF-16 unit. */
export const printCluster = (screen, cluster, width) => printCells(screen, cellsOf(cluster, width), [cluster]);

/** The column of the character that ends at the cursor, or -1 if there is none. */
export const previousColumn = (screen) => {
    const {text} = screen.line();
    const x = screen.pendingWrap ? screen.x : screen.x - 1;

    if (x < 0 || x >= text.length) {
        return -1;
    }

    return text[x] === TAIL ? x - 1 : x;
};

const withMark = (char, mark) => (char.length + mark.length > MAX_CLUSTER ? char : char + mark);

/** Adds a mark to the character that is already on the screen before the cursor. */
const combine = (screen, mark) => {
    const x = previousColumn(screen);

    if (x !== -1) {
        const line = screen.line();

        line.replaceChar(x, withMark(line.charAt(x), mark));
    }
};

/** Adds a mark to the last character of some cells, and returns the new cells. */
const addMark = (cells, clusters, mark) => {
    const last = cells.length - 1;
    const x = cells[last] === TAIL ? last - 1 : last;
    const unit = cells[x];

    clusters[x] = withMark(unit === CLUSTER ? clusters[x] : unit, mark);

    return unit === CLUSTER ? cells : cells.slice(0, x) + (x === last ? CLUSTER : WIDE_CLUSTER);
};

/** The code point of the surrogate pair at text[i], or that of the replacement character if it is only half of one. */
const astralAt = (text, i) => {
    const codePoint = text.codePointAt(i);

    return codePoint > 0xffff ? codePoint : 0xfffd;
};

/** Prints any characters from text[start] up to a control, and returns the position where it stopped. It may stop sooner. */
export const printText = (screen, text, start) => {
    // A mark can join its character before that is printed, unless printing may drop the character or translate it.
    const batch = screen.modes.autowrap && screen.cols > 1 && !screen.charsets.active ? BATCH : 1;
    const end = start + batch < text.length ? start + batch : text.length;
    const widths = knownWidths;

    // What comes before text[copied] is in `cells`. From there to text[i], each unit is a cell as it stands.
    let cells = '';
    let clusters;
    let copied = start;
    let i = start;

    while (i < end) {
        const code = text.charCodeAt(i);

        if (code < 0x7f ? code >= 0x20 : widths[code] === NARROW) {
            i++;
        } else if (code < 0xa0) {
            break;
        } else if (widths[code] === WIDE) {
            cells += (copied === i ? text[i] : text.slice(copied, i + 1)) + TAIL;
            copied = ++i;
        } else {
            // A mark, a surrogate, or a character whose width has not been looked up before.
            const codePoint = code >= 0xd800 && code <= 0xdfff ? astralAt(text, i) : code;
            const char = codePoint > 0xffff ? text.slice(i, i + 2) : codePoint === code ? text[i] : REPLACEMENT;
            const width = widthOf(codePoint);

            if (width === 0 && copied < i) {
                cells += text.slice(copied, i - 1) + CLUSTER;
                (clusters ??= [])[cells.length - 1] = text[i - 1] + char;
            } else if (width === 0 && cells !== '') {
                cells = addMark(cells, (clusters ??= []), char);
            } else if (width === 0) {
                combine(screen, char);
            } else {
                cells += copied === i ? '' : text.slice(copied, i);

                if (codePoint > 0xffff) {
                    (clusters ??= [])[cells.length] = char;
                }

                cells += cellsOf(char, width);
            }

            i += char.length;
            copied = i;
        }
    }

    if (copied < i) {
        cells += text.slice(copied, i);
    }

    if (cells !== '') {
        printCells(screen, cells, clusters);
    }

    return i;
};
