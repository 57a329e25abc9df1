import { randomUUID } from 'node:crypto';

import { formatPoint, type Point } from './geometry';

/** SVG fragments in paint order, nested to any depth. */
export type Markup = string | readonly Markup[];

export type GradientStop = readonly [offset: number, color: string, opacity?: number];

export function serializeMarkup(markup: Markup): string {
  return typeof markup === 'string' ? markup : markup.map(serializeMarkup).join('');
}

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

// Opacity is set on the paint, not the element, so the renderer allocates no offscreen surface.
export function fillPath(path: string, color: string, opacity = 1): Markup {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): Markup {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function strokeDashes(path: string, color: string, width: number, pattern: string): Markup {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"
    stroke-dasharray="${pattern}"/>`;
}

export function fillCircle([x, y]: Point, radius: number, color: string, opacity = 1): Markup {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}" fill-opacity="${opacity}"/>`;
}

function buildStops(stops: readonly GradientStop[]): Markup {
  return stops.map(
    ([offset, color, opacity = 1]) =>
      `<stop offset="${offset}" stop-color="${color}" stop-opacity="${opacity}"/>`,
  );
}

/** Fills `path` with a gradient that runs from its minimum y to its maximum y. */
export function fillGradient(path: string, ...stops: GradientStop[]): Markup {
  const id = `gradient-${randomUUID()}`;
  return [
    `<linearGradient id="${id}" x2="0" y2="1">`,
    buildStops(stops),
    '</linearGradient>',
    fillPath(path, `url(#${id})`),
  ];
}

/** Fills `path` with `color` fading out from its centre: a cheap substitute for a blur filter. */
export function fillGlow(path: string, color: string, opacity: number): Markup {
  const id = `glow-${randomUUID()}`;
  const stops = buildStops([
    [0, color, opacity],
    [0.5, color, opacity * 0.45],
    [1, color, 0],
  ]);
  return [`<radialGradient id="${id}">`, stops, '</radialGradient>', fillPath(path, `url(#${id})`)];
}

export function clipToPath(path: string, ...children: Markup[]): Markup {
  const id = `clip-${randomUUID()}`;
  return [
    `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">`,
    children,
    '</g>',
  ];
}

interface Transform {
  origin: Point;
  degrees?: number;
  scale?: number;
}

export function transformGroup(
  { origin, degrees = 0, scale = 1 }: Transform,
  ...children: Markup[]
): Markup {
  const transform = `translate(${formatPoint(origin)}) rotate(${degrees}) scale(${scale})`;
  return [`<g transform="${transform}">`, children, '</g>'];
}

export function translateGroup(origin: Point, ...children: Markup[]): Markup {
  return transformGroup({ origin }, children);
}

export function invertYAxis(...children: Markup[]): Markup {
  return ['<g transform="scale(1 -1)">', children, '</g>'];
}
