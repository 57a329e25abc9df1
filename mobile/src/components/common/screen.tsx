import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/context/theme-context';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { KeyboardAvoidingContainer } from './keyboard-avoiding-container';
import { SurfaceContext } from './surface';

interface ScreenProps {
  children?: ReactNode;
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed in a bar above the home bar and the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  /** False removes the content's side padding and the gap between its children. */
  padded?: boolean;
  /** Widens the centred column on a laptop, for grids and tables. */
  wide?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
}

export function Screen({
  children,
  header,
  footer,
  scroll = true,
  padded = true,
  wide = false,
  onRefresh,
  scrollRef,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const column = [styles.column, { maxWidth: wide ? sizes.wideContentWidth : sizes.contentWidth }];
  const content = [column, padded && styles.padded];
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingContainer
      bottomInset={bottomInset}
      style={[
        styles.fill,
        {
          backgroundColor: colors.ground,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header ? <View style={[column, styles.padded, styles.header]}>{header}</View> : null}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          style={styles.fill}
          contentContainerStyle={[
            content,
            styles.grow,
            { paddingBottom: contentInset + spacing.xxl },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[content, styles.fill, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footerBar,
            { backgroundColor: colors.card, borderColor: colors.line, paddingBottom: bottomInset },
          ]}
        >
          <View style={[column, styles.padded, styles.footer]}>
            <SurfaceContext value="card">{footer}</SurfaceContext>
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  column: { width: '100%', alignSelf: 'center' },
  padded: { paddingHorizontal: spacing.lg, gap: spacing.md },
  header: { paddingVertical: spacing.md },
  footerBar: { borderTopWidth: 1 },
  footer: { paddingVertical: spacing.md },
});
