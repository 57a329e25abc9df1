import { z } from 'zod';

import { GEAR_GROUPS, GEAR_ICON_NAMES, LICENCE_CATEGORIES, VEHICLE_TYPES } from '../enums';
import { normalizeIdentifier } from '../identifiers';
import { MAX_GEAR_STOCK, MAX_PHOTOS_PER_VEHICLE } from '../limits';
import { gearItemSchema, vehicleSchema } from './availability';
import {
  createListSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  nameSchema,
  noteSchema,
  rateSchema,
} from './fields';
import { photoUrlSchema } from './photos';
import type { RouteDefinitions } from './route-definition';

const MIN_PLATE_CHARACTERS = 4;

const plateSchema = nameSchema
  .toUpperCase()
  .refine((plate) => normalizeIdentifier(plate).length >= MIN_PLATE_CHARACTERS, 'invalid_plate');

/** The last date on which each of a vehicle's papers is valid. */
const paperExpiriesSchema = z.object({
  insuranceExpiresOn: dateSchema.nullable(),
  registrationExpiresOn: dateSchema.nullable(),
  pollutionExpiresOn: dateSchema.nullable(),
});

export const staffVehicleSchema = vehicleSchema.extend(paperExpiriesSchema.shape);
export type StaffVehicle = z.infer<typeof staffVehicleSchema>;

export const vehicleInputSchema = paperExpiriesSchema.partial().extend({
  model: nameSchema,
  type: z.enum(VEHICLE_TYPES),
  licenceCategory: z.enum(LICENCE_CATEGORIES),
  plate: plateSchema,
  dayRate: rateSchema.positive(),
  weekRate: rateSchema.positive(),
  deposit: rateSchema,
  photos: z.array(photoUrlSchema).max(MAX_PHOTOS_PER_VEHICLE).optional(),
  active: z.boolean().optional(),
  engineCc: z.int().positive().max(3000).nullish(),
  seatHeightMm: z.int().positive().max(1500).nullish(),
  tankLitres: z.number().positive().max(100).nullish(),
  weightKg: z.int().positive().max(1000).nullish(),
});

export const gearInputSchema = z.object({
  name: nameSchema,
  group: z.enum(GEAR_GROUPS),
  dayRate: rateSchema,
  stock: z.int().min(0).max(MAX_GEAR_STOCK),
  icon: z.enum(GEAR_ICON_NAMES).optional(),
  active: z.boolean().optional(),
});

export const blockSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  from: dateSchema,
  to: dateSchema,
  reason: noteSchema.min(1),
});
export type Block = z.infer<typeof blockSchema>;

export const blockInputSchema = blockSchema.omit({ id: true });

export const catalogueRoutes = {
  'GET /staff/vehicles': {
    summary: 'List every vehicle, retired ones included',
    access: 'staff',
    reply: createListSchema(staffVehicleSchema),
  },
  'POST /staff/vehicles': {
    summary: 'Add a vehicle',
    access: 'staff',
    body: vehicleInputSchema,
    reply: staffVehicleSchema,
  },
  'PATCH /staff/vehicles/:id': {
    summary: 'Edit, retire or restore a vehicle',
    access: 'staff',
    params: idParamsSchema,
    body: vehicleInputSchema.partial(),
    reply: staffVehicleSchema,
  },
  'GET /staff/gear': {
    summary: 'List every gear item, retired ones included',
    access: 'staff',
    reply: createListSchema(gearItemSchema),
  },
  'POST /staff/gear': {
    summary: 'Add a gear item',
    access: 'staff',
    body: gearInputSchema,
    reply: gearItemSchema,
  },
  'PATCH /staff/gear/:id': {
    summary: 'Edit, retire or restore a gear item',
    access: 'staff',
    params: idParamsSchema,
    body: gearInputSchema.partial(),
    reply: gearItemSchema,
  },
  'GET /staff/blocks': {
    summary: "List one vehicle's current and future blocks",
    access: 'staff',
    query: z.object({ vehicleId: idSchema }),
    reply: createListSchema(blockSchema),
  },
  'POST /staff/blocks': {
    summary: 'Block whole days of a vehicle',
    access: 'staff',
    body: blockInputSchema,
    reply: blockSchema,
  },
  'DELETE /staff/blocks/:id': {
    summary: 'Remove a block',
    access: 'staff',
    params: idParamsSchema,
  },
} as const satisfies RouteDefinitions;
