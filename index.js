import { AppRegistry } from 'react-native';
import App from './App.js';
import appManifest from './app.json';
import release from './catalog/sources/release.json';
import { createCatalogSource } from './src/api/catalogSource.js';
import DatePickerPanel from './src/components/DatePickerPanel.js';
import { config } from './src/platform/config.js';
import { createDatePicker } from './src/platform/datePicker.js';
import { getDeviceInfo } from './src/platform/device.js';
import { files } from './src/platform/files.js';
import { haptics } from './src/platform/haptics.js';
import { links } from './src/platform/links.js';
import { network } from './src/platform/network.js';
import { pdf } from './src/platform/pdf.js';
import { share } from './src/platform/share.js';
import { sqlite } from './src/platform/sqlite.js';
import { systemSearch } from './src/platform/systemSearch.js';

const services = {
  sqlite,
  files,
  share,
  pdf,
  links,
  haptics,
  network,
  systemSearch,
  DatePicker: createDatePicker(DatePickerPanel),
  catalogSource: createCatalogSource({ baseUrl: config.apiUrl }),
  clock: { now: () => new Date() },
  appInfo: {
    ...getDeviceInfo(),
    contactEmail: config.contactEmail,
    bundledCatalogVersion: release.version,
  },
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appManifest.name, () => Root);
