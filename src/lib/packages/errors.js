export const FAILED_VERIFICATION = 'Package failed verification';
export const NO_REPOSITORY = 'No package repository is set';
export const NO_STORAGE = 'Not enough storage';
export const OFFLINE = 'Offline – connect to download';

/** What to tell the user about a failure, whether it is ours or the system's. */
export const explain = (error) => (error.code === 'ENOSPC' || error.code === 'EDQUOT' ? NO_STORAGE : error.message);

/** For the mark that precedes a deletion. Deleting is how a full disk gets room again, so there it goes ahead unmarked. */
export const tolerateFullDisk = (error) => {
    if (explain(error) !== NO_STORAGE) {
        throw error;
    }
};

/** An error that callers can tell apart by its code, as they do the system's. */
export const failure = (code, message) => Object.assign(new Error(message), {code});
