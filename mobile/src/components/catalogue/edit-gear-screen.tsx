import type { GearItem } from '@zoji/core/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useUpdateGear } from '@/api-client/staff-gear';
import { Button } from '@/components/common/button';
import { Footer } from '@/components/common/footer';
import { useTranslation } from '@/context/language-context';
import { pickChangedFields } from '@/utils/form-values';

import { GearForm, type GearFields } from './gear-form';
import { RetireButton, RetiredBanner } from './retirement';

export function EditGearScreen({ item }: { item: GearItem }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { id, name, active } = item;
  const update = useUpdateGear(id);
  const retirement = useUpdateGear(id);

  async function saveChanges(fields: GearFields): Promise<string> {
    await update.mutateAsync(pickChangedFields(item, fields));
    return t('catalogue.form.saved');
  }

  return (
    <GearForm
      title={name}
      submitTitle={t('common.save')}
      item={item}
      onSave={saveChanges}
      leading={!active && <RetiredBanner name={name} mutation={retirement} />}
      trailing={
        <Footer>
          <Button
            variant="outline"
            icon="content-copy"
            title={t('catalogue.duplicate')}
            onPress={() => router.replace(`/staff/gear/new?copyOf=${id}`)}
          />
          {active && <RetireButton resource="gear" name={name} mutation={retirement} />}
        </Footer>
      }
    />
  );
}
