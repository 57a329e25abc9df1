import bounds from '@assets/map/bounds.json';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { getHubPin } from '@/map-page/map-bounds';

import { HubAddress, type Hub } from './hub-address';
import { MapView } from './map-view';

interface HubMapProps {
  hub: Hub;
  /** For unsaved details: the card does not open the full map, which shows the saved ones. */
  isPreview?: boolean;
}

/** The hub's address, below a preview that opens the full map when the tiles cover the hub. */
export function HubMap({ hub, isPreview = false }: HubMapProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const pin = getHubPin(hub, bounds);

  if (!pin) {
    return (
      <Card>
        <HubAddress hub={hub} />
      </Card>
    );
  }
  return (
    <Card
      padded={false}
      aria-label={
        isPreview ? undefined : t('map.open', { name: hub.hubName, address: hub.hubAddress })
      }
      onPress={isPreview ? undefined : () => router.push('/hub-map')}
    >
      <View aria-hidden style={styles.preview}>
        <MapView pin={pin} />
      </View>
      <View style={styles.address}>
        <HubAddress
          hub={hub}
          trailing={!isPreview && <Icon name="arrow-expand" size={20} color="textSoft" />}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Touches pass through to the card and the screen's scroll view.
  preview: { height: 200, pointerEvents: 'none' },
  address: { padding: spacing.lg },
});
