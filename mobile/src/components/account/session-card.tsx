import type { Role } from '@zoji/core';
import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/common/card';
import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { Divider } from '@/components/common/divider';
import { ListRow } from '@/components/common/list-row';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';

export function SessionCard({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { signOut } = useSession();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Card>
        <ListRow
          icon="logout"
          title={t('account.signOut.action')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Divider />
        <ListRow
          destructive
          icon="trash-can-outline"
          title={t('account.deletion.title')}
          onPress={() => router.push('/account/delete')}
        />
      </Card>
      <ConfirmSheet
        destructive
        visible={isSheetOpen}
        title={t('account.signOut.title')}
        message={t(`account.signOut.message.${role}`)}
        confirmTitle={t('account.signOut.action')}
        cancelTitle={t('account.signOut.cancel')}
        onConfirm={() => signOut()}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
