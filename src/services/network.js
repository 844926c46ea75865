import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo polls a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOffline = async () => (await NetInfo.fetch()).isConnected === false;

export const onOfflineChange = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false));
