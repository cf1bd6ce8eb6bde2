import NetInfo from '@react-native-community/netinfo';

// While the state is unknown, trying the server is the quickest way to find out.
const isConnected = (state) => state.isConnected !== false;

export function createConnectivity() {
  // Left alone, the library polls a Google server to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOnline: async () => isConnected(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isConnected(state))),
  };
}
