/** @import { TextStyle } from 'react-native' */
/** @import * as Phone from './typeface' */
import { useWindowDimensions } from 'react-native';

const ROOT_PIXELS = 16;

export const FONT_FAMILY = '-apple-system, Inter, system-ui, sans-serif';

/**
 * In rem, so that the browser's text size acts as the phone's does.
 * @type {typeof Phone.typeface}
 */
export const typeface = (fontSize, lineHeight, maxScale) => {
  const size = (/** @type {number} */ pixels) =>
    maxScale ? `min(${pixels / ROOT_PIXELS}rem, ${pixels * maxScale}px)` : `${pixels / ROOT_PIXELS}rem`;
  return /** @type {TextStyle} */ (
    /** @type {unknown} */ ({
      fontSize: size(fontSize),
      lineHeight: size(lineHeight),
      fontFamily: FONT_FAMILY,
    })
  );
};

let measured = { dimensions: {}, scale: 1 };

/** Reading a computed style is slow, so it is read once for each window size. @param {object} dimensions */
function scaleAt(dimensions) {
  if (measured.dimensions !== dimensions) {
    measured = {
      dimensions,
      scale: parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_PIXELS,
    };
  }
  return measured.scale;
}

/** @type {typeof Phone.useFontScale} */
export const useFontScale = () => scaleAt(useWindowDimensions());
