export {dependentsOf} from './dependencies.js';
export {explain} from './errors.js';
export {formatProgress, formatSize, isActive, listPackages, PHASE_LABELS, searchPackages, STATE_LABELS} from './listing.js';
export {PackageManager} from './PackageManager.js';
