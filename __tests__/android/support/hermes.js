// What a script can count on in React Native 0.89 on Android. The engine's part was listed by Hermes 260318099 itself.
const words = (text) => text.trim().split(/\s+/);

export const HERMES_VERSION = '260318099';

const ENGINE = words(`
    AggregateError Array ArrayBuffer BigInt BigInt64Array BigUint64Array Boolean DataView Date Error EvalError FinalizationRegistry
    Float32Array Float64Array Function HermesInternal Infinity Int16Array Int32Array Int8Array Intl Iterator JSON Map Math NaN Number Object
    Promise Proxy RangeError ReferenceError Reflect RegExp Set String Symbol SyntaxError TextDecoder TextEncoder TypeError URIError
    Uint16Array Uint32Array Uint8Array Uint8ClampedArray WeakMap WeakRef WeakSet atob btoa decodeURI decodeURIComponent encodeURI
    encodeURIComponent escape eval gc globalThis isFinite isNaN parseFloat parseInt print undefined unescape
`);

const REACT_NATIVE = words(`
    AbortController AbortSignal Blob File FileReader FormData Headers Node Request Response URL URLSearchParams WebSocket XMLHttpRequest
    __METRO_GLOBAL_PREFIX__ __d __r alert cancelAnimationFrame cancelIdleCallback clearImmediate clearInterval clearTimeout console fetch nativePerformanceNow
    navigator performance process queueMicrotask requestAnimationFrame requestIdleCallback self setImmediate setInterval setTimeout window
`);

export const GLOBALS = [...ENGINE, ...REACT_NATIVE];

/** Members of those globals that Node or a browser has and this Hermes lacks. */
export const LACKING = words(`
    Array.fromAsync Intl.DisplayNames Intl.ListFormat Intl.Locale Intl.PluralRules Intl.RelativeTimeFormat Intl.Segmenter
    Intl.supportedValuesOf RegExp.escape Symbol.asyncDispose Symbol.dispose Symbol.species Symbol.unscopables Uint8Array.fromBase64
    Uint8Array.fromHex
`);

/** What libraries name without a `typeof` check, each read and found harmless. */
export const EXCUSED = {
    // Tested for by value, with a fallback.
    '@noble/hashes': ['Uint8Array.fromHex'],
    // The key of a getter that the engine never looks for.
    '@reduxjs/toolkit': ['Symbol.species'],
    // It defines this itself.
    '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
    // Its native side installs the first two. The rest are in its declarative renderer and its web path.
    '@shopify/react-native-skia': words(`
        SkiaApi SkiaViewApi Symbol.dispose HTMLCanvasElement HTMLImageElement HTMLVideoElement ImageBitmap OffscreenCanvas SVGImageElement
    `),
    // Behind its check for a browser.
    'react-hook-form': ['HTMLElement', 'HTMLFormElement'],
    // In VirtualView, which nothing here renders.
    'react-native': ['VirtualViewMode', 'VirtualViewRenderState'],
    // In its web and test paths.
    'react-native-reanimated': ['jest', 'location'],
    // For a WebSocket on a worklet's runtime.
    'react-native-worklets': ['DOMException'],
};
