import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';

import { DisabledReason } from './disabled-reason';
import { Row } from './row';
import { Text } from './text';

interface FooterProps {
  /** One or two buttons. They wrap onto separate lines when their titles do not fit. */
  children: ReactNode;
  /** A formatted price, shown beside the button. */
  amount?: string;
  caption?: string;
  /** A full-width line above the buttons, such as the reason that one is disabled. */
  note?: string;
}

export function Footer({ children, amount, caption, note }: FooterProps): ReactNode {
  return (
    <View style={styles.footer}>
      <DisabledReason reason={note} />
      <Row wrap>
        {amount ? (
          <View accessible aria-live="polite" style={styles.summary}>
            <Text variant="heading">{amount}</Text>
            {caption ? (
              <Text variant="caption" color="textSoft">
                {caption}
              </Text>
            ) : null}
          </View>
        ) : null}
        {Children.map(children, (child) =>
          child ? <View style={styles.action}>{child}</View> : null,
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  summary: { flexGrow: 2, flexBasis: 120 },
  action: { flexGrow: 1, minWidth: 136, maxWidth: '100%' },
});
