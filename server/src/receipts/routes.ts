import { getReceiptFileName } from '@zoji/core/contract';

import type { RouteHandlers } from '../http/route-handlers';
import { loadReceipt } from './load-receipt';
import { renderReceipt } from './pdf/render-receipt';

export const receiptHandlers = {
  'GET /receipts/:id': async (context, { user, params, response }) => {
    const receipt = await loadReceipt(context, user, params.id);
    const pdf = await renderReceipt(receipt);
    response.attachment(getReceiptFileName(receipt)).send(pdf);
  },
} satisfies Partial<RouteHandlers>;
