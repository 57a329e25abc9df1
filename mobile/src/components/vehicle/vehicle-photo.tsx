import type { PhotoSize, Vehicle } from '@zoji/core/contract';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getPhotoUrl } from '@/api-client/photo-url';
import { VehiclePlaceholder } from '@/components/art/vehicle-placeholder';
import { useTheme } from '@/context/theme-context';

export const PHOTO_ASPECT_RATIO = 16 / 10;

interface VehiclePhotoProps {
  vehicle: Pick<Vehicle, 'type' | 'photos'>;
  size: PhotoSize;
  index?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative. The placeholder lies underneath, so it shows while loading and after a failure. */
export function VehiclePhoto({ vehicle, size, index = 0, style }: VehiclePhotoProps): ReactNode {
  const { scheme } = useTheme();
  const photoPath = vehicle.photos[index];
  // Browse has already downloaded the first photo at card size.
  const hasCachedPreview = size === 'full' && index === 0;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <VehiclePlaceholder type={vehicle.type} isDark={scheme === 'dark'} />
      {photoPath ? (
        <Image
          accessibilityLabel=""
          source={getPhotoUrl(photoPath, size)}
          placeholder={hasCachedPreview ? { uri: getPhotoUrl(photoPath, 'card') } : undefined}
          placeholderContentFit="cover"
          recyclingKey={photoPath}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: PHOTO_ASPECT_RATIO, overflow: 'hidden' },
});
