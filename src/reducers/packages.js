import {createAsyncThunk, createSelector, createSlice} from '@reduxjs/toolkit';
import {explain, listPackages, PackageManager} from '../lib/packages/index.js';
import {files} from '../lib/platform/files';
import {onNative, Prefix} from '../lib/platform/native';
import {isOnline, onConnectionChange} from '../lib/platform/network';
import {getRepository} from '../lib/platform/repository';
import {killAllShells} from '../lib/sessions/shells.js';
import {showNotice} from './notices.js';

const initialState = {
    environment: {status: 'starting', progress: 0, error: null, device: null},
    // `problem` is why the last refresh failed. `unusable` is why there can be no index at all, as when no repository is set.
    catalog: {packages: [], fetchedAt: null, refreshing: false, problem: null, unusable: null},
    installed: [],
    /** The latest install job of each package. */
    jobs: [],
    working: false,
    /** The package whose detail screen is on top. */
    inDetail: null,
};

/** Made by the first prepareEnvironment, once the device is known. */
let manager = null;

const createManager = (device, dispatch) => {
    const {baseProgressed, catalogChanged, installedChanged, jobChanged, workingChanged} = packagesSlice.actions;

    return new PackageManager(
        {device, Prefix, onNative, files, isOnline, getRepository},
        {
            onUnpacking: (fraction) => dispatch(baseProgressed(fraction)),
            onCatalog: (changes) => dispatch(catalogChanged(changes)),
            onInstalled: (installed) => dispatch(installedChanged(installed)),
            onJob: (job) => dispatch(jobChanged(job)),
            onWorking: (working) => dispatch(workingChanged(working)),
            onNotice: (text) => dispatch(showNotice(text)),
        },
    );
};

/** A thunk that shows its outcome as a notice: the text that `task` resolves to, or the reason that it failed. */
const createAnnouncedThunk = (type, task) =>
    createAsyncThunk(type, async (argument, {dispatch}) => {
        try {
            dispatch(showNotice(await task(argument)));
        } catch (error) {
            dispatch(showNotice(explain(error)));

            throw error;
        }
    });

const withKept = (text, kept) => (kept.length === 0 ? text : `${text}. Kept your ${kept.join(', ')}`);

export const prepareEnvironment = createAsyncThunk('packages/prepareEnvironment', async (_, {dispatch}) => {
    const device = await Prefix.describe();

    dispatch(packagesSlice.actions.deviceDescribed(device));

    manager ??= createManager(device, dispatch);

    await manager.prepare();

    return device;
});

export const resetEnvironment = createAnnouncedThunk('packages/resetEnvironment', async ({eraseHome}) => {
    await killAllShells();
    await manager.reset({eraseHome});

    return 'Environment reset';
});

/** Shows the cached index, then tries for a newer one. The manager reports how that goes. */
export const refreshIndex = createAsyncThunk('packages/refreshIndex', async (_, {dispatch}) => {
    await manager.catalog.load().catch((error) => {
        dispatch(packagesSlice.actions.catalogChanged({unusable: explain(error)}));

        throw error;
    });

    await manager.catalog.refresh();
});

/** Refreshes the index now, and whenever the connection comes or goes. Returns the function that stops it. */
export const watchIndex = () => (dispatch) => {
    dispatch(refreshIndex());

    return onConnectionChange(() => dispatch(refreshIndex()));
};

/** Installs, updates or mends a package. */
export const installPackage = createAsyncThunk('packages/installPackage', async (name, {dispatch, getState}) => {
    const {kept = [], error} = await manager.install([name]).catch((cause) => ({error: explain(cause)}));

    // The package's own screen shows the outcome, and a notice would cover it.
    if (getState().packages.inDetail !== name || kept.length > 0) {
        dispatch(showNotice(error ? `${name}: ${error}` : withKept(`Installed ${name}`, kept)));
    }
});

export const removePackage = createAnnouncedThunk('packages/removePackage', async ({name, force}) =>
    withKept(`Removed ${name}`, await manager.remove([name], {force})),
);

export const clearPackageCache = createAnnouncedThunk('packages/clearPackageCache', async () => {
    await manager.clearCache();

    return 'Package cache cleared';
});

const packagesSlice = createSlice({
    name: 'packages',
    initialState,
    reducers: {
        deviceDescribed: (state, action) => {
            state.environment.device = action.payload;
        },
        baseProgressed: (state, action) => {
            state.environment.status = 'unpacking';
            state.environment.progress = action.payload;
        },
        catalogChanged: (state, action) => {
            Object.assign(state.catalog, {unusable: null}, action.payload);
        },
        installedChanged: (state, action) => {
            state.installed = action.payload;
            // "Done" is no longer true of a package that has been removed.
            state.jobs = state.jobs.filter((job) => job.phase !== 'done' || action.payload.some(({name}) => name === job.packageName));
        },
        jobChanged: (state, action) => {
            state.jobs = [...state.jobs.filter((job) => job.packageName !== action.payload.packageName), action.payload];
        },
        detailOpened: (state, action) => {
            state.inDetail = action.payload;
        },
        workingChanged: (state, action) => {
            state.working = action.payload;
        },
    },
    extraReducers: (builder) => {
        const setStatus = (status) => (state, action) => {
            Object.assign(state.environment, {status, progress: status === 'ready' ? 1 : 0, error: action.error ? explain(action.error) : null});
        };

        builder
            .addCase(prepareEnvironment.pending, setStatus('starting'))
            .addCase(prepareEnvironment.fulfilled, setStatus('ready'))
            .addCase(prepareEnvironment.rejected, setStatus('failed'))
            .addCase(resetEnvironment.pending, setStatus('unpacking'))
            .addCase(resetEnvironment.fulfilled, (state, action) => {
                setStatus('ready')(state, action);

                state.jobs = [];
            })
            .addCase(resetEnvironment.rejected, setStatus('failed'));
    },
});

export const {detailOpened} = packagesSlice.actions;

export const selectEnvironment = (state) => state.packages.environment;

export const selectIsWorking = (state) => state.packages.working;

export const selectCatalog = (state) => state.packages.catalog;

export const selectInstalled = (state) => state.packages.installed;

/** A broken package does not count. */
export const selectIsInstalled = (state, name) => selectInstalled(state).some((record) => record.name === name && record.state === 'installed');

export const selectJob = (state, name) => state.packages.jobs.find((job) => job.packageName === name);

export const selectEntries = createSelector([(state) => selectCatalog(state).packages, selectInstalled], listPackages);

export default packagesSlice.reducer;
