import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/art/brand-mark';
import { Screen } from '@/components/common/screen';
import { StackHeader } from '@/components/common/stack-header';
import { Text } from '@/components/common/text';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useIsCompact } from '@/hooks/use-is-compact';

import { SavedQuoteCard } from './saved-quote-card';
import type { SignInFlow } from './use-sign-in-flow';

export interface SignInStepProps {
  flow: SignInFlow;
  isForQuote: boolean;
}

interface SignInLayoutProps {
  title: string;
  subtitle: string;
  isForQuote: boolean;
  footer: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

export function SignInLayout({
  title,
  subtitle,
  isForQuote,
  footer,
  onBack,
  children,
}: SignInLayoutProps): ReactNode {
  const { colors } = useTheme();
  // A small phone needs the mark's height for the field and its error, above the keyboard.
  const hasBrandMark = !useIsCompact() && !isForQuote;

  return (
    <Screen header={<StackHeader onBack={onBack} />} footer={footer}>
      {isForQuote && <SavedQuoteCard />}
      {hasBrandMark && <BrandMark size={64} color={colors.text} />}
      <View style={styles.titles}>
        <Text variant="display" role="heading">
          {title}
        </Text>
        <Text color="textSoft">{subtitle}</Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs, paddingVertical: spacing.sm },
});
