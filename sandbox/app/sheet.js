/**
 * Shows a stand-in for one of the phone's own sheets.
 * @template {string} Choice
 * @param {string} title
 * @param {string} text
 * @param {Choice[]} choices
 * @returns {Promise<Choice | 'Cancel'>} Cancel also when it is dismissed.
 */
export function showSheet(title, text, choices) {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('aria-label', title);
  dialog.style.cssText =
    'margin:auto auto 0;width:100%;max-width:430px;box-sizing:border-box;padding:24px;border:0;' +
    'border-radius:20px 20px 0 0;background:#f2f2f7;color:#111;font:1rem/1.4 -apple-system,Inter,system-ui,sans-serif';

  /** @param {'h2' | 'p' | 'button'} tag @param {string} textContent @param {string} style */
  function add(tag, textContent, style) {
    const element = dialog.appendChild(Object.assign(document.createElement(tag), { textContent }));
    element.style.cssText = style;
    return element;
  }

  add('h2', title, 'margin:0;font-size:1.25rem');
  add('p', text, 'margin:8px 0 16px;color:#444;white-space:pre-line');
  choices.forEach((choice, index) => {
    const colours = index === 0 ? 'background:#0a58ca;color:#fff' : 'background:#fff;color:#0a58ca';
    const style = `width:100%;min-height:48px;margin-top:8px;border:0;border-radius:12px;font:inherit;font-weight:600;${colours}`;
    add('button', choice, style).onclick = () => dialog.close(choice);
  });

  document.body.appendChild(dialog).showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(choices.find((choice) => choice === dialog.returnValue) ?? 'Cancel');
    };
  });
}
