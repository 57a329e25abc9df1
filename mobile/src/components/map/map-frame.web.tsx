import mapPage from '@assets/map/hub-map.html';
import { Asset } from 'expo-asset';
import type { CSSProperties, ReactNode } from 'react';

import type { MapFrameProps } from './map-frame-props';

const FRAME_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

export function MapFrame({ fragment, title, isInteractive }: MapFrameProps): ReactNode {
  const { uri } = Asset.fromModule(mapPage);
  return <iframe src={uri + fragment} title={title} inert={!isInteractive} style={FRAME_STYLE} />;
}
