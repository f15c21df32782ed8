import {System} from './native.web.js';

export const showPicture = (view, picture) => view.setPicture(picture);

/** Skia in a browser cannot see the computer's fonts. Resolves to `{name, bytes}` of one that has the code point and was not fetched before, or null. */
export const fetchFallbackFont = async (codePoint) => {
    const font = await System.fetchFont(codePoint);

    return font && {name: font.name, bytes: new Uint8Array(font.buffer)};
};
