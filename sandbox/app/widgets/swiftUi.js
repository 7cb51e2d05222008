// As much of SwiftUI's layout as the widgets use, in CSS.

/** @type {Record<string, string>} */
const SIDES = { leading: 'flex-start', center: 'center', trailing: 'flex-end' };

/** @type {Record<string, number>} */
const WEIGHTS = { light: 300, regular: 400, semibold: 600 };

/** @param {any} style */
const paint = (style) =>
  style.colors ? `linear-gradient(${style.colors})` : style.color.replace('clear', 'none');

/**
 * At most so many lines, and then an ellipsis.
 * @param {number} lines
 */
export const clamp = (lines) =>
  `display:-webkit-box;-webkit-box-orient:vertical;-webkit-line-clamp:${lines};overflow:hidden;overflow-wrap:anywhere`;

/** @type {Record<string, (modifier: any) => string>} */
const STYLES = {
  font: ({ size, weight = 'regular' }) => `font-size:${size}px;font-weight:${WEIGHTS[weight]}`,
  foregroundStyle: ({ style }) => `color:${paint(style)}`,
  background: ({ style }) => `background:${paint(style)}`,
  containerBackground: ({ style }) => `background:${paint(style)};border-radius:${style.colors ? 22 : 0}px`,
  clipShape: () => 'border-radius:99px',
  lineLimit: ({ limit }) => clamp(limit),
  multilineTextAlignment: ({ alignment }) => `text-align:${alignment === 'trailing' ? 'right' : 'left'}`,
  padding: ({ all, vertical = all, horizontal = all }) => `padding:${vertical}px ${horizontal}px`,
  frame: ({ height, maxHeight }) =>
    height
      ? `flex:none;width:${height}px;height:${height}px`
      : maxHeight
        ? 'justify-items:stretch'
        : 'flex:1 1 0',
};

/** @type {Record<string, (props: any) => string>} */
const VIEWS = {
  HStackView: ({ spacing = 0 }) => `display:flex;align-items:center;justify-content:center;gap:${spacing}px`,
  VStackView: ({ spacing, alignment }) =>
    `display:flex;flex-direction:column;justify-content:center;align-items:${SIDES[alignment]};gap:${spacing}px`,
  ZStackView: () => 'display:grid;grid-template:100% / 100%',
  SpacerView: () => 'flex:1',
  AccessoryWidgetBackgroundView: () => 'background:#ffffff30;border-radius:50%',
  TextView: () => 'max-width:100%',
  ImageView: () => 'display:flex',
};

/**
 * @param {{ type: string, props: any }} node
 * @param {Record<string, string>} icons By the names of Apple's symbols.
 * @returns {HTMLElement}
 */
export function drawSwiftUi({ type, props }, icons) {
  /** @type {{ $type: string, [name: string]: any }[]} */
  const modifiers = props.modifiers ?? [];
  const element = document.createElement('div');
  element.style.cssText = [VIEWS[type](props), ...modifiers.map((each) => STYLES[each.$type]?.(each))].join(
    ';',
  );
  element.ariaLabel = modifiers.find(({ label }) => label)?.label ?? null;
  element.dataset.link = modifiers.find(({ url }) => url)?.url;
  if (props.text) element.textContent = props.text;
  if (props.systemName) element.innerHTML = icons[props.systemName];

  for (const node of [props.children ?? []].flat()) {
    const child = element.appendChild(drawSwiftUi(node, icons));
    if (type === 'ZStackView') child.style.gridArea = '1 / 1';
    // A row is as wide as it may be once one of its parts is.
    if (child.style.flexBasis === '0px') element.style.alignSelf = 'stretch';
    if (type === 'VStackView' && node.type !== 'SpacerView') child.style.flexShrink = '0';
  }
  return element;
}
