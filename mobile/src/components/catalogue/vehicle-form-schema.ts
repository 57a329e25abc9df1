import { type StaffVehicle, vehicleInputSchema } from '@zoji/core/contract';
import { z } from 'zod';

import {
  createOptionalSchema,
  formatRupeeInput,
  integerTextSchema,
  numberTextSchema,
  rupeeTextSchema,
} from '@/utils/form-values';

const { shape } = vehicleInputSchema;
const optionalTextSchema = createOptionalSchema(z.string());
const optionalIntegerSchema = createOptionalSchema(integerTextSchema);

export const vehicleFormSchema = vehicleInputSchema.omit({ active: true }).extend({
  photos: shape.photos.unwrap(),
  dayRate: rupeeTextSchema.pipe(shape.dayRate),
  weekRate: rupeeTextSchema.pipe(shape.weekRate),
  deposit: rupeeTextSchema.pipe(shape.deposit),
  engineCc: optionalIntegerSchema.pipe(shape.engineCc.unwrap()),
  seatHeightMm: optionalIntegerSchema.pipe(shape.seatHeightMm.unwrap()),
  tankLitres: createOptionalSchema(numberTextSchema).pipe(shape.tankLitres.unwrap()),
  weightKg: optionalIntegerSchema.pipe(shape.weightKg.unwrap()),
  insuranceExpiresOn: optionalTextSchema.pipe(shape.insuranceExpiresOn.unwrap()),
  registrationExpiresOn: optionalTextSchema.pipe(shape.registrationExpiresOn.unwrap()),
  pollutionExpiresOn: optionalTextSchema.pipe(shape.pollutionExpiresOn.unwrap()),
});

export type VehicleFormValues = z.input<typeof vehicleFormSchema>;
export type VehicleFields = z.output<typeof vehicleFormSchema>;

/** Without `vehicle`, the values of an empty form. */
export function toVehicleFormValues(vehicle: Partial<StaffVehicle> = {}): VehicleFormValues {
  return {
    photos: vehicle.photos ?? [],
    model: vehicle.model ?? '',
    plate: vehicle.plate ?? '',
    type: vehicle.type ?? 'adventure',
    licenceCategory: vehicle.licenceCategory ?? 'MCWG',
    dayRate: formatRupeeInput(vehicle.dayRate),
    weekRate: formatRupeeInput(vehicle.weekRate),
    deposit: formatRupeeInput(vehicle.deposit),
    insuranceExpiresOn: vehicle.insuranceExpiresOn ?? '',
    registrationExpiresOn: vehicle.registrationExpiresOn ?? '',
    pollutionExpiresOn: vehicle.pollutionExpiresOn ?? '',
    engineCc: String(vehicle.engineCc ?? ''),
    seatHeightMm: String(vehicle.seatHeightMm ?? ''),
    tankLitres: String(vehicle.tankLitres ?? ''),
    weightKg: String(vehicle.weightKg ?? ''),
  };
}

/** A plate and papers belong to one vehicle, so a duplicate starts without them. */
export function toDuplicateFormValues(original: StaffVehicle): VehicleFormValues {
  const { plate, insuranceExpiresOn, registrationExpiresOn, pollutionExpiresOn, ...shared } =
    original;
  return toVehicleFormValues(shared);
}
