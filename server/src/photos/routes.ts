import type { RouteHandlers } from '../http/route-handlers';
import { loadPhoto, storePhoto } from './photo-store';

export const photoHandlers = {
  'GET /photos/:id': async (context, { params, query, response }) => {
    const image = await loadPhoto(context, params.id, query.size);
    response
      .set('Cache-Control', 'public, max-age=31536000, immutable')
      .set('Cross-Origin-Resource-Policy', 'cross-origin')
      .send(image);
  },
  'POST /staff/photos': (context, { body }) => storePhoto(context, body),
} satisfies Partial<RouteHandlers>;
