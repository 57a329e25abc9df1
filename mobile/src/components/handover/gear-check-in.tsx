import type { GearLine } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { SectionTitle } from '@/components/common/section-title';
import { Stepper } from '@/components/common/stepper';
import { GearLineRow } from '@/components/counter/gear-line-row';
import { useTranslation } from '@/context/language-context';

import type { ReturnValues } from './handover-schemas';

export function GearCheckIn({ lines }: { lines: readonly GearLine[] }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController<ReturnValues, 'missingGear'>({ name: 'missingGear' });
  if (lines.length === 0) return null;
  const hasMissingGear = Object.values(field.value).some((qty) => qty > 0);

  return (
    <Card>
      <SectionTitle title={t('counter.return.gear')} />
      {lines.map((line) => {
        const missingQty = field.value[line.gearItemId] ?? 0;
        return (
          <GearLineRow
            key={line.gearItemId}
            line={line}
            destructive={missingQty > 0}
            subtitle={
              missingQty > 0
                ? t('counter.return.missing', { count: missingQty })
                : t('counter.return.allBack')
            }
            trailing={
              <Stepper
                label={line.name}
                value={line.qty - missingQty}
                max={line.qty}
                onChange={(qty) =>
                  field.onChange({ ...field.value, [line.gearItemId]: line.qty - qty })
                }
              />
            }
          />
        );
      })}
      {hasMissingGear && <Banner tone="warn" message={t('counter.return.missingHint')} />}
    </Card>
  );
}
