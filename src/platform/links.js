import { Linking } from 'react-native';

/** The `links` service. `openURL` rejects when no installed app handles the URL. */
export const links = {
  openUrl: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
};
