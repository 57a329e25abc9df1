import type { ViewProps } from 'react-native';

export interface KeyboardAvoidingContainerProps extends Pick<ViewProps, 'children' | 'style'> {
  /** The content's own padding for the home bar, which the keyboard may cover. */
  bottomInset: number;
}
