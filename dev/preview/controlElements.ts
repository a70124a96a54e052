// The controls are plain DOM beside the app's root, so that they share nothing with its screens.

const PAGE_CSS = `
  body { background: #d5dae2 }
  #root svg { flex-shrink: 0 }
  #root textarea { field-sizing: content }
  #controls { display: grid; gap: 8px; align-content: start; padding: 16px; font: 14px system-ui; color: #0b1220 }
  #controls h2 { margin: 8px 0 0; font-size: 14px }
  #controls label { display: flex; justify-content: space-between; align-items: center; gap: 12px }
  #controls :is(button, select) { padding: 5px; font: inherit }
  @media (max-width: 759px) {
    #controls { position: fixed; inset: 0; z-index: 1; overflow: auto; background: inherit }
    #controls:not(:hover) { clip-path: inset(46% calc(100% - 5px) 46% 0 round 0 5px 5px 0) }
    #controls:hover { right: 25% }
  }
  @media (min-width: 760px) {
    body { display: flex; justify-content: center; align-items: center; gap: 24px }
    #root { flex: none !important; width: 390px; max-height: 844px; border-radius: 24px; overflow: hidden }
    #controls { box-sizing: border-box; width: 320px; max-height: 100%; overflow: auto }
  }`;

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

export function createButton(label: string, onClick: () => unknown): HTMLElement {
  const button = createElement('button', {}, label);
  button.onclick = async () => {
    button.disabled = true;
    try {
      await onClick();
    } finally {
      button.disabled = false;
    }
  };
  return button;
}

export function createCheckbox(
  label: string,
  checked: boolean,
  onChange: (isChecked: boolean) => void,
): HTMLElement {
  const input = createElement('input', { type: 'checkbox', checked });
  input.onchange = () => onChange(input.checked);
  return createElement('label', {}, label, input);
}

export function createSelect<Value extends string>(
  label: string,
  optionLabels: Partial<Record<Value, string>>,
  value: Value,
  onChange: (value: Value) => void,
): HTMLElement {
  const options = Object.entries(optionLabels).map(
    ([optionValue, text]) => new Option(String(text), optionValue, false, optionValue === value),
  );
  const select = createElement('select', { ariaLabel: label }, ...options);
  select.onchange = () => onChange(select.value as Value);
  return createElement('label', {}, label, select);
}

export function mountPanel(sections: Record<string, HTMLElement[]>): void {
  const children = Object.entries(sections).flatMap(([title, controls]) => [
    createElement('h2', {}, title),
    ...controls,
  ]);
  document.getElementById('root')?.setAttribute('role', 'main');
  document.head.append(createElement('style', {}, PAGE_CSS));
  document.body.append(
    createElement('aside', { id: 'controls', ariaLabel: 'Preview controls' }, ...children),
  );
}
