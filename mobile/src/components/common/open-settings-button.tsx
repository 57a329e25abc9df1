import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { useTranslation } from '@/context/language-context';

import { Button } from './button';

/** Opens the app's permissions in the system settings. A browser has no equivalent. */
export function OpenSettingsButton(): ReactNode {
  const { t } = useTranslation();
  if (Platform.OS === 'web') return null;

  return (
    <Button
      size="small"
      variant="outline"
      title={t('common.openSettings')}
      onPress={() => Linking.openSettings()}
    />
  );
}
