/** @import { Push } from '../../src/services/device/push' */

const TRAY =
  'position:fixed;z-index:9;top:8px;left:8px;right:8px;max-width:430px;max-height:45%;overflow:auto;margin:auto;' +
  'display:grid;gap:6px;font:0.9rem/1.35 -apple-system,Inter,system-ui,sans-serif';
const BUTTON = 'min-width:44px;min-height:44px;border:0;background:none;color:#111;font:inherit;';

/**
 * @param {HTMLElement} parent
 * @param {string} tag
 * @param {string} style
 * @param {Partial<HTMLElement>} [properties]
 */
function add(parent, tag, style, properties) {
  const element = parent.appendChild(Object.assign(document.createElement(tag), properties));
  element.style.cssText = style;
  return element;
}

export const clearTray = () => document.getElementById('tray')?.remove();

/**
 * Draws a push as a phone would while the app is not open.
 * @param {Push} push
 * @param {() => void} onTap
 */
export function showInTray({ id, title, body }, onTap) {
  const tray =
    document.getElementById('tray') ??
    add(document.body, 'section', TRAY, { id: 'tray', ariaLabel: 'Notifications' });
  document.getElementById(id)?.remove();
  const card = add(tray, 'div', 'display:flex;align-items:start;border-radius:18px;background:#f2f2f7', {
    id,
  });
  tray.prepend(card);

  const words = add(card, 'button', `${BUTTON}flex:1;display:grid;padding:12px 0 12px 16px;text-align:left`);
  add(words, 'small', 'color:#444', { textContent: 'Stand-in notification' });
  add(words, 'strong', '', { textContent: title });
  add(words, 'span', '', { textContent: body });
  words.onclick = () => {
    card.remove();
    onTap();
  };
  add(card, 'button', BUTTON, { textContent: '×', ariaLabel: 'Clear', onclick: () => card.remove() });
}
