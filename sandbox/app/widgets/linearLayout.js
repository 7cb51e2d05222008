// As much of Android's LinearLayout as the widgets use, in CSS.
import { clamp } from './swiftUi';

/** By the three bits that Android's gravity has for each axis. */
const SIDES = /** @type {Record<number, string>} */ ({ 1: 'center', 5: 'flex-end' });

/** @param {number | string} size */
const length = (size) => (size === 'match_parent' ? '100%' : `${size}px`);

/**
 * Android puts a colour's opacity first.
 * @param {string} color
 */
const css = (color) => color.replace(/^#(..)(......)$/, '#$2$1');

/**
 * @param {{ type: string, props: any, children?: any[] }} node
 * @returns {HTMLElement}
 */
export function drawAndroid({ type, props, children = [] }) {
  const { orientation, gravity, padding, backgroundGradient: gradient } = props;
  const isRow = orientation === 'HORIZONTAL';
  const element = document.createElement('div');
  element.style.cssText = [
    `flex:${props.weight ?? 0} 0 auto;max-width:100%`,
    props.width !== undefined && `width:${length(props.width)}`,
    props.height !== undefined && `height:${length(props.height)}`,
    padding && `padding:${padding.top}px ${padding.right}px ${padding.bottom}px ${padding.left}px`,
    props.borderRadius && `border-radius:${props.borderRadius.topLeft}px`,
    props.backgroundColor && `background:${css(props.backgroundColor)}`,
    gradient && `background:linear-gradient(${css(gradient.from)},${css(gradient.to)})`,
    orientation &&
      `display:flex;flex-direction:${isRow ? 'row' : 'column'};gap:${props.separator?.size ?? 0}px`,
    orientation && `align-items:${SIDES[(isRow ? gravity >> 4 : gravity) & 7] ?? 'flex-start'}`,
    type === 'TextWidget' &&
      `font-size:${props.fontSize}px;font-weight:${props.fontWeight};color:${css(props.color)};text-align:${props.textAlign};${clamp(props.maxLines)}`,
  ]
    .filter(Boolean)
    .join(';');
  element.ariaLabel = props.accessibilityLabel ?? null;
  element.dataset.link = props.clickActionData?.uri;
  if (props.text) element.textContent = props.text;
  if (props.svgString) element.innerHTML = props.svgString;
  element.append(...children.map(drawAndroid));
  return element;
}
