import { parsePayload } from '../../domain/catalog/payload.js';
import { UpdateError } from '../../domain/catalog/UpdateError.js';
import { assertSupportedSchema } from '../../domain/catalog/validate.js';
import { createTimeSlicer } from '../createTimeSlicer.js';
import { dismissFavouriteChanges, getFavouriteChanges } from './favouriteChanges.js';
import { installCatalog } from './installCatalog.js';
import { deletePayloadFile, readPayloadFile, writePayloadFile } from './payloadFile.js';
import { isCheckDue, loadUpdateState, saveUpdateState } from './updateState.js';

/**
 * Creates the updater, once per launch. `checkNow` and `checkIfDue` resolve to the outcome:
 * `updated`, `upToDate`, `failed`, `offline` or `notDue`. Concurrent calls share one attempt.
 * @param {object} context - The app context.
 * @param {(state: object) => void} [onStateChange] - Receives each new result of `getState`.
 */
export const createCatalogUpdater = (context, onStateChange) => {
  const { catalog, catalogSource, clock, files, network, settings } = context;
  let state = loadUpdateState(context);
  let progressPercent = 0;
  let runningAttempt = null;
  let lastOutcome = null;

  const getState = () => ({
    status: state.status,
    error: state.error,
    lastCheckAt: state.lastCheckAt,
    availableVersion: state.latestVersion > catalog.getVersion() ? state.latestVersion : null,
    progressPercent,
    lastOutcome,
    favouriteChanges: getFavouriteChanges(context),
  });

  const emitState = () => onStateChange?.(getState());

  const setState = (changes) => {
    state = { ...state, ...changes };
    if (changes.status) progressPercent = 0;
    emitState();
    return saveUpdateState(settings, state);
  };

  const setProgress = (fraction) => {
    const percent = Math.floor(fraction * 100);
    if (percent === progressPercent) return;
    progressPercent = percent;
    emitState();
  };

  const fetchLatestVersion = async () => {
    await setState({ status: 'checking', error: null });
    try {
      const { version, schemaVersion } = await catalogSource.getVersion(catalog.getVersion());
      await setState({ latestVersion: version });
      if (version > catalog.getVersion()) assertSupportedSchema(schemaVersion);
      return version;
    } finally {
      await setState({ lastCheckAt: clock.now().toISOString() });
    }
  };

  const downloadCatalog = async (version) => {
    await setState({ status: 'downloading', error: null, downloadedVersion: 0 });
    const payloadText = await catalogSource.getCatalog(version, { onProgress: setProgress });
    const newCatalog = await parsePayload(payloadText, version, createTimeSlicer());
    await writePayloadFile(files, payloadText);
    await setState({ status: 'applying', downloadedVersion: version });
    return newCatalog;
  };

  const readDownloadedCatalog = async (version) => {
    if (state.downloadedVersion !== version) return null;
    await setState({ status: 'applying', error: null });
    return readPayloadFile(files, version);
  };

  const updateCatalog = async (isOffline) => {
    const version = isOffline ? state.downloadedVersion : await fetchLatestVersion();
    if (version <= catalog.getVersion()) return 'upToDate';
    const newCatalog = (await readDownloadedCatalog(version)) ?? (await downloadCatalog(version));
    await installCatalog(context, newCatalog, setProgress);
    return 'updated';
  };

  const hasPendingPayload = () =>
    state.downloadedVersion > catalog.getVersion() &&
    state.downloadedVersion === state.latestVersion;

  const finishAttempt = async (outcome, error = null) => {
    if (!hasPendingPayload()) await deletePayloadFile(files);
    lastOutcome = outcome;
    await setState({ status: error ? 'failed' : 'idle', error, interruptionCount: 0 });
  };

  const runAttempt = async () => {
    try {
      const isOffline = await network.isOffline();
      if (isOffline && !hasPendingPayload()) {
        lastOutcome = 'offline';
        emitState();
      } else {
        await finishAttempt(await updateCatalog(isOffline));
      }
    } catch (error) {
      await finishAttempt('failed', error instanceof UpdateError ? error.code : 'storage');
    }
    return lastOutcome;
  };

  const checkNow = () => {
    runningAttempt ??= runAttempt().finally(() => {
      runningAttempt = null;
    });
    return runningAttempt;
  };

  return {
    getState,
    checkNow,
    checkIfDue: async () =>
      isCheckDue(state, catalog.getVersion(), clock.now()) ? checkNow() : 'notDue',
    dismissFavouriteChanges: () => dismissFavouriteChanges(context).then(emitState),
  };
};
