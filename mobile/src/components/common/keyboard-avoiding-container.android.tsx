import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import type { KeyboardAvoidingContainerProps } from './keyboard-avoiding-container-props';

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardTop(): number | undefined {
  return Keyboard.metrics()?.screenY;
}

/**
 * An edge-to-edge window is not resized for the keyboard. On Android, `KeyboardAvoidingView` misses
 * a keyboard that was open before it mounted, and keeps the status bar's height as padding after
 * the keyboard closes, because it reads the hide event's `screenY` as a keyboard position.
 */
export function KeyboardAvoidingContainer({
  bottomInset,
  style,
  children,
}: KeyboardAvoidingContainerProps): ReactNode {
  const keyboardTop = useSyncExternalStore(subscribeToKeyboard, getKeyboardTop);
  const [height, setHeight] = useState(0);
  const paddingBottom =
    keyboardTop === undefined ? 0 : Math.max(0, height - keyboardTop - bottomInset);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { paddingBottom }]}
    >
      {children}
    </View>
  );
}
