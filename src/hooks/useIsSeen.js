import {useIsFocused} from '@react-navigation/native';
import {useSelector} from 'react-redux';

/** Whether this screen is on top, on a face that is lit. */
export const useIsSeen = () => {
    const showing = useSelector((state) => state.presence.showing);

    return useIsFocused() && showing;
};
