import { Platform } from 'react-native';
import { colors } from '../../components/theme';

export const WEB_VIEW = {
  // On Android, react-native-webview hands over the props only after the page has run, which leaves the map blank.
  useExpoDOMWebView: Platform.OS === 'android',
  scrollEnabled: false,
  style: { backgroundColor: colors.ground },
};

export const NO_FRAMES = { ids: [] };
