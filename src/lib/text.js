const ASCII_FOR = {'‘': "'", '’': "'", '‚': "'", '“': '"', '”': '"', '„': '"', '–': '-', '−': '-', '—': '--', '…': '...', '\u00a0': ' ', '\u202f': ' '};

const TYPOGRAPHIC = new RegExp(`[${Object.keys(ASCII_FOR).join('')}]`, 'g');

const CONTROLS = /[\x00-\x1f\x7f-\x9f\u2028\u2029]+/g;

/** Undoes the typography that keyboards and recognisers add, which a shell would not understand. */
export const toAsciiPunctuation = (text) => text.replace(TYPOGRAPHIC, (character) => ASCII_FOR[character]);

/** Puts a space in place of line breaks and other control characters. */
export const asOneLine = (text) => text.replace(CONTROLS, ' ');

/** The length in code points, so that an emoji is not counted twice. */
export const countCharacters = (text) => Array.from(text).length;

/** A transcript without the sentence's leading capital and final full stop. `PATH`, `cd ..` and `git add .` keep theirs. */
export const draftFromSpeech = (transcript) =>
    asOneLine(toAsciiPunctuation(transcript))
        .trim()
        .replace(/^\p{Lu}(?!\p{Lu})/u, (capital) => capital.toLowerCase())
        .replace(/([^\s./])\.$/, '$1');
