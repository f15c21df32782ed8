export {dependentsOf} from './dependencies.js';
export {explain} from './errors.js';
export {formatProgress, formatSize, installLabelOf, isActive, listPackages, searchPackages, STATE_LABELS} from './listing.js';
export {PackageManager} from './PackageManager.js';
