// The device under component and reducer tests. Import it before anything of the app.
import {EventEmitter} from 'node:events';
import {FakePty} from './FakePty.js';

const events = new EventEmitter().setMaxListeners(0);

const emit = (event, payload) => events.emit(event, payload);

const mockNative = {
    Pty: new FakePty(emit),
    Prefix: {makeDirectory: async () => {}},
    Watch: {holdWakeLock: jest.fn(), isVisible: async () => true},
    Glance: {publish: jest.fn()},
    onNative: (event, listener) => {
        events.on(event, listener);

        return () => events.off(event, listener);
    },
};

const storage = new Map();

const mockStorage = {getItem: jest.fn(async (key) => storage.get(key) ?? null), setItem: jest.fn(async (key, text) => storage.set(key, text))};

const mockService = {requestNotifications: jest.fn(async () => {}), showService: jest.fn(async () => {}), stopService: jest.fn(async () => {})};

const mockEnvironment = {
    status: 'ready',
    device: {filesDir: '/files', loader: '/lib/ld.so', systemShell: '/system/bin/sh', timeZone: 'UTC', environment: {PATH: '/system/bin'}},
};

jest.mock('../src/lib/platform/native', () => mockNative);
jest.mock('../src/lib/platform/storage', () => mockStorage);
jest.mock('../src/lib/platform/service', () => mockService);
jest.mock('../src/lib/platform/display.js', () => ({FACE: 192, DENSITY: 2}));
jest.mock('../src/lib/platform/haptics', () => ({keyFeedback: () => {}, bellFeedback: () => {}}));
jest.mock('../src/reducers/packages.js', () => ({
    __esModule: true,
    default: (state = {}) => state,
    prepareEnvironment: () => () => {},
    selectEnvironment: () => mockEnvironment,
    selectIsInstalled: () => false,
    selectIsWorking: () => false,
}));

export const watch = {...mockNative, ...mockStorage, ...mockService, emit, storage, environment: mockEnvironment};

/** Lets every pending promise settle. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A store as a new process would make it, over `stored`: AsyncStorage's text by key. */
export const launch = async (stored = {}) => {
    events.removeAllListeners();
    jest.clearAllMocks();
    Object.assign(mockNative.Pty, {terminals: [], refusal: null});
    mockEnvironment.status = 'ready';
    storage.clear();
    Object.entries(stored).forEach(([key, text]) => storage.set(key, text));
    require('../src/lib/sessions/shells.js').shells.clear();

    const store = require('../src/reducers/store.js').startStore();

    await settle();

    return store;
};
