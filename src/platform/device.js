import { getVersion } from 'react-native-device-info';

/** Returns the app's version name and the device's locale. */
export const getDeviceInfo = () => ({
  version: getVersion(),
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,
});
