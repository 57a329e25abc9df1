import { formatPhone } from '@zoji/core';
import type { SupportThread } from '@zoji/core/contract';

export function getThreadTitle({ renter }: SupportThread): string {
  return renter.name ?? formatPhone(renter.phone);
}
