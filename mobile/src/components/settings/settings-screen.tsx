import { zodResolver } from '@hookform/resolvers/zod';
import { getFieldErrorCode, type Settings } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { useSettings, useUpdateSettings } from '@/api-client/settings';
import { EditorScreen, KEEP_EDITS } from '@/components/catalogue/editor-screen';
import { FormSkeleton } from '@/components/catalogue/record-loader';
import { QueryState } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';
import { pickChangedFields } from '@/utils/form-values';

import { HubFields } from './hub-fields';
import {
  settingsFormSchema,
  toSettingsFormValues,
  type SettingsFields,
} from './settings-form-schema';
import { FixedTerms, NoticeFields, SupportFields, TaxFields } from './settings-sections';

const resolver = zodResolver(settingsFormSchema, { error: getFieldErrorCode });

function SettingsEditor({ settings }: { settings: Settings }): ReactNode {
  const { t } = useTranslation();
  const update = useUpdateSettings();
  const form = useForm({
    resolver,
    values: toSettingsFormValues(settings),
    resetOptions: KEEP_EDITS,
  });

  async function saveChanges(fields: SettingsFields): Promise<string> {
    await update.mutateAsync(pickChangedFields(settings, fields));
    return t('catalogue.form.saved');
  }

  return (
    <EditorScreen
      form={form}
      title={t('settings.title')}
      submitTitle={t('common.save')}
      fallbackHref="/account"
      onSave={saveChanges}
    >
      <HubFields form={form} />
      <SupportFields form={form} />
      <NoticeFields form={form} />
      <TaxFields form={form} />
      <FixedTerms settings={settings} />
    </EditorScreen>
  );
}

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSettings();
  if (query.data) return <SettingsEditor settings={query.data} />;

  return (
    <Screen header={<StackHeader title={t('settings.title')} fallbackHref="/account" />}>
      <QueryState query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}
