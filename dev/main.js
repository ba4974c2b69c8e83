import * as indexedDbStorage from 'idb-keyval';
import { createRoot } from 'react-dom/client';
import initSqlJs from 'sql.js/dist/sql-wasm.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import App from '../App.js';
import release from '../catalog/sources/release.json';
import packageInfo from '../package.json';
import PreviewPanel from './panel/PreviewPanel.js';
import DatePicker from './standIns/DatePicker.js';
import { files } from './standIns/files.js';
import { links } from './standIns/links.js';
import { pdf } from './standIns/pdf.js';
import { share } from './standIns/share.js';
import { createBrowserSqlite } from './standIns/sqlite.js';
import { systemSearch } from './standIns/systemSearch.js';
import { catalogSource, network } from './standIns/updates.js';

const readBundledCatalog = async () => {
  const response = await fetch('/catalog.db');
  return new Uint8Array(await response.arrayBuffer());
};

// A phone has its fonts installed, so the preview loads them before it can be taken offline.
const [sqlJs] = await Promise.all([
  initSqlJs({ locateFile: () => sqlWasmUrl }),
  ...[...document.fonts].map((font) => font.load()),
]);

const services = {
  sqlite: createBrowserSqlite({ sqlJs, storage: indexedDbStorage, readBundledCatalog }),
  files,
  share,
  pdf,
  links,
  DatePicker,
  haptics: { triggerImpact: () => navigator.vibrate?.(10) },
  network,
  catalogSource,
  systemSearch,
  clock: { now: () => new Date() },
  appInfo: {
    version: packageInfo.version,
    locale: navigator.language,
    contactEmail: 'contacto@fitoteca.example',
    bundledCatalogVersion: release.version,
  },
};

createRoot(document.getElementById('root')).render(<App services={services} />);
createRoot(document.getElementById('panel')).render(<PreviewPanel />);
