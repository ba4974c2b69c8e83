import fs from 'node:fs';
import path from 'node:path';
import { NativeModules } from 'react-native';
import { removeDirectory } from '../../support/paths.js';
import { directories, resetSandbox, sandboxRoot } from './device.js';
import { fileSystemModule } from './fileSystemModule.js';
import { listOpenDatabases, sqliteModule, waitForIdleDatabases } from './sqliteModule.js';

const eventEmitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

const createDialogModule = () => ({ open: jest.fn(), dismiss: jest.fn(async () => true) });

// TurboModuleRegistry falls back to NativeModules, so each library's own JavaScript runs unchanged.
Object.assign(NativeModules, {
  SQLite: sqliteModule,
  ReactNativeFs: fileSystemModule,
  RNCConfigModule: {
    getConfig: () => ({
      config: { API_URL: 'https://catalog.invalid', CONTACT_EMAIL: 'contacto@fitoteca.example' },
    }),
  },
  RNDeviceInfo: { ...eventEmitterMethods, appVersion: '9.8.7' },
  RNCNetInfo: {
    ...eventEmitterMethods,
    configure: jest.fn(),
    getCurrentState: jest.fn(async () => ({ type: 'none', isConnected: false })),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async (url) => url.startsWith('data:'),
    open: jest.fn(async () => ({ success: true, message: '' })),
  },
  HtmlToPdf: {
    convert: jest.fn(async ({ html }) => {
      const filePath = path.join(directories.temporary, 'PDF_4711.pdf');
      fs.writeFileSync(filePath, html);
      return { filePath };
    }),
  },
  ReactNativeBlobUtil: {
    ...eventEmitterMethods,
    getConstants: () => ({ CacheDir: directories.cache }),
    fetchBlob: jest.fn(),
    fetchBlobForm: jest.fn(),
    unlink: (_filePath, callback) => callback(),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNCDatePicker: createDialogModule(),
  RNCTimePicker: createDialogModule(),
  RNCMaterialDatePicker: createDialogModule(),
  RNCMaterialTimePicker: createDialogModule(),
  RNCSafeAreaContext: {
    getConstants: () => ({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, width: 360, height: 740 },
        insets: { top: 24, right: 0, bottom: 16, left: 0 },
      },
    }),
  },
  SystemSearch: {
    isIndexAvailable: async () => true,
    indexItems: jest.fn(async () => null),
    clearIndex: jest.fn(async () => null),
    setShortcuts: jest.fn(async () => null),
  },
});

beforeEach(() => {
  jest.clearAllMocks();
  resetSandbox();
});

// The library also tracks open databases in JavaScript, so they are closed through the adapter,
// which can be loaded only after the modules above are installed.
afterEach(async () => {
  const { sqlite } = require('../../../src/platform/sqlite.js');
  await waitForIdleDatabases();
  for (const name of listOpenDatabases()) {
    await (await sqlite.openDatabase(name)).close();
  }
});

afterAll(() => removeDirectory(sandboxRoot));
