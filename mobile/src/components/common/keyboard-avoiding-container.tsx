import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';

import type { KeyboardAvoidingContainerProps } from './keyboard-avoiding-container-props';

/** Keeps its children above the keyboard. Its top edge must be the window's. */
export function KeyboardAvoidingContainer({
  bottomInset,
  ...viewProps
}: KeyboardAvoidingContainerProps): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} {...viewProps} />
  );
}
