import { useNavigation, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

import { ApiError } from '@/api-client/api-error';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { showToast } from '@/components/common/toast';
import { useTranslation } from '@/context/language-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFieldMessage } from '@/hooks/use-field-message';
import { useGoBack } from '@/hooks/use-go-back';
import { useOfflineReason } from '@/hooks/use-offline-reason';
import type { TranslationKey } from '@/locales';

import { ConflictSheet, getConflictingBookings } from './conflict-sheet';

/** Untouched fields follow a refetched record, so they never count as this user's changes. */
export const KEEP_EDITS = { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true };

export interface EditorOptions<Output> {
  title: string;
  subtitle?: string;
  submitTitle: string;
  /** Resolves to the confirmation to show. */
  onSave: (values: Output) => Promise<string>;
}

interface EditorScreenProps<Values extends FieldValues, Output> extends EditorOptions<Output> {
  form: UseFormReturn<Values, unknown, Output>;
  fallbackHref?: Href;
  /** Names unfinished work, such as an upload, that saving must wait for. */
  busyReason?: string;
  /** Replaces the general message of a field error code from the server. */
  fieldMessages?: Record<string, TranslationKey>;
  children: ReactNode;
}

/** Flattens react-hook-form's errors, which are nested like the form's values. */
function listErrorMessages(errors: object): string[] {
  if ('message' in errors && typeof errors.message === 'string') return [errors.message];
  return Object.values(errors).filter(Boolean).flatMap(listErrorMessages);
}

/** A form that saves and goes back. It keeps its text after a refusal and asks before leaving. */
export function EditorScreen<Values extends FieldValues, Output>({
  form,
  title,
  subtitle,
  submitTitle,
  onSave,
  fallbackHref = '/catalogue',
  busyReason,
  fieldMessages = {},
  children,
}: EditorScreenProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const getFieldMessage = useFieldMessage();
  const navigation = useNavigation();
  const goBack = useGoBack(fallbackHref);
  const offlineReason = useOfflineReason();
  const { dirtyFields, errors } = useFormState({ control: form.control });
  const hasEdits = Object.keys(dirtyFields).length > 0;
  const { discardSheet, allowLeave } = useDiscardGuard(hasEdits || Boolean(busyReason));
  const [saveError, setSaveError] = useState<unknown>();

  /** Returns false if `error` concerns no field of this form. */
  function showFieldErrors(error: unknown): boolean {
    const fields = Object.entries((error instanceof ApiError && error.fields) || {});
    const ownFields = (fields as [FieldPath<Values>, string][]).filter(
      ([name]) => form.getValues(name) !== undefined,
    );
    ownFields.forEach(([name, code], index) => {
      form.setError(name, { message: fieldMessages[code] ?? code }, { shouldFocus: index === 0 });
    });
    return ownFields.length > 0;
  }

  const submitForm = form.handleSubmit(async (values) => {
    setSaveError(undefined);
    try {
      showToast(await onSave(values));
      allowLeave();
      // The user may have left during a slow request.
      if (navigation.isFocused()) goBack();
    } catch (error) {
      if (!showFieldErrors(error)) setSaveError(error);
    }
  });

  const disabledReason = offlineReason ?? busyReason;
  // The footer can cover the line below the focused field, so it repeats a single error in full.
  const [firstError, secondError] = listErrorMessages(errors);
  const errorNote = secondError ? t('catalogue.form.hasErrors') : getFieldMessage(firstError);
  const hasFailed = Boolean(saveError) && !getConflictingBookings(saveError);

  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} fallbackHref={fallbackHref} />}
      footer={
        <>
          {hasFailed && <Banner tone="bad" message={getErrorMessage(saveError)} />}
          <Footer note={disabledReason ?? errorNote}>
            <Button title={submitTitle} disabled={Boolean(disabledReason)} onPress={submitForm} />
          </Footer>
        </>
      }
    >
      {children}
      {/* Among the edited fields, only a gear item's stock can conflict with bookings. */}
      <ConflictSheet error={saveError} resource="gear" onClose={() => setSaveError(undefined)} />
      {discardSheet}
    </Screen>
  );
}
