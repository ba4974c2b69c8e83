import Config from 'react-native-config';

/** The settings that the native build read from the environment file. */
export const config = {
  apiUrl: Config.API_URL,
  contactEmail: Config.CONTACT_EMAIL,
};
