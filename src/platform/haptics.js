import { trigger } from 'react-native-haptic-feedback';

/** The `haptics` service, on react-native-haptic-feedback. It follows the system's setting. */
export const haptics = {
  triggerImpact: () => trigger('impactLight'),
};
