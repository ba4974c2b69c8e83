import { createCatalogSource } from '../../src/api/catalogSource.js';
import { UpdateError } from '../../src/domain/catalog/UpdateError.js';
import { createFixtureCatalogSource } from '../fixtureCatalogSource.js';

const STORAGE_KEY = 'updateControls';
const DEFAULT_CONTROLS = { source: 'server', withdrawnName: '', isAirplaneMode: false };

/** Returns the panel's selections. They survive a reload, so that they also apply to a launch. */
export const getUpdateControls = () => ({
  ...DEFAULT_CONTROLS,
  ...JSON.parse(sessionStorage.getItem(STORAGE_KEY)),
});

/** Stores the panel's selections. */
export const setUpdateControls = (controls) =>
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(controls));

const readBundledPayload = async () => (await fetch('/catalog.json')).text();

const getSelectedSource = () => {
  const { source, withdrawnName, isAirplaneMode } = getUpdateControls();
  if (isAirplaneMode) throw new UpdateError('network', 'Airplane mode is on');
  return source === 'server'
    ? createCatalogSource({ baseUrl: window.location.origin })
    : createFixtureCatalogSource({ behaviour: source, withdrawnName, readBundledPayload });
};

/** The `catalogSource` service: the server on the preview's origin, or the selected fixture. */
export const catalogSource = {
  getVersion: async (...args) => getSelectedSource().getVersion(...args),
  getCatalog: async (...args) => getSelectedSource().getCatalog(...args),
};

/** The `network` service. */
export const network = {
  isOffline: async () => getUpdateControls().isAirplaneMode || !navigator.onLine,
};
