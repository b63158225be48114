import * as Network from "expo-network";

import type { ConnectionType, NetworkMonitor } from "../types";

// `isInternetReachable` is ignored: Android's probe often fails on a 2G link that reaches the server.
function toConnectionType({ isConnected, type }: Network.NetworkState): ConnectionType {
  if (isConnected === false) return "none";
  const isUnmetered =
    type === Network.NetworkStateType.WIFI || type === Network.NetworkStateType.ETHERNET;
  return isUnmetered ? "wifi" : "cellular";
}

export const network: NetworkMonitor = {
  getConnectionType: () => Network.getNetworkStateAsync().then(toConnectionType),

  onChange(listener) {
    const subscription = Network.addNetworkStateListener((state) =>
      listener(toConnectionType(state)),
    );
    return () => subscription.remove();
  },
};
