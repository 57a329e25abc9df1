import type { RouteHandlers } from '../http/route-handlers';
import { createBlock, deleteBlock, listBlocks } from './blocks';
import { createGearItem, listStaffGear, updateGearItem } from './gear';
import { createVehicle, listStaffVehicles, updateVehicle } from './vehicles';

export const catalogueHandlers = {
  'GET /staff/vehicles': (context) => listStaffVehicles(context),
  'POST /staff/vehicles': (context, { body }) => createVehicle(context, body),
  'PATCH /staff/vehicles/:id': (context, { params, body }) =>
    updateVehicle(context, params.id, body),
  'GET /staff/gear': (context) => listStaffGear(context),
  'POST /staff/gear': (context, { body }) => createGearItem(context, body),
  'PATCH /staff/gear/:id': (context, { params, body }) => updateGearItem(context, params.id, body),
  'GET /staff/blocks': (context, { query }) => listBlocks(context, query.vehicleId),
  'POST /staff/blocks': (context, { body }) => createBlock(context, body),
  'DELETE /staff/blocks/:id': (context, { params }) => deleteBlock(context, params.id),
} satisfies Partial<RouteHandlers>;
