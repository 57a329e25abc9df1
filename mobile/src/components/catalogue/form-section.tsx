import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Row } from '@/components/common/row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

const MIN_FIELD_WIDTH = 136;

interface FormSectionProps {
  title: string;
  isOptional?: boolean;
  hint?: string;
  children: ReactNode;
}

export function FormSection({ title, isOptional, hint, children }: FormSectionProps): ReactNode {
  const { t } = useTranslation();
  const optionalMark = (
    <Text variant="label" color="textSoft">
      {t('common.optional')}
    </Text>
  );

  return (
    <>
      <SectionTitle title={title} trailing={isOptional && optionalMark} />
      <Card style={styles.card}>
        {children}
        {hint ? (
          <Text variant="caption" color="textSoft" style={styles.hint}>
            {hint}
          </Text>
        ) : null}
      </Card>
    </>
  );
}

/** Short fields side by side. They stack on a narrow screen or at a large text size. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (child) => (
        <View style={[styles.field, { flexBasis }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  hint: { paddingHorizontal: spacing.xs },
  field: { flexGrow: 1, flexShrink: 1 },
});
