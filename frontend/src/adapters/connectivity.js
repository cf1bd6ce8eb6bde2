import NetInfo from '@react-native-community/netinfo';

// While the state is unknown, trying the server is the quickest way to find out.
const isConnected = (state) => state.isConnected !== false;

export function createConnectivity() {
  // Left alone, the library polls a Google server to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),

    subscribe(listener) {
      let online;
      // The library also reports at once, and for every change of signal strength.
      return NetInfo.addEventListener((state) => {
        const before = online;
        online = isConnected(state);
        if (before !== undefined && before !== online) listener(online);
      });
    },
  };
}
