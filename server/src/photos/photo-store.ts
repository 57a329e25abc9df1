import { DAY_MS } from '@zoji/core';
import type { PhotoSize } from '@zoji/core/contract';
import { type EntityManager, In } from 'typeorm';

import type { ServerContext } from '../context';
import { PhotoEntity } from '../db/entities/photo';
import { createFieldError, createNotFoundError } from '../http/api-error';
import { resizePhoto } from './resize-photo';

const PHOTO_URL_PREFIX = '/photos/';
/** How long an upload may wait for its vehicle form to be saved. */
const UNUSED_PHOTO_LIFETIME_MS = 7 * DAY_MS;

export async function storePhoto(
  { dataSource, clock }: ServerContext,
  image: Buffer,
): Promise<{ url: string }> {
  const sizes = await resizePhoto(image);
  const photo = await dataSource.manager.save(PhotoEntity, {
    ...sizes,
    createdAt: new Date(clock()),
  });
  return { url: PHOTO_URL_PREFIX + photo.id };
}

export async function loadPhoto(
  { dataSource }: ServerContext,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const photo = await dataSource.manager.findOne(PhotoEntity, {
    where: { id },
    select: { id: true, [size]: true },
  });
  if (!photo) throw createNotFoundError('Photo', id);
  return photo[size];
}

export async function assertPhotosExist(
  manager: EntityManager,
  urls: readonly string[],
): Promise<void> {
  const ids = [...new Set(urls)].map((url) => url.slice(PHOTO_URL_PREFIX.length));
  const storedCount = await manager.countBy(PhotoEntity, { id: In(ids) });
  if (storedCount < ids.length) {
    throw createFieldError(
      'photos',
      'invalid',
      'photos contains an address that has no stored photo.',
    );
  }
}

export async function deleteUnusedPhotos({ dataSource, clock }: ServerContext): Promise<void> {
  await dataSource.query(
    `DELETE FROM photo
     WHERE "createdAt" < $1
       AND $2::text || id NOT IN (SELECT jsonb_array_elements_text(photos) FROM vehicle)`,
    [new Date(clock() - UNUSED_PHOTO_LIFETIME_MS), PHOTO_URL_PREFIX],
  );
}
