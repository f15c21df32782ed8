import {trigger} from 'react-native-haptic-feedback';

export const keyFeedback = () => trigger('keyboardTap', {enableVibrateFallback: true});

export const bellFeedback = () => trigger('notificationWarning', {enableVibrateFallback: true});
