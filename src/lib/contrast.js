export const MIN_CONTRAST = 4.5;

const STEPS = 20;

const channels = (color) => [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

const luminance = (color) => {
    const [red, green, blue] = channels(color)
        .map((value) => value / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** WCAG's contrast ratio of two '#rrggbb' colours, from 1 to 21. */
export const contrast = (first, second) => {
    const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);

    return Math.max(ratio, 1 / ratio);
};

export const mix = (from, to, share) => {
    const target = channels(to);
    const mixed = channels(from).map((value, index) => Math.round(value + (target[index] - value) * share));

    return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
};

/** `color`, moved towards black or white only as far as it takes to be read on `ground`. */
export const legibleOn = (color, ground) => {
    const extreme = contrast('#ffffff', ground) > contrast('#000000', ground) ? '#ffffff' : '#000000';
    let result = color;

    for (let step = 1; step <= STEPS && contrast(result, ground) < MIN_CONTRAST; step++) {
        result = mix(color, extreme, step / STEPS);
    }

    return result;
};
