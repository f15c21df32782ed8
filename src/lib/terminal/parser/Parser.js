import {MAX_PARAM_VALUE, MAX_PARAMS, MAX_STRING} from '../limits.js';
import {Params} from './Params.js';

const GROUND = 0;
const ESCAPE = 1;
const SEQUENCE = 2;
const SEQUENCE_END = 3;
const STRING = 4;
const STRING_ESCAPE = 5;

const CAN = 0x18;
const SUB = 0x1a;
const ESC = 0x1b;
const DEL = 0x7f;

/** No handler's name starts with this, so a sequence that gets it is read to its end and ignored. */
const MALFORMED = '\x00';

/** Skips what needs no regex to find: printable ASCII, and the three controls that indexOf looks for. */
const COMMON = /[ -~\x1b\r\n]*/y;

const STRING_BODY = /[^\x18\x1a\x1b\x80-\x9f]*/y;
const OSC_BODY = /[^\x07\x18\x1a\x1b\x80-\x9f]*/y;

const skip = (pattern, text, from) => {
    pattern.lastIndex = from;
    pattern.test(text);

    return pattern.lastIndex;
};

/**
 * Splits output into text, controls and sequences, and calls their handlers with `target` as the first argument.
 * It knows the syntax of ECMA-48 and nothing of the meaning. Output may be cut anywhere between writes.
 *
 * handlers.printCells(target, ascii)
 * handlers.printText(target, text, start)    returns where it stopped
 * handlers.controls[code](target)
 * handlers.escapes.get(name)(target, final)  name: the intermediates and final, as in '#8', or just the intermediates
 * handlers.sequences.get(name)(target, params)  name: the private marker, intermediates and final, as in '?$p'
 * handlers.strings.get(introducer)(target, body, terminator)
 */
export class Parser {
    constructor(handlers, target) {
        this.handlers = handlers;
        this.target = target;
        this.state = GROUND;
        this.params = new Params();

        // The private marker and intermediates so far, or the introducer of a string.
        this.name = '';

        // The parameter being read, or -1 before the first digit or separator of a sequence.
        this.value = -1;

        // The string being read, or null if it is not wanted or is too long.
        this.body = null;

        // The first half of a surrogate pair that ended the last write.
        this.held = '';

        // Most sequences are named by their final alone, and an array finds those sooner than a map does.
        this.byFinal = Array.from({length: DEL}, (_, code) => handlers.sequences.get(String.fromCharCode(code)));
    }

