import type { Vehicle } from '@zoji/core/contract';
import { memo, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

import { VehiclePhoto } from './vehicle-photo';

interface VehicleGalleryProps {
  vehicle: Vehicle;
  width: number;
}

export const VehicleGallery = memo(function VehicleGallery({
  vehicle,
  width,
}: VehicleGalleryProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const pageCount = Math.max(1, vehicle.photos.length);

  function showNextPhoto(): void {
    const x = ((pageIndex + 1) % pageCount) * width;
    scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        role="group"
        aria-label={t('vehicle.gallery.label', { model: vehicle.model })}
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => {
          const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
          setPageIndex(Math.min(Math.max(nearestIndex, 0), pageCount - 1));
        }}
      >
        {Array.from({ length: pageCount }, (_, index) => (
          <VehiclePhoto key={index} vehicle={vehicle} size="full" index={index} style={{ width }} />
        ))}
      </ScrollView>
      {pageCount > 1 && (
        <Touchable
          aria-label={t('vehicle.gallery.next', { current: pageIndex + 1, total: pageCount })}
          onPress={showNextPhoto}
          style={styles.pager}
        >
          <Row gap="xs" style={[styles.counter, { backgroundColor: colors.card }]}>
            <Text variant="caption" weight="medium">
              {pageIndex + 1} / {pageCount}
            </Text>
            <Icon name="chevron-right" size={18} />
          </Row>
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pager: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.lg,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  counter: {
    minHeight: 32,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
  },
});
