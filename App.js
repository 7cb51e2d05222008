import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Dimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PaperRoot } from './src/components/Paper';
import { Root } from './src/screens/Root';
import { showWidgets } from './src/screens/Widgets/show';
import { launch } from './src/services/app/launch';
import { queryClient } from './src/services/queryClient';
import { startWidgets } from './src/services/widgets/widgets';

/** A browser has none to give, and without any the first render would be thrown away. */
const NO_INSETS = {
  frame: { x: 0, y: 0, ...Dimensions.get('window') },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

// The splash screen stays until the first screen is there, whole and ready for a touch.
preventAutoHideAsync();
// The phone's store is read while React starts. The widgets' views are loaded only when they are first drawn.
startWidgets(launch(), (entries) => showWidgets(entries));

export const App = () => (
  <QueryClientProvider client={queryClient}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? NO_INSETS}>
      <StatusBar style="light" />
      <PaperRoot>
        <Root />
      </PaperRoot>
    </SafeAreaProvider>
  </QueryClientProvider>
);
