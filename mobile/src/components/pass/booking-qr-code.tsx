import { formatBookingCode } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Text } from '@/components/common/text';
import { palettes } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

const MODULE_SIZE = 7;
/** A booking code fits a version 1 symbol, which is 21 modules wide. */
const SYMBOL_SIZE = 21 * MODULE_SIZE;
const QUIET_ZONE_SIZE = 4 * MODULE_SIZE;
/** Many scanners cannot read an inverted symbol, so it keeps these colours in dark mode. */
const QR_COLORS = palettes.light;

export function BookingQrCode({ booking: { code, status } }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const formattedCode = formatBookingCode(code);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t('bookings.pass.qrLabel', { code: formattedCode })}
        testID="booking-qr"
        style={styles.quietZone}
      >
        <QRCode
          value={code}
          ecl="Q"
          size={SYMBOL_SIZE}
          color={QR_COLORS.text}
          backgroundColor={QR_COLORS.card}
        />
      </View>
      <Text selectable variant="title" align="center" style={styles.code}>
        {formattedCode}
      </Text>
      <Text variant="caption" color="textSoft" align="center">
        {t(status === 'confirmed' ? 'bookings.pass.showAtPickup' : 'bookings.pass.showAtReturn')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center' },
  quietZone: {
    padding: QUIET_ZONE_SIZE,
    borderWidth: 1,
    borderColor: QR_COLORS.line,
    borderRadius: radius.card,
    backgroundColor: QR_COLORS.card,
  },
  code: { marginTop: spacing.sm, letterSpacing: 3 },
});
