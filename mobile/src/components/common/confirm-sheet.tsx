import type { ReactNode } from 'react';

import { useTranslation } from '@/context/language-context';
import type { PressHandler } from '@/hooks/use-single-press';

import { Banner } from './banner';
import { BottomSheet, type BottomSheetProps } from './bottom-sheet';
import { Button } from './button';
import { Text } from './text';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'footer'> {
  message?: string;
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm: PressHandler;
  /** Shows the confirmation in red and makes the safe choice the primary button. */
  destructive?: boolean;
  loading?: boolean;
  disabledReason?: string;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmTitle,
  cancelTitle,
  onConfirm,
  destructive = false,
  loading,
  disabledReason,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      {error ? <Banner tone="bad" message={error} /> : null}
      <Button
        title={confirmTitle}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        disabledReason={disabledReason}
        onPress={onConfirm}
      />
      <Button
        title={cancelTitle ?? t('common.cancel')}
        variant={destructive ? 'primary' : 'outline'}
        onPress={sheetProps.onClose}
      />
    </>
  );

  return (
    <BottomSheet footer={footer} {...sheetProps}>
      {children}
      {message ? <Text color="textSoft">{message}</Text> : null}
    </BottomSheet>
  );
}
