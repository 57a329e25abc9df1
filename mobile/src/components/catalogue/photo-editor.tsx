import type { Vehicle } from '@zoji/core/contract';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/common/badge';
import { Button } from '@/components/common/button';
import { Card } from '@/components/common/card';
import { IconButton } from '@/components/common/icon-button';
import { Row } from '@/components/common/row';
import { Touchable } from '@/components/common/touchable';
import { VehiclePhoto } from '@/components/vehicle/vehicle-photo';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useSinglePress } from '@/hooks/use-single-press';

import { PhotoSources } from './photo-sources';
import type { PhotoUploads } from './use-photo-uploads';

interface PhotoEditorProps {
  vehicle: Pick<Vehicle, 'type' | 'photos'>;
  uploads: PhotoUploads;
  error?: string;
  onChange: (photos: string[]) => void;
}

/** Shows the selected photo as renters will see it, with controls that move or remove it. */
export function PhotoEditor({ vehicle, uploads, error, onChange }: PhotoEditorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { photos } = vehicle;
  const [preferredIndex, setPreferredIndex] = useState(0);
  const selectedIndex = Math.max(0, Math.min(preferredIndex, photos.length - 1));
  const removal = useSinglePress(() =>
    onChange(photos.filter((_, index) => index !== selectedIndex)),
  );

  function moveSelectedPhoto(targetIndex: number): void {
    const reordered = [...photos];
    reordered.splice(targetIndex, 0, ...reordered.splice(selectedIndex, 1));
    setPreferredIndex(targetIndex);
    onChange(reordered);
  }

  const describePosition = (index: number): string =>
    t('catalogue.photos.position', { position: index + 1, count: photos.length });
  const coverLabel = t(photos.length > 0 ? 'catalogue.photos.cover' : 'catalogue.photos.none');

  return (
    <Card padded={false}>
      <View>
        <VehiclePhoto vehicle={vehicle} size="card" index={selectedIndex} />
        <Badge
          label={selectedIndex === 0 ? coverLabel : describePosition(selectedIndex)}
          style={styles.badge}
        />
        {photos.length > 0 && (
          <IconButton
            variant="outline"
            icon="trash-can-outline"
            color="bad"
            label={t('catalogue.photos.remove')}
            disabled={removal.isLocked}
            onPress={removal.handlePress}
            style={styles.removeButton}
          />
        )}
      </View>
      <View style={styles.body}>
        {photos.length + uploads.pendingCount > 0 && (
          <Row wrap gap="xs" role="radiogroup" aria-label={t('catalogue.photos.title')}>
            {photos.map((photo, index) => (
              <Touchable
                key={photo}
                role="radio"
                aria-checked={index === selectedIndex}
                aria-label={describePosition(index)}
                onPress={() => setPreferredIndex(index)}
                style={[styles.tile, index === selectedIndex && { borderColor: colors.text }]}
              >
                <VehiclePhoto
                  vehicle={vehicle}
                  size="thumb"
                  index={index}
                  style={styles.thumbnail}
                />
              </Touchable>
            ))}
            {uploads.pendingCount > 0 && (
              <View style={[styles.tile, { backgroundColor: colors.ground }]}>
                <ActivityIndicator aria-hidden color={colors.textSoft} />
              </View>
            )}
          </Row>
        )}
        {photos.length > 1 && (
          <Row wrap justify="space-between" style={styles.orderButtons}>
            <Button
              size="small"
              variant="ghost"
              icon="arrow-left"
              title={t('catalogue.photos.moveEarlier')}
              disabled={selectedIndex === 0}
              onPress={() => moveSelectedPhoto(selectedIndex - 1)}
            />
            <Button
              size="small"
              variant="ghost"
              icon="arrow-right"
              title={t('catalogue.photos.moveLater')}
              disabled={selectedIndex === photos.length - 1}
              onPress={() => moveSelectedPhoto(selectedIndex + 1)}
            />
          </Row>
        )}
        <PhotoSources photoCount={photos.length} uploads={uploads} error={error} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: spacing.md, left: spacing.md },
  removeButton: { position: 'absolute', top: spacing.md, right: spacing.md },
  orderButtons: { marginVertical: -spacing.sm, marginHorizontal: -spacing.md },
  body: { gap: spacing.md, padding: spacing.lg },
  tile: {
    width: 78,
    height: 52,
    justifyContent: 'center',
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.md,
  },
  thumbnail: { borderRadius: radius.sm },
});
