// What MainActivity does on the watch.
import './timers.js';
import './fontScale.js';
import './layout.js';
import './touch.js';
import './watch.css';
import {AppRegistry} from 'react-native';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb.js';
import {onNative} from '../../src/lib/platform/native.web.js';

const createActivity = () => AppRegistry.runApplication('wristsh', {rootTag: document.getElementById('root')});

const start = async () => {
    await LoadSkiaWeb({locateFile: (file) => file});
    await import('../../index.js');

    let activity = createActivity();

    // Android may destroy the activity and make another, while the process lives on.
    onNative('recreateActivity', () => {
        activity.unmount();
        activity = createActivity();
    });
};

start();
