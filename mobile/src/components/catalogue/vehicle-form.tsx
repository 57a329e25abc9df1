import { zodResolver } from '@hookform/resolvers/zod';
import { getFieldErrorCode } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { useTranslation } from '@/context/language-context';
import { useFieldMessage } from '@/hooks/use-field-message';

import { EditorScreen, KEEP_EDITS, type EditorOptions } from './editor-screen';
import { PhotoEditor } from './photo-editor';
import { usePhotoUploads } from './use-photo-uploads';
import { DetailFields, PaperFields, RateFields, SpecFields } from './vehicle-fields';
import {
  vehicleFormSchema,
  type VehicleFields,
  type VehicleFormValues,
} from './vehicle-form-schema';

const resolver = zodResolver(vehicleFormSchema, { error: getFieldErrorCode });

interface VehicleFormProps extends EditorOptions<VehicleFields> {
  values: VehicleFormValues;
  /** Content above and below the fields. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function VehicleForm({
  values,
  leading,
  trailing,
  ...options
}: VehicleFormProps): ReactNode {
  const { t } = useTranslation();
  const getFieldMessage = useFieldMessage();
  const form = useForm({ resolver, values, resetOptions: KEEP_EDITS });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });
  const photos = useController({ control, name: 'photos' });
  const uploads = usePhotoUploads(photos.field.value.length, (url) =>
    photos.field.onChange([...form.getValues('photos'), url]),
  );
  const { pendingCount } = uploads;

  return (
    <EditorScreen
      form={form}
      busyReason={
        pendingCount > 0 ? t('catalogue.photos.uploading', { count: pendingCount }) : undefined
      }
      fieldMessages={{ duplicate: 'catalogue.vehicle.duplicatePlate' }}
      {...options}
    >
      {leading}
      <PhotoEditor
        vehicle={{ type, photos: photos.field.value }}
        uploads={uploads}
        error={getFieldMessage(photos.fieldState.error?.message)}
        onChange={photos.field.onChange}
      />
      <DetailFields control={control} />
      <RateFields control={control} />
      <PaperFields control={control} />
      <SpecFields control={control} />
      {trailing}
    </EditorScreen>
  );
}
