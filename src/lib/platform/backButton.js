import {BackHandler} from 'react-native';

export const onBackButton = (listener) => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        listener();

        return true;
    });

    return () => subscription.remove();
};
