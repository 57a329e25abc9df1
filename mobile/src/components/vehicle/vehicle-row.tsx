import type { Vehicle } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/common/list-row';
import { radius } from '@/constants/spacing';
import type { PressHandler } from '@/hooks/use-single-press';

import { VehiclePhoto } from './vehicle-photo';

interface VehicleRowProps {
  vehicle: Pick<Vehicle, 'model' | 'type' | 'photos'>;
  /** Defaults to the model. */
  title?: string;
  subtitle?: string;
  value?: string;
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function VehicleRow({
  vehicle,
  title = vehicle.model,
  ...rowProps
}: VehicleRowProps): ReactNode {
  return (
    <ListRow
      title={title}
      leading={<VehiclePhoto vehicle={vehicle} size="thumb" style={styles.thumbnail} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 80, borderRadius: radius.md },
});
