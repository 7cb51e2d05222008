/** @import { TextStyle } from 'react-native' */
import { useWindowDimensions } from 'react-native';

/**
 * The phone scales text by its own setting, and takes a limit to that as a prop of the text.
 * @type {(fontSize: number, lineHeight: number, maxScale?: number) => TextStyle}
 */
export const typeface = (fontSize, lineHeight) => ({ fontSize, lineHeight });

/** How much larger than usual text is, for layouts that must make room. */
export const useFontScale = () => useWindowDimensions().fontScale;

/** Undefined is the phone's own. */
export const FONT_FAMILY = /** @type {string | undefined} */ (undefined);