    write(chunk) {
        const text = this.held === '' && chunk.charCodeAt(chunk.length - 1) < 0xd800 ? chunk : this.withWholePairs(chunk);
        const length = text.length;
        const target = this.target;
        const {controls, printCells, printText} = this.handlers;

        // Where text next stops, for each reason. A search is repeated only once the place it found is passed.
        let escapeAt = 0;
        let returnAt = 0;
        let feedAt = 0;
        let otherAt = 0;

        for (let i = 0; i < length;) {
            if (this.state !== GROUND) {
                i = this.resume(text, i);
                continue;
            }

            const char = text[i];

            if (char === '\x1b' && i + 1 < length && text[i + 1] === '[') {
                this.beginSequence();
                i = this.readSequence(text, i + 2);
                continue;
            }

            const code = char === '\r' ? 0x0d : char === '\n' ? 0x0a : text.charCodeAt(i);

            if (code < 0x20 && code !== ESC) {
                controls[code](target);
                i++;
            } else if (code >= 0xa0) {
                i = printText(target, text, i);
            } else if (code === ESC || code >= DEL) {
                this.interrupt(code);
                i++;
            } else if (i + 1 === length || text[i + 1] === '\x1b') {
                printCells(target, char);
                i++;
            } else {
                // `>>> 0` turns -1, for not found, into a position that is never reached.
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

    withWholePairs(chunk) {
        const text = this.held + chunk;
        const isCut = (text.charCodeAt(text.length - 1) & 0xfc00) === 0xd800;

        this.held = isCut ? text.slice(-1) : '';

        return isCut ? text.slice(0, -1) : text;
    }

    /** Each reader goes on from text[i] and returns where it stopped. */
    resume(text, i) {
        const state = this.state;

        if (state === SEQUENCE) {
            return this.readSequence(text, i);
        }

        if (state === ESCAPE || state === SEQUENCE_END) {
            return this.readName(text, i);
        }

        if (state === STRING) {
            return this.readString(text, i);
        }

        if (text[i] === '\\') {
            this.endString('\x1b\\');

            return i + 1;
        }

        this.interrupt(ESC);

        return i;
    }

    /** Acts on a control, which may come in the middle of a sequence. */
    interrupt(code) {
        if (code === ESC) {
            this.state = ESCAPE;
            this.name = '';
        } else if (code === CAN || code === SUB) {
            this.state = GROUND;
        } else if (code < 0x20) {
            this.handlers.controls[code](this.target);
        } else if (code !== DEL) {
            // A C1 control is the short form of ESC and a letter.
            this.name = '';
            this.endEscape(String.fromCharCode(code - 0x40));
        }
    }

    /** Reads one character of an escape, or one of a control sequence that is not part of its parameters. */
    readName(text, i) {
        const code = text.charCodeAt(i);
        const {name, state} = this;

        if (code >= 0xa0) {
            this.state = GROUND;

            return i;
        }

        if (code < 0x20 || code >= DEL) {
            this.interrupt(code);
        } else if (code < 0x30) {
            this.name = name.length < 3 ? name + text[i] : MALFORMED;
            this.state = state === ESCAPE ? ESCAPE : SEQUENCE_END;
        } else if (state === ESCAPE) {
            this.endEscape(text[i]);
        } else if (code >= 0x40) {
            // The parameters ended at the first intermediate, so their reader has only to close the last one.
            return this.readSequence(text, i);
        } else {
            // A private marker must come first, and no parameter may follow an intermediate.
            this.name = name === '' && this.value === -1 ? text[i] : MALFORMED;
        }

        return i + 1;
    }

    endEscape(final) {
        const {name, handlers} = this;

        if (name === '' && final === '[') {
            this.beginSequence();
        } else if (name === '' && (final === ']' || final === 'P' || final === 'X' || final === '^' || final === '_')) {
            this.state = STRING;
            this.name = final;
            this.body = handlers.strings.has(final) ? '' : null;
        } else {
            this.state = GROUND;
            (handlers.escapes.get(name + final) ?? handlers.escapes.get(name))?.(this.target, final);
        }
    }

    beginSequence() {
        this.state = SEQUENCE;
        this.name = '';
        this.value = -1;
        this.params.length = 0;
        this.params.colons = 0;
    }

    readSequence(text, start) {
        const length = text.length;
        const params = this.params;
        const values = params.values;
        let count = params.length;
        let value = this.value;

        for (let i = start; i < length; i++) {
            const code = text[i] === ';' ? 0x3b : text.charCodeAt(i);

            if (code <= 0x39 && code >= 0x30) {
                value = value <= 0 ? code - 0x30 : value * 10 + code - 0x30;
            } else if (code >= 0x3a && code < DEL && (code <= 0x3b || code >= 0x40)) {
                if (count < MAX_PARAMS) {
                    if (code === 0x3a) {
                        params.colons |= 1 << count;
                    }

                    values[count++] = value < 0 ? 0 : value > MAX_PARAM_VALUE ? MAX_PARAM_VALUE : value;
                }

                value = 0;

                if (code >= 0x40) {
                    params.length = count;
                    this.endSequence(code, text[i]);

                    return i + 1;
                }
            } else {
                params.length = count;
                this.value = value;

                return this.readName(text, i);
            }
        }

        params.length = count;
        this.value = value;

        return length;
    }

    endSequence(code, final) {
        const {name, params} = this;
        const handler = name === '' ? this.byFinal[code] : this.handlers.sequences.get(name + final);

        this.state = GROUND;

        // Only SGR has sub-parameters.
        if (handler !== undefined && (params.colons === 0 || final === 'm')) {
            handler(this.target, params);
        }
    }

    readString(text, start) {
        const end = skip(this.name === ']' ? OSC_BODY : STRING_BODY, text, start);

        if (this.body !== null) {
            this.body = this.body.length + end - start > MAX_STRING ? null : this.body + text.slice(start, end);
        }

        if (end === text.length) {
            return end;
        }

        const code = text.charCodeAt(end);

        if (code === ESC) {
            this.state = STRING_ESCAPE;
        } else if (code === 0x07 || code === 0x9c) {
            this.endString(code === 0x07 ? '\x07' : '\x1b\\');
        } else {
            this.interrupt(code);
        }

        return end + 1;
    }

    endString(terminator) {
        const body = this.body;

        this.state = GROUND;
        this.body = null;

        if (body !== null) {
            this.handlers.strings.get(this.name)(this.target, body, terminator);
        }
    }
}
