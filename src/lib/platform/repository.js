import {REPOSITORY} from '../../config.js';
import {checkRepository} from './repositoryRules.js';

export const getRepository = () => checkRepository(REPOSITORY, {release: !__DEV__});
