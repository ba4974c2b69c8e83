import { DeviceEventEmitter, Networking } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { MAX_PAYLOAD_BYTES, serializePayload } from '../../src/domain/catalog/payload.js';
import { buildSmallCatalog } from '../support/smallCatalog.js';

const REQUEST_ID = 1;
const PAYLOAD_TEXT = serializePayload(buildSmallCatalog(2));
const abortRequest = jest.spyOn(Networking, 'abortRequest');

let source;
let lastRequest;

const emitNativeEvent = (name, ...args) => DeviceEventEmitter.emit(name, [REQUEST_ID, ...args]);

/** Android reports -1 for both the progress and the total of a gzip response. */
const emitChunk = (text) => emitNativeEvent('didReceiveNetworkIncrementalData', text, -1, -1);

/** Answers the pending request with one of `chunks` every `intervalMs`. Resolves to its result or error. */
const respondWithChunks = async (request, chunks, intervalMs) => {
  const result = request.catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  emitNativeEvent('didReceiveNetworkResponse', 200, {});
  for (const chunk of chunks) {
    await jest.advanceTimersByTimeAsync(intervalMs);
    emitChunk(chunk);
  }
  emitNativeEvent('didCompleteNetworkResponse');
  return result;
};

beforeAll(() => {
  // axios selects its adapter when it loads, so the global comes first.
  global.XMLHttpRequest = XMLHttpRequest;
  const { createCatalogSource } = require('../../src/api/catalogSource.js');
  source = createCatalogSource({ baseUrl: 'https://127.0.0.1' });
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Networking, 'sendRequest').mockImplementation((...args) => {
    const [, , url, headers, , responseType, incrementalUpdates, , onCreated, withCredentials] =
      args;
    lastRequest = { url, headers, responseType, incrementalUpdates, withCredentials };
    onCreated(REQUEST_ID);
  });
});

afterEach(() => jest.useRealTimers());

describe("on React Native's XMLHttpRequest", () => {
  test('a request has cookies disabled and only constant headers', async () => {
    await respondWithChunks(source.getVersion(1), [PAYLOAD_TEXT], 0);
    const { url, headers, withCredentials } = lastRequest;
    expect({ url, headers, withCredentials }).toEqual({
      url: 'https://127.0.0.1/catalog/version?current=1',
      headers: { accept: 'application/json', 'cache-control': 'no-cache' },
      withCredentials: false,
    });
  });

  test('a download asks the native side for incremental text', async () => {
    await respondWithChunks(source.getCatalog(2), [PAYLOAD_TEXT], 0);
    expect(lastRequest).toMatchObject({
      responseType: 'text',
      incrementalUpdates: true,
    });
  });

  test('a slow download succeeds while data keeps arriving', async () => {
    expect(await respondWithChunks(source.getCatalog(2), [...'slow'], 14_999)).toBe('slow');
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['a download after 15 s without data', 'getCatalog', 1, 15_000],
    ['a download after ten minutes in all', 'getCatalog', 60, 10_000],
    ['the version request after 15 s in all', 'getVersion', 3, 5_000],
  ])('times out %s', async (_description, methodName, chunkCount, intervalMs) => {
    const result = await respondWithChunks(
      source[methodName](2),
      Array(chunkCount).fill(' '),
      intervalMs,
    );
    expect(result).toMatchObject({ code: 'timeout' });
    expect(abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });

  test('progress is reported although the native byte counts are -1', async () => {
    const onProgress = jest.fn();
    const halfLength = JSON.parse(PAYLOAD_TEXT).tablesLength / 2;
    const chunks = [PAYLOAD_TEXT.slice(0, halfLength), PAYLOAD_TEXT.slice(halfLength)];
    await respondWithChunks(source.getCatalog(2, { onProgress }), chunks, 1000);
    expect(onProgress).toHaveBeenNthCalledWith(1, expect.closeTo(0.5));
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('a download over the size limit is aborted before it ends', async () => {
    const chunks = [' '.repeat(MAX_PAYLOAD_BYTES + 1)];
    expect(await respondWithChunks(source.getCatalog(2), chunks, 0)).toMatchObject({
      code: 'tooLarge',
    });
    expect(abortRequest).toHaveBeenCalledWith(REQUEST_ID);
  });
});
