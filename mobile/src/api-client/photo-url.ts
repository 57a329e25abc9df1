import type { PhotoSize } from '@zoji/core/contract';

import { API_URL } from '@/config/env';

/** Makes a `/photos/:id` path absolute. Lists pass `thumb` or `card` to download less. */
export function getPhotoUrl(photoPath: string, size: PhotoSize = 'full'): string {
  return `${API_URL}${photoPath}?size=${size}`;
}
