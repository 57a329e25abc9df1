import type { ReactNode } from 'react';
import {
  Animated,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { useSheetMotion } from '@/hooks/use-sheet-motion';

import { DoubleTapGuard } from './double-tap-guard';
import { IconButton } from './icon-button';
import { KeyboardAvoidingContainer } from './keyboard-avoiding-container';
import { Row } from './row';
import { SurfaceContext } from './surface';
import { Text } from './text';

const MAX_SHEET_WIDTH = 520;

export interface BottomSheetProps {
  visible: boolean;
  title: string;
  /** Called for the close button, the backdrop, a downward drag, Android back and Escape. */
  onClose: () => void;
  children?: ReactNode;
  /** Fixed below the scrolling content. */
  footer?: ReactNode;
}

// There is no exit animation: iOS cannot present a modal while another is being dismissed.
export function BottomSheet({ visible, ...panelProps }: BottomSheetProps): ReactNode {
  if (!visible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}

function SheetPanel({
  title,
  onClose,
  children,
  footer,
}: Omit<BottomSheetProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCentred = useWindowDimensions().width > sizes.contentWidth;
  const { translateY, backdropOpacity, dragHandlers } = useSheetMotion(onClose);

  return (
    <KeyboardAvoidingContainer
      bottomInset={insets.bottom}
      style={[
        styles.container,
        isCentred && styles.centredContainer,
        { paddingTop: insets.top + spacing.xxl },
      ]}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.backdrop, opacity: backdropOpacity },
        ]}
      >
        <Pressable tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          isCentred && styles.centredPanel,
          {
            backgroundColor: colors.card,
            paddingBottom: insets.bottom + spacing.lg,
            transform: [{ translateY }],
          },
        ]}
      >
        <SurfaceContext value="card">
          <View {...dragHandlers}>
            <View style={[styles.handle, { backgroundColor: colors.line }]} />
            <Row style={styles.header}>
              <Text variant="title" role="heading" numberOfLines={3} style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                color="textSoft"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
          </View>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </SurfaceContext>
      </Animated.View>
      <DoubleTapGuard />
    </KeyboardAvoidingContainer>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centredContainer: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  centredPanel: { maxWidth: MAX_SHEET_WIDTH, marginBottom: spacing.xxl, borderRadius: radius.card },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
