import { focusManager, QueryClient } from '@tanstack/react-query';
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
