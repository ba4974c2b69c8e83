import noop from 'lodash-es/noop.js';

const STATE_KEY = 'updateState';
const CHECK_INTERVAL_MS = 6 * 60 * 60 * 1000;

const INITIAL_STATE = {
  /** `idle`, `checking`, `downloading`, `applying` or `failed`. */
  status: 'idle',
  /** When failed: an `UpdateError` code, `storage` or `interrupted`. */
  error: null,
  lastCheckAt: null,
  /** The version that the server last reported. */
  latestVersion: 0,
  /** The version last written to the payload file. */
  downloadedVersion: 0,
  /** The number of consecutive attempts during which the process was killed. */
  interruptionCount: 0,
};

/** Loads the state at launch. A stored status of work in progress means that the app was killed. */
export const loadUpdateState = ({ settings, catalog, appInfo }) => {
  const state = settings.get(STATE_KEY);
  // An upgraded app may accept the catalog that the previous one refused.
  if (state?.appVersion !== appInfo.version)
    return { ...INITIAL_STATE, appVersion: appInfo.version };
  const wasInstalling = state.status === 'downloading' || state.status === 'applying';
  if (wasInstalling && state.latestVersion > catalog.getVersion()) {
    const interruptionCount = state.interruptionCount + 1;
    return { ...state, status: 'failed', error: 'interrupted', interruptionCount };
  }
  return state.status === 'failed' ? state : { ...state, status: 'idle' };
};

/** Persists `state`. A failure is ignored, so that a full disk can still be reported on screen. */
export const saveUpdateState = (settings, state) => settings.set(STATE_KEY, state).catch(noop);

/** Tells whether an automatic check should run at `now`. */
export const isCheckDue = (state, catalogVersion, now) => {
  // Only one immediate retry: an update that exhausts memory must not crash every launch.
  const isFirstInterruption = state.error === 'interrupted' && state.interruptionCount === 1;
  const wasRestoredFromBundle = state.status === 'idle' && state.latestVersion > catalogVersion;
  if (!state.lastCheckAt || isFirstInterruption || wasRestoredFromBundle) return true;
  const elapsedMs = now.getTime() - Date.parse(state.lastCheckAt);
  // `elapsedMs` is negative after the clock was set back.
  return elapsedMs < 0 || elapsedMs >= CHECK_INTERVAL_MS;
};
