/** Asks a keyboard for exactly what was typed: no capitals, corrections or autofill. */
export const LITERAL_INPUT = {autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false, importantForAutofill: 'no', spellCheck: false};
