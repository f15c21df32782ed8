import {useEffect, useEffectEvent} from 'react';
import {useIsFocused} from '@react-navigation/native';

/** Listens to `subscribe`, which returns its own undoing, for as long as this screen is on top. */
export const useWhileFocused = (subscribe, listener, enabled = true) => {
    const focused = useIsFocused();
    const onEvent = useEffectEvent(listener);

    useEffect(() => (focused && enabled ? subscribe((event) => onEvent(event)) : undefined), [focused, enabled, subscribe]);
};
