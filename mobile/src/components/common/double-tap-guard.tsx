import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';

/** Covers a sheet as it opens, so that the second tap of a double tap cannot answer or close it. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
