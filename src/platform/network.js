import NetInfo from '@react-native-community/netinfo';

// By default the library polls a Google address to test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The `network` service, on NetInfo. An unknown state counts as online. */
export const network = {
  // `fetch` returns a cached state, which iOS does not update while the app is in the background.
  isOffline: async () => (await NetInfo.refresh()).isConnected === false,
};
