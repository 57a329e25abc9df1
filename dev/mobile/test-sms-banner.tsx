import { skipToken, useMutationState, useQuery } from '@tanstack/react-query';
import type { RouteBody } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { authKeys } from '@/api-client/auth';
import { Icon } from '@/components/common/icon';
import { Row } from '@/components/common/row';
import { Text } from '@/components/common/text';
import { radius, sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';

import { fetchLastCode } from './control-client';
import { useMessages } from './messages';

/** One request per send. The mutation, and so the code, is dropped when sign-in closes. */
function useLastSentCode(): string | undefined {
  const lastSend = useMutationState({
    filters: { mutationKey: authKeys.sendCode, status: 'success' },
  }).at(-1);
  const phone = (lastSend?.variables as RouteBody<'POST /auth/otp'> | undefined)?.phone;

  return useQuery({
    queryKey: ['test-sms', phone, lastSend?.submittedAt],
    queryFn: phone ? () => fetchLastCode(phone) : skipToken,
    staleTime: 'static',
    gcTime: 0,
  }).data;
}

/** Shows the code like an arriving SMS, in the empty header area beside the back button. */
export function TestSmsBanner(): ReactNode {
  const { colors } = useTheme();
  const messages = useMessages();
  const insets = useSafeAreaInsets();
  const code = useLastSentCode();

  if (!code) return null;
  return (
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      <Row
        accessible
        role="status"
        testID="test-sms"
        gap="md"
        style={[styles.banner, { backgroundColor: colors.text }]}
      >
        <Icon name="message-text" color="textInverse" />
        <View style={styles.texts}>
          <Text variant="caption" color="textInverse" maxFontSizeMultiplier={1}>
            {messages.smsSender}
          </Text>
          <Text variant="label" color="textInverse" maxFontSizeMultiplier={1}>
            <Text weight="semibold" color="textInverse" maxFontSizeMultiplier={1}>
              {code}
            </Text>{' '}
            {messages.smsText}
          </Text>
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: sizes.touchTarget + spacing.sm,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  banner: {
    width: '100%',
    maxWidth: 380,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    minHeight: sizes.control + spacing.xs,
    borderRadius: radius.lg,
  },
  texts: { flex: 1 },
});
