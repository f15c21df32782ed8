import notifee, {AndroidImportance} from '@notifee/react-native';

const ID = 'sessions';

// The service lives until this promise settles or it is stopped by name.
notifee.registerForegroundService(() => new Promise(() => {}));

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

export const stopService = () => notifee.stopForegroundService();
