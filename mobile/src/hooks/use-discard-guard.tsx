import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useNavigationContainerRef } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { useTranslation } from '@/context/language-context';
import { useUnloadWarning } from '@/hooks/use-unload-warning';

interface DiscardGuard {
  /** Render anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call after a successful save, before navigating away. */
  allowLeave: () => void;
}

/** While `isDirty`, asks before the header, a swipe, Android back or a reload removes the screen. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const { t } = useTranslation();
  // The screen's own `dispatch` sets its key as the action's source. A parent stack does not have
  // that key, and would ignore the replace action that leaves a deep-linked screen.
  const navigation = useNavigationContainerRef();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  useUnloadWarning(isDirty);
  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const allowLeave = useCallback(() => {
    isLeaveAllowed.current = true;
  }, []);

  const discardSheet = blockedAction && (
    <ConfirmSheet
      visible
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmTitle={t('common.discard.confirm')}
      cancelTitle={t('common.discard.cancel')}
      onClose={() => setBlockedAction(undefined)}
      onConfirm={() => {
        setBlockedAction(undefined);
        navigation.dispatch(blockedAction);
      }}
    />
  );

  return { discardSheet, allowLeave };
}
