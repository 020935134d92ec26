import NetInfo from "@react-native-community/netinfo";

// The reachability probe would contact a third party; a failed sync tells the same.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe(listener) {
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
