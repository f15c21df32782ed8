import {configureStore} from '@reduxjs/toolkit';
import {watchPresence} from '../lib/platform/presence.js';
import {killAllShells} from '../lib/sessions/shells.js';
import {createEffects} from './effects.js';
import rootReducer from './index.js';
import {prepareEnvironment} from './packages.js';
import {showingChanged} from './presence.js';
import {loadSessions} from './sessionList.js';
import {loadSettings} from './settings.js';

/** Makes the store and sets the app going. It belongs to the process, so sessions outlive any one activity. */
export const startStore = () => {
    const store = configureStore({reducer: rootReducer, middleware: (defaults) => defaults().prepend(createEffects())});
    const {dispatch, getState} = store;

    watchPresence({
        onShowing: (showing) => dispatch(showingChanged(showing)),
        onLeft: () => getState().settings.keepAlive || killAllShells(),
    });

    // The first screen waits for the sessions, so with the settings ahead of them it opens in the right colours.
    dispatch(loadSettings()).then(() => dispatch(loadSessions()));
    dispatch(prepareEnvironment());

    return store;
};
