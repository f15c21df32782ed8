import {MAX_PARAM_VALUE, MAX_PARAMS} from '../limits.js';
import {Params} from './Params.js';
import {GROUND, skip, StateMachine} from './StateMachine.js';

/** Skips what needs no regex to find: printable ASCII, and the three controls that indexOf looks for. */
const COMMON = /[ -~\x1b\r\n]*/y;

/** Whole lines of printable ASCII. The bound keeps the regex's stack small. */
const PLAIN_LINES = /(?:[ -~]*\r\n){0,256}/y;

/** Looking for such lines costs as much as reading two, so it needs this many characters with nothing else in them. */
const WORTH_SPLITTING = 256;

/** Long enough for two true colours and some attributes. */
const LONGEST_REMEMBERED = 48;

/**
 * Splits output into text, controls and sequences, and calls their handlers with `target` as the first argument.
 * Output may be cut anywhere between writes.
 *
 *   printCells(target, ascii)
 *   printText(target, text, start)          returns where it stopped
 *   newLine(target)                         CR and LF together
 *   controls[code](target)
 *   escapes.get(name)(target, final)        name: the intermediates and final, as in '#8', or the intermediates alone
 *   sequences.get(name)(target, params)     name: the private marker, intermediates and final, as in '?$p'
 *   byFinal[code], privateByFinal[code]     the same, for the names that are a final alone or '?' and a final
 *   strings.get(introducer)(target, body, terminator)
 *   renditions                              a RenditionCache
 *
 * This class is the short cuts for what output mostly is. Everything else goes to the state machine.
 */
export class Parser {
    constructor(handlers, target) {
        this.handlers = handlers;
        this.target = target;
        this.machine = new StateMachine(handlers, target);
        this.params = new Params();

        // The first half of a surrogate pair that ended the last write.
        this.held = '';
    }

    write(chunk) {
        const text = this.held === '' && chunk.charCodeAt(chunk.length - 1) < 0xd800 ? chunk : this.withWholePairs(chunk);
        const length = text.length;
        const {target, machine} = this;
        const {controls, newLine, printCells, printText, renditions} = this.handlers;

        // Where the next of each kind of character is. A search is repeated only once the place it found is passed,
        // and `>>> 0` turns "not found" into a place that never is.
        let escapeAt = 0;
        let returnAt = 0;
        let feedAt = 0;
        let otherAt = 0;
        let letterMAt = 0;
        let splitFrom = 0;

        let i = machine.state === GROUND ? 0 : machine.run(text, 0);

        while (i < length) {
            const char = text[i];
            const next = i + 1 < length ? text[i + 1] : '';

            if (char === '\x1b' && next === '[') {
                letterMAt = letterMAt > i ? letterMAt : text.indexOf('m', i) >>> 0;

                // If this is an SGR, here are its parameters. Programs use the same few again and again.
                const key = letterMAt - i < LONGEST_REMEMBERED ? text.slice(i + 2, letterMAt) : null;
                const apply = key === null ? undefined : renditions.known.get(key);

                if (apply === undefined) {
                    i = this.readSequence(text, i, key);
                } else {
                    apply(target);
                    i = letterMAt + 1;
                }

                continue;
            }

            if (char === '\r' && next === '\n') {
                newLine(target);
                i += 2;

                if (escapeAt - i > WORTH_SPLITTING && otherAt - i > WORTH_SPLITTING && i >= splitFrom) {
                    splitFrom = i + WORTH_SPLITTING;
                    i = this.printLines(text, i);
                }

                continue;
            }

            // Reading a code is slow, and there is no need where COMMON has been already.
            const code = i < otherAt && char !== '\x1b' && char !== '\r' && char !== '\n' ? 0x20 : text.charCodeAt(i);

            if (code < 0x20 || code > 0x7e) {
                if (code >= 0xa0) {
                    i = printText(target, text, i);
                } else if (code < 0x1b) {
                    controls[code](target);
                    i++;
                } else {
                    machine.control(code);
                    i = machine.run(text, i + 1);
                }
            } else if (next === '\x1b' || next === '') {
                printCells(target, char);
                i++;
            } else {
                escapeAt = escapeAt > i ? escapeAt : text.indexOf('\x1b', i) >>> 0;
                returnAt = returnAt > i ? returnAt : text.indexOf('\r', i) >>> 0;
                feedAt = feedAt > i ? feedAt : text.indexOf('\n', i) >>> 0;
                otherAt = otherAt > i ? otherAt : skip(COMMON, text, i);

                let end = escapeAt < otherAt ? escapeAt : otherAt;

                end = returnAt < end ? returnAt : end;
                end = feedAt < end ? feedAt : end;

                printCells(target, text.slice(i, end));
                i = end;
            }
        }
    }

    /** Prints the plain lines at text[start], if there are any, and returns the position after them. */
    printLines(text, start) {
        const {target} = this;
        const {newLine, printCells} = this.handlers;
        const end = skip(PLAIN_LINES, text, start);
        const lines = text.slice(start, end).split('\r\n');

        for (let i = 0, count = lines.length - 1; i < count; i++) {
            const line = lines[i];

            if (line !== '') {
                printCells(target, line);
            }

            newLine(target);
        }

        return end;
    }

    withWholePairs(chunk) {
        const text = this.held + chunk;
        const isCut = (text.charCodeAt(text.length - 1) & 0xfc00) === 0xd800;

        this.held = isCut ? text.slice(-1) : '';

        return isCut ? text.slice(0, -1) : text;
    }

    /** Runs the control sequence whose ESC is at text[start], and returns the position after it. */
    readSequence(text, start, key) {
        const length = text.length;
        const {params, handlers, machine} = this;
        const values = params.values;
        let table = handlers.byFinal;
        let count = 0;
        let value = 0;
        let i = start + 2;

        // Pictures start every cell with 38;2; or 48;2;, and comparing characters is far cheaper than reading codes.
        if (text[i + 1] === '8' && text[i + 2] === ';' && text[i + 3] === '2' && text[i + 4] === ';' && (text[i] === '3' || text[i] === '4')) {
            values[count++] = text[i] === '3' ? 38 : 48;
            values[count++] = 2;
            i += 5;
        }

        for (; i < length; i++) {
            const code = text.charCodeAt(i);

            if (code <= 0x39 && code >= 0x30) {
                value = value * 10 + code - 0x30;
            } else if (code === 0x3f && i === start + 2) {
                table = handlers.privateByFinal;
            } else if (value > MAX_PARAM_VALUE || count === MAX_PARAMS) {
                break;
            } else if (code === 0x3b) {
                values[count++] = value;
                value = 0;
            } else if (code >= 0x40 && code < 0x7f) {
                values[count] = value;
                params.length = count + 1;
                table[code](this.target, params);

                if (code === 0x6d && key !== null && table === handlers.byFinal) {
                    handlers.renditions.offer(key, params);
                }

                return i + 1;
            } else {
                break;
            }
        }

        // It is unfinished or unusual. Nothing has been done yet, so the state machine can read it from the start.
        machine.control(0x1b);

        return machine.run(text, start + 1);
    }
}
