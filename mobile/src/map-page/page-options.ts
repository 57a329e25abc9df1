import type { Coordinates } from './map-bounds';
import type { MapKind } from './map-data';

/** Passed in the URL fragment, which a WebView and an iframe both deliver without a request. */
export interface PageOptions {
  pin: Coordinates;
  isDark: boolean;
  isInteractive: boolean;
  language: string;
  text: {
    pin: string;
    zoomIn: string;
    zoomOut: string;
    recentre: string;
    attribution: Record<MapKind, string>;
  };
}

export function encodePageOptions(options: PageOptions): string {
  return `#${encodeURIComponent(JSON.stringify(options))}`;
}

export function decodePageOptions(fragment: string): PageOptions {
  return JSON.parse(decodeURIComponent(fragment.slice(1))) as PageOptions;
}
