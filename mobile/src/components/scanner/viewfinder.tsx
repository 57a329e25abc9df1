import { CameraView } from 'expo-camera';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { IconButton } from '@/components/common/icon-button';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';

export const VIEWFINDER_HEIGHT = 340;

const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

interface ViewfinderProps {
  /** Called for every frame that contains a QR code. */
  onScan: (text: string) => void;
  onError: () => void;
}

export function Viewfinder({ onScan, onError }: ViewfinderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <Card padded={false} style={styles.viewfinder}>
      <CameraView
        testID="camera"
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden style={styles.target}>
        {CORNER_ROTATIONS.map((rotate) => (
          <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
            <View style={[styles.corner, { borderColor: colors.accent }]} />
          </View>
        ))}
      </View>
      <IconButton
        icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
        variant="outline"
        label={t(isTorchOn ? 'counter.scan.torchOff' : 'counter.scan.torchOn')}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: VIEWFINDER_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  target: { width: 220, height: 220 },
  corner: {
    width: 52,
    height: 52,
    borderTopWidth: 5,
    borderLeftWidth: 5,
    borderTopLeftRadius: radius.card,
  },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
