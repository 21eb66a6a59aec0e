import NetInfo from '@react-native-community/netinfo';

export function createNetworkState() {
  // The app probes its own server, so NetInfo's request to a third party is not needed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    /** Calls `onChange(isConnected)` and returns a function that unsubscribes. */
    subscribe: (onChange) =>
      NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
  };
}
