import bounds from '@assets/map/bounds.json';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import { EmptyState } from '@/components/common/empty-state';
import { Skeleton } from '@/components/common/skeleton';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { getHubPin } from '@/map-page/map-bounds';

import { HubAddress, type Hub } from './hub-address';
import { MapView } from './map-view';

export function InteractiveHubMap({ hub }: { hub: Hub }): ReactNode {
  const { t } = useTranslation();
  const pin = getHubPin(hub, bounds);
  return (
    <>
      {pin && (
        <Card padded={false} style={styles.map}>
          <MapView pin={pin} isInteractive />
        </Card>
      )}
      {/* The map is outside the scroll view, whose gestures would compete with panning. */}
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={pin && styles.belowMap}
        contentContainerStyle={styles.details}
      >
        <Card>
          <HubAddress hub={hub} />
        </Card>
        {!pin && (
          <EmptyState
            icon="map-outline"
            title={t('map.unavailable.title')}
            message={t('map.unavailable.message')}
          />
        )}
      </ScrollView>
    </>
  );
}

export function InteractiveHubMapSkeleton(): ReactNode {
  return (
    <>
      <Skeleton height={400} radius="card" />
      <Skeleton height={80} radius="card" />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  belowMap: { flexGrow: 0, maxHeight: '40%' },
  details: { flexGrow: 1, paddingBottom: spacing.lg },
});
