import {useSelector} from 'react-redux';
import {useIsSeen} from './useIsSeen.js';

/** Like useSelector, but it keeps its last value while the screen is covered or dark, so that nothing is rendered unseen. */
export const useShownSelector = (selector) => {
    const seen = useIsSeen();

    return useSelector(selector, (before, after) => before === after || !seen);
};
