import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import { FormDateField } from '@/components/common/form-date-field';
import { FormTextField } from '@/components/common/form-text-field';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import type { WalkInForm } from './use-walk-in-form';

/** Autofill is off, because it would offer the staff member's own details. */
export function RenterFields({ form }: { form: WalkInForm }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('walkIn.name')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('walkIn.phone')}
        hint={t('walkIn.phoneHint')}
        inputMode="tel"
        autoComplete="off"
      />
      <FormDateField control={form.control} name="dateOfBirth" label={t('walkIn.dateOfBirth')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
