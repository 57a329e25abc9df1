import { formatPhone } from '@zoji/core';
import { Linking } from 'react-native';

import { showToast } from '@/components/common/toast';

/** A device with no dialler rejects the link, so the number is shown instead. */
export function callPhone(phone: string): void {
  Linking.openURL(`tel:${phone}`).catch(() => showToast(formatPhone(phone), 'info'));
}
