import { z } from 'zod';

import { CHANGE_CAUSES } from '../enums';
import { amountSchema, idSchema, instantSchema } from './fields';
import { gearLineSchema, quoteSchema } from './quotes';

/** A booking's trip and charges at one moment. It holds nothing that identifies the renter. */
const bookingSnapshotSchema = quoteSchema
  .pick({ vehicleId: true, pickupAt: true, returnAt: true, total: true, deposit: true })
  .extend({
    vehicleModel: z.string(),
    /** Always masked. */
    vehiclePlate: z.string(),
    gear: z.array(gearLineSchema.pick({ gearItemId: true, name: true, qty: true })),
  });
export type BookingSnapshot = z.infer<typeof bookingSnapshotSchema>;

export const bookingChangeSchema = z.object({
  id: idSchema,
  at: instantSchema,
  /** The name of the staff member who made the change, or null if the renter made it. */
  changedBy: z.string().nullable(),
  cause: z.enum(CHANGE_CAUSES),
  /** True if staff recorded the renter's agreement to a higher total or deposit. */
  renterAgreed: z.boolean(),
  before: bookingSnapshotSchema,
  after: bookingSnapshotSchema,
  refund: amountSchema,
});
export type BookingChange = z.infer<typeof bookingChangeSchema>;
