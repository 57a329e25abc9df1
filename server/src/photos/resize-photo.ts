import type { PhotoSize } from '@zoji/core/contract';
import sharp from 'sharp';

import { ApiError } from '../http/api-error';

const MAX_EDGE_PIXELS: Record<PhotoSize, number> = { thumb: 360, card: 960, full: 1600 };
const MAX_INPUT_MEGAPIXELS = 64;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp'];

// Each upload is decoded once per size and never again, so the operation cache only costs memory.
sharp.cache(false);

/** sharp writes no metadata unless asked, which removes the location and the camera details. */
function encodeSize(image: Buffer, size: PhotoSize): Promise<Buffer> {
  const edge = MAX_EDGE_PIXELS[size];
  return sharp(image, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_INPUT_MEGAPIXELS * 1024 * 1024,
  })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 1 })
    .toBuffer();
}

export async function resizePhoto(image: Buffer): Promise<Record<PhotoSize, Buffer>> {
  try {
    const { format } = await sharp(image).metadata();
    if (!PHOTO_FORMATS.includes(format)) throw new Error(`Unsupported image format ${format}.`);
    return {
      thumb: await encodeSize(image, 'thumb'),
      card: await encodeSize(image, 'card'),
      full: await encodeSize(image, 'full'),
    };
  } catch {
    throw new ApiError(
      'invalid_request',
      `The request body is not a complete JPEG, PNG or WebP image of at most ${MAX_INPUT_MEGAPIXELS} megapixels.`,
      { reason: 'unsupported_image' },
    );
  }
}
