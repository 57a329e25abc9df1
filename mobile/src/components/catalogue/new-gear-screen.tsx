import type { GearItem } from '@zoji/core/contract';
import type { ReactNode } from 'react';

import { useCreateGear } from '@/api-client/staff-gear';
import { useTranslation } from '@/context/language-context';

import { GearForm, type GearFields } from './gear-form';

/** With `original`, the form starts as a duplicate of that item, without its stock. */
export function NewGearScreen({ original }: { original?: GearItem }): ReactNode {
  const { t } = useTranslation();
  const creation = useCreateGear();

  async function addGear(fields: GearFields): Promise<string> {
    await creation.mutateAsync(fields);
    return t('catalogue.form.added', { name: fields.name });
  }

  return (
    <GearForm
      title={t('catalogue.gear.newTitle')}
      submitTitle={t('catalogue.gear.add')}
      item={{ ...original, stock: undefined }}
      onSave={addGear}
    />
  );
}
