/**
 * The package repository: the HTTPS address of the folder that holds index.json, and its public key in hex.
 * docs/repository.md shows how to make both. While the address is empty, the app has only its base environment.
 */
export const REPOSITORY = {url: '', publicKey: ''};
