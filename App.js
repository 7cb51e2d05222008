import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { Dimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Launch } from './src/screens/Launch';
import { launch } from './src/services/launch';
import { queryClient } from './src/services/queryClient';

/** A browser has none to give, and without any the first render would be thrown away. */
const NO_INSETS = {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

// The phone's store is read while React starts.
launch();

export const App = () => (
  <QueryClientProvider client={queryClient}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
      <StatusBar style="light" />
      <Launch />
    </SafeAreaProvider>
  </QueryClientProvider>
);
