/** `text` is assigned as textContent, so it is never parsed as HTML. */
export function createElement(tagName: string, className: string, text = ''): HTMLElement {
  return Object.assign(document.createElement(tagName), { className, textContent: text });
}

export function createSvgElement(tagName: string, attributes: Record<string, string>): SVGElement {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  return element;
}

export function createIcon(viewBox: string, pathData: string): SVGElement {
  const icon = createSvgElement('svg', { viewBox, 'aria-hidden': 'true' });
  icon.append(createSvgElement('path', { d: pathData }));
  return icon;
}
