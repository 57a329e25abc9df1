import { formatPhone } from '@zoji/core';
import { editableSettingsSchema, type Settings } from '@zoji/core/contract';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import type { TranslationKey } from '@/locales';
import { parseCoordinates } from '@/utils/coordinates';
import { createOptionalSchema, numberTextSchema } from '@/utils/form-values';

const { shape } = editableSettingsSchema;

/** Applies `schema`, but reports any failure with a message that describes the expected format. */
function overrideMessage(
  schema: z.ZodType<string, string>,
  message: TranslationKey,
): z.ZodType<string, string> {
  return z
    .string()
    .refine((text) => schema.safeParse(text).success, message)
    .pipe(schema);
}

const pinSchema = z
  .string()
  .transform(parseCoordinates)
  .pipe(z.object({ latitude: z.number(), longitude: z.number() }, 'settings.hub.invalidPin'));

/** Three blank fields mean that there is no notice. */
const noticeSchema = z
  .object({ text: z.string().trim(), from: z.string(), to: z.string() })
  .transform((notice) => (Object.values(notice).some(Boolean) ? notice : null))
  .pipe(shape.notice);

export const settingsFormSchema = editableSettingsSchema
  .pick({ hubName: true, hubAddress: true })
  .extend({
    pin: createOptionalSchema(pinSchema),
    supportPhone: overrideMessage(shape.supportPhone, 'settings.support.invalidPhone'),
    supportHours: overrideMessage(shape.supportHours, 'settings.support.invalidHours'),
    notice: noticeSchema,
    gstRatePercent: numberTextSchema.pipe(shape.gstRatePercent),
    gstin: createOptionalSchema(overrideMessage(shape.gstin.unwrap(), 'settings.tax.invalidGstin')),
    serviceCode: createOptionalSchema(
      overrideMessage(shape.serviceCode.unwrap(), 'settings.tax.invalidServiceCode'),
    ),
  })
  .superRefine(({ gstin, serviceCode }, context) => {
    if ((gstin === null) === (serviceCode === null)) return;
    const path = [gstin === null ? 'gstin' : 'serviceCode'];
    context.addIssue({ code: 'custom', path, message: 'settings.tax.incomplete' });
  })
  .transform(({ pin, ...fields }) => ({
    ...fields,
    hubLatitude: pin?.latitude ?? null,
    hubLongitude: pin?.longitude ?? null,
  }));

type SettingsFormValues = z.input<typeof settingsFormSchema>;
export type SettingsFields = z.output<typeof settingsFormSchema>;
export type SettingsForm = UseFormReturn<SettingsFormValues, unknown, SettingsFields>;

export const EMPTY_NOTICE = { text: '', from: '', to: '' };

export function toSettingsFormValues(settings: Settings): SettingsFormValues {
  const { hubLatitude, hubLongitude } = settings;
  return {
    hubName: settings.hubName,
    hubAddress: settings.hubAddress,
    pin: hubLatitude === null || hubLongitude === null ? '' : `${hubLatitude}, ${hubLongitude}`,
    supportPhone: formatPhone(settings.supportPhone),
    supportHours: settings.supportHours,
    notice: settings.notice ?? EMPTY_NOTICE,
    gstRatePercent: String(settings.gstRatePercent),
    gstin: settings.gstin ?? '',
    serviceCode: settings.serviceCode ?? '',
  };
}
