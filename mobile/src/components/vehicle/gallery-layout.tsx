import type { Vehicle } from '@zoji/core/contract';
import { useState, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { BackButton } from '@/components/common/back-button';
import { Row } from '@/components/common/row';
import { Screen } from '@/components/common/screen';
import { Text } from '@/components/common/text';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { VehicleGallery } from './vehicle-gallery';
import { PHOTO_ASPECT_RATIO } from './vehicle-photo';

const TITLE_BAR_HEIGHT = sizes.touchTarget + 2 * spacing.md;
const CONTENT_OVERLAP = spacing.xl;

/** `collapseOffset` is the scroll offset at which the content reaches the title bar. */
export function useGalleryMetrics(): { width: number; collapseOffset: number } {
  const width = Math.min(useWindowDimensions().width, sizes.contentWidth);
  return { width, collapseOffset: width / PHOTO_ASPECT_RATIO - CONTENT_OVERLAP - TITLE_BAR_HEIGHT };
}

interface GalleryLayoutProps {
  vehicle: Vehicle;
  footer: ReactNode;
  onRefresh: () => Promise<unknown>;
  scrollRef: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen that starts with the gallery, and shows a title bar once that has scrolled away. */
export function GalleryLayout({
  vehicle,
  footer,
  onRefresh,
  scrollRef,
  children,
}: GalleryLayoutProps): ReactNode {
  const { colors } = useTheme();
  const refreshControl = useRefreshControl(onRefresh);
  const { width, collapseOffset } = useGalleryMetrics();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const background = { backgroundColor: colors.ground };

  return (
    <Screen scroll={false} padded={false} footer={footer}>
      <Row gap="md" style={[styles.titleBar, isCollapsed ? background : styles.transparentBar]}>
        <BackButton filled />
        {isCollapsed && (
          <Text aria-hidden variant="heading" numberOfLines={1} style={styles.title}>
            {vehicle.model}
          </Text>
        )}
      </Row>
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsCollapsed(nativeEvent.contentOffset.y > collapseOffset)}
      >
        <VehicleGallery vehicle={vehicle} width={width} />
        <View style={[styles.content, background]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    height: TITLE_BAR_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  transparentBar: { pointerEvents: 'box-none' },
  title: { flex: 1 },
  content: {
    gap: spacing.md,
    marginTop: -CONTENT_OVERLAP,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
