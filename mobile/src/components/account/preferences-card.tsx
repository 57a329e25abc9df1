import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/card';
import { Field } from '@/components/common/field';
import { SegmentedControl } from '@/components/common/segmented-control';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { THEME_MODES, useTheme } from '@/context/theme-context';
import { createTranslator, LANGUAGES } from '@/locales';

/** Each language is named in itself, so that it can be found from the other. */
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({
  value,
  label: createTranslator(value)('account.languageName'),
}));

export function PreferencesCard(): ReactNode {
  const { t, language, setLanguage } = useTranslation();
  const { mode, setMode } = useTheme();
  const modeOptions = THEME_MODES.map((value) => ({ value, label: t(`account.theme.${value}`) }));

  return (
    <Card style={styles.card}>
      <Field label={t('account.appearance')}>
        <SegmentedControl
          label={t('account.appearance')}
          options={modeOptions}
          value={mode}
          onChange={setMode}
        />
      </Field>
      <Field label={t('account.language')}>
        <SegmentedControl
          label={t('account.language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
      </Field>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
