// files.js over blob-util's real JavaScript. Its Java is stood in for, with what ReactNativeBlobUtilFS and ReactNativeBlobUtilReq return.
import {NativeModules, Platform} from 'react-native';

const blobUtil = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({}),
    exists: (path, done) => done(path !== '/missing', path === '/folder'),
    stat: (path, done) => done(null, {path, type: path === '/folder' ? 'directory' : 'file', size: '3000000000', lastModified: '0'}),
    df: (done) => done(null, {internal_free: '5000000000', internal_total: '8000000000', external_free: '-1', external_total: '-1'}),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    cancelRequest: jest.fn(),
};

Platform.OS = 'android';
NativeModules.ReactNativeBlobUtil = blobUtil;

const {files} = require('../../../src/lib/platform/files.js');

const answer = (...values) => blobUtil.fetchBlob.mockImplementation((...call) => setTimeout(call.at(-1), 0, ...values));

const download = () => files.download('https://repo.test/index.json', '/index.json', {});

test('sizes arrive as text and leave as numbers', async () => {
    expect(await files.stat('/file')).toEqual({size: 3e9, isFile: true});
    expect(await files.freeBytes()).toBe(5e9);
});

test('a folder is no file, and a missing path is null', async () => {
    expect(await files.stat('/folder')).toMatchObject({isFile: false});
    expect(await files.stat('/missing')).toBeNull();
});

test.each([200, 404])('a download resolves to its status, %i, and avoids the download manager, which needs a WebView', async (status) => {
    answer(null, 'path', '/index.json', {status});

    expect(await download()).toBe(status);
    expect(blobUtil.fetchBlob.mock.lastCall[0]).toEqual({path: '/index.json'});
});

test('a failed download rejects with its cause', async () => {
    answer('Download interrupted.', {status: 200});

    await expect(download()).rejects.toThrow('Download interrupted.');
});

test('a cancelled download rejects without waiting for Java', async () => {
    blobUtil.fetchBlob.mockImplementation(() => {});

    const transfer = download();

    await files.cancelDownload('/index.json');
    await expect(transfer).rejects.toThrow('canceled');
    expect(blobUtil.cancelRequest).toHaveBeenCalledTimes(1);
});
