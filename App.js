import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigator } from './src/screens/Navigator';
import { launch } from './src/services/launch';
import { queryClient } from './src/services/queryClient';

export function App() {
  useEffect(() => {
    launch();
  }, []);

  return (
    <QueryClientProvider client={queryClient}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="light" />
        <Navigator />
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
