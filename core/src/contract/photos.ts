import { z } from 'zod';

import { MAX_PHOTO_BYTES } from '../limits';
import { idParamsSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

export const photoUrlSchema = z
  .string()
  .regex(/^\/photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/);

const photoSizeSchema = z.enum(['thumb', 'card', 'full']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const photoRoutes = {
  'GET /photos/:id': {
    summary: 'Read a photo; the reply never changes',
    access: 'public',
    params: idParamsSchema,
    query: z.object({ size: photoSizeSchema.default('full') }),
    replyContentType: 'image/webp',
  },
  'POST /staff/photos': {
    summary: 'Store the image in the request body, upright, resized and without metadata',
    access: 'staff',
    rawBody: { maxBytes: MAX_PHOTO_BYTES },
    reply: z.object({ url: photoUrlSchema }),
  },
} as const satisfies RouteDefinitions;
