import {useSelector, useStore} from 'react-redux';

/** Like useSelector, but it keeps its last value while the app is hidden, so that nothing is rendered for a dark screen. */
export const useShownSelector = (selector) => {
    const store = useStore();

    return useSelector(selector, (before, after) => before === after || !store.getState().presence.showing);
};
