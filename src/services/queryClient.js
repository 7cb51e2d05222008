import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export const queryClient = new QueryClient({
  defaultOptions: {
    // A request that fails at once tells the screen more than one that waits for a network.
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

focusManager.setEventListener((onFocus) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') focusManager.setFocused(false);
    onFocus(state === 'active');
  });
  return () => subscription.remove();
});

// By itself the library hears only a browser's events.
onlineManager.setEventListener((onOnline) => {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    // A new network is a new chance, also when no loss of the old one was reported.
    if (isConnected) onOnline(false);
    onOnline(Boolean(isConnected));
  });
  return () => subscription.remove();
});
