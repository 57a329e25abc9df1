import { z } from 'zod';

import { RECEIPT_KINDS } from '../receipts';
import { amountSchema, idParamsSchema, idSchema, instantSchema } from './fields';
import type { RouteDefinitions } from './route-definition';

export const receiptSchema = z.object({
  id: idSchema,
  kind: z.enum(RECEIPT_KINDS),
  number: z.string(),
  amount: amountSchema,
  issuedAt: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export function getReceiptFileName({ number }: Pick<Receipt, 'number'>): string {
  return `Zoji-${number}.pdf`;
}

export const receiptRoutes = {
  'GET /receipts/:id': {
    summary: "Download one of a booking's receipts, as its renter or as staff",
    access: 'user',
    params: idParamsSchema,
    replyContentType: 'application/pdf',
  },
} as const satisfies RouteDefinitions;
