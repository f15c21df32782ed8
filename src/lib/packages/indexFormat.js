// The signed index, as the repository tool writes it and the app reads it. The app imports this file on demand: zod and noble are slow to load.
import {hashes, verify} from '@noble/ed25519';
import {sha512} from '@noble/hashes/sha2.js';
import {hexToBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import canonicalize from 'canonicalize';
import {z} from 'zod';

// Hermes has no crypto.subtle for noble to hash with.
hashes.sha512 = sha512;

const SIGNATURE = /^[A-Za-z0-9+/]{86}==$/;

// Names become file names, paths become URLs, and descriptions are printed on a terminal.
const name = z.string().regex(/^[a-z0-9][a-z0-9+._-]{0,63}$/);

const packageMeta = z.object({
    name,
    version: z.string().regex(/^[\w+.:~-]{1,64}$/),
    arch: z.string(),
    description: z.string().regex(/^[^\x00-\x1f\x7f-\x9f]{0,1000}$/),
    depends: z.array(name),
    sizeBytes: z.int().positive(),
    installedSizeBytes: z.int().nonnegative(),
    sha256: z.string().regex(/^[0-9a-f]{64}$/),
    path: z.string().regex(/^\w[\w+.:~-]*(\/\w[\w+.:~-]*)*$/),
});

const isUnique = (packages) => new Set(packages.map((meta) => `${meta.name} ${meta.arch}`)).size === packages.length;

const repoIndex = z.object({
    version: z.int().nonnegative(),
    generatedAt: z.iso.datetime({offset: true}),
    fetchedAt: z.iso.datetime().optional(),
    packages: z.array(packageMeta).refine(isUnique),
});

/** What the signature covers. `fetchedAt` is the watch's own addition to its cached copy. */
export const signedBytes = ({signature, fetchedAt, ...signed}) => utf8ToBytes(canonicalize(signed));

export const checkShape = (index) => {
    const {error} = repoIndex.safeParse(index);

    if (error) {
        throw new Error(`The index is malformed at ${error.issues[0].path.join('.')}`);
    }
};

const decode = (text) => {
    try {
        const index = JSON.parse(text);

        return {index, message: signedBytes(index)};
    } catch (cause) {
        throw new Error('The reply is not a package index. The network may need a sign-in', {cause});
    }
};

const isSigned = (signature, message, publicKey) => {
    if (typeof signature !== 'string' || !SIGNATURE.test(signature)) {
        return false;
    }

    return verify(z.util.base64ToUint8Array(signature), message, hexToBytes(publicKey), {zip215: false});
};

/** Returns the index in `text`, or throws the reason not to trust it. `publicKey` is in hex. */
export const readIndex = (text, publicKey) => {
    const {index, message} = decode(text);

    if (!isSigned(index.signature, message, publicKey)) {
        throw new Error('The index failed verification');
    }

    checkShape(index);

    return index;
};
