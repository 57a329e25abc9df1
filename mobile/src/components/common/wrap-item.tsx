import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface WrapItemProps {
  /** With less room than this, times the font scale, the items after it move to the next line. */
  minWidth: number;
  children: ReactNode;
}

/** The item of a wrapping `Row` that holds text and takes the spare width. */
export function WrapItem({ minWidth, children }: WrapItemProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return <View style={[styles.item, { flexBasis: minWidth * fontScale }]}>{children}</View>;
}

const styles = StyleSheet.create({
  item: { flexGrow: 1, flexShrink: 1 },
});
