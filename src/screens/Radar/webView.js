import { colors } from '../../components/theme';

/** The spec's web view, in place of Expo's own. */
export const WEB_VIEW = {
  useExpoDOMWebView: false,
  scrollEnabled: false,
  style: { backgroundColor: colors.ground },
};

export const NO_FRAMES = { ids: [] };
