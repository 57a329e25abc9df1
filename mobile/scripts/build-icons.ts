import path from 'node:path';

import { BRAND_COLORS, BRAND_MARK } from '@zoji/core';
import sharp from 'sharp';

interface IconDefinition {
  pixelSize: number;
  /** Width of the mark as a fraction of the image width. */
  markRatio: number;
  peakColor: string;
  sunColor?: string;
  /** When set, the PNG has no alpha channel, as the App Store requires of an app icon. */
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');
const { ink, snow, saffron } = BRAND_COLORS;

const ICONS: Record<string, IconDefinition> = {
  icon: { pixelSize: 1024, markRatio: 0.74, peakColor: snow, backgroundColor: ink },
  // Android guarantees only a centred circle of 66/108 of the width; 0.5 keeps the corners in it.
  'adaptive-icon': { pixelSize: 1024, markRatio: 0.5, peakColor: snow },
  'splash-icon': { pixelSize: 1024, markRatio: 0.8, peakColor: ink },
  'splash-icon-dark': { pixelSize: 1024, markRatio: 0.8, peakColor: snow },
  favicon: { pixelSize: 96, markRatio: 0.86, peakColor: snow, backgroundColor: ink },
  'notification-icon': { pixelSize: 96, markRatio: 0.92, peakColor: '#FFF', sunColor: '#FFF' },
};

function buildIconSvg({ pixelSize, markRatio, peakColor, sunColor }: IconDefinition): string {
  const { gridSize, peaksPath, sun } = BRAND_MARK;
  const viewSize = gridSize / markRatio;
  const origin = (gridSize - viewSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    <circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${sunColor ?? saffron}"/>
    <path d="${peaksPath}" fill="${peakColor}"/>
  </svg>`;
}

async function buildIcons(): Promise<void> {
  for (const [name, icon] of Object.entries(ICONS)) {
    await sharp(Buffer.from(buildIconSvg(icon)))
      .flatten(icon.backgroundColor ? { background: icon.backgroundColor } : false)
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void buildIcons();
