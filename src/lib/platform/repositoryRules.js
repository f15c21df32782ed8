/** The repository tool gives every development key this start, and no other key, so that a release can refuse one on sight. */
export const DEVELOPMENT_KEY_PREFIX = '000';

/** Returns the repository that a watch may use, null if none is set, or throws what is wrong with the setting. */
export const checkRepository = ({url, publicKey}, {release}) => {
    if (url === '') {
        return null;
    }

    if (!/^https:\/\/[^\s/?#]+[^\s?#]*$/.test(url)) {
        throw new Error('The repository address in this build is not an HTTPS folder');
    }

    if (!/^[0-9a-f]{64}$/i.test(publicKey)) {
        throw new Error('The repository key in this build is not 64 hex digits');
    }

    if (release && publicKey.startsWith(DEVELOPMENT_KEY_PREFIX)) {
        throw new Error('A release build does not trust a development key');
    }

    return {url, publicKey};
};
