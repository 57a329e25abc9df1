import type { ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import type { Coordinates } from '@/map-page/map-bounds';
import { encodePageOptions } from '@/map-page/page-options';

import { MapFrame } from './map-frame';

interface MapViewProps {
  pin: Coordinates;
  isInteractive?: boolean;
}

/** Fills its parent. */
export function MapView({ pin, isInteractive = false }: MapViewProps): ReactNode {
  const { t, language } = useTranslation();
  const { scheme } = useTheme();
  const fragment = encodePageOptions({
    pin,
    isDark: scheme === 'dark',
    isInteractive,
    language,
    text: {
      pin: t('map.title'),
      zoomIn: t('map.zoomIn'),
      zoomOut: t('map.zoomOut'),
      recentre: t('map.recentre'),
      attribution: { orientation: t('map.orientationCredit'), street: t('map.streetCredit') },
    },
  });

  // Changing only a URL's fragment does not reload the page, so the key remounts the frame.
  return (
    <MapFrame
      key={fragment}
      fragment={fragment}
      title={t('map.frameTitle')}
      isInteractive={isInteractive}
    />
  );
}
