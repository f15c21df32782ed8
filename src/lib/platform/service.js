import notifee, {AndroidImportance} from '@notifee/react-native';
import {Watch} from './native';

// There is no registerForegroundService: android/patches takes away the task that it would run.

const ID = 'sessions';

const STOP_MS = 500;

// Tapping the notification opens the app by itself, but notifee warns unless something listens.
notifee.onBackgroundEvent(async () => {});

/** The service runs whatever the answer is; without the permission its notification is only hidden. */
export const requestNotifications = () => notifee.requestPermission();

/** Starts the foreground service, or changes its notification. */
export const showService = async (text) => {
    const channelId = await notifee.createChannel({id: ID, name: 'Running sessions', importance: AndroidImportance.LOW});

    await notifee.displayNotification({
        id: ID,
        title: text,
        android: {channelId, asForegroundService: true, ongoing: true, onlyAlertOnce: true, smallIcon: 'ic_terminal', pressAction: {id: 'default'}},
    });
};

/** notifee answers before the service has stopped. A start in that gap would be stopped with it, and the next one would crash the app. */
export const stopService = async () => {
    await notifee.stopForegroundService();
    await Watch.sleep(STOP_MS);
};
