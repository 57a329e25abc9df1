import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useGear } from '@/api-client/gear';
import { useSettings } from '@/api-client/settings';
import { useVehicles } from '@/api-client/vehicles';
import { Card } from '@/components/common/card';
import { Icon } from '@/components/common/icon';
import { ListRow } from '@/components/common/list-row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { useTranslation } from '@/context/language-context';

/** Shown until the hub has its details and a vehicle. Gear is optional. */
export function SetupChecklist(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { data: settings } = useSettings();
  const { data: vehicles } = useVehicles();
  const { data: gear } = useGear();
  if (!settings || !vehicles) return null;

  const hasDetails = settings.hubAddress !== '' && settings.supportPhone !== '';
  const hasVehicle = vehicles.length > 0;
  if (hasDetails && hasVehicle) return null;

  const steps = [
    { name: 'details', icon: 'storefront-outline', href: '/staff/settings', isDone: hasDetails },
    { name: 'vehicle', icon: 'motorbike', href: '/staff/vehicle/new', isDone: hasVehicle },
    { name: 'gear', icon: 'tent', href: '/staff/gear/new', isDone: Boolean(gear?.length) },
  ] as const;

  return (
    <Card fill="tint" testID="setup-checklist">
      <SectionTitle title={t('counter.setup.title')} />
      <Text variant="label" color="textSoft">
        {t('counter.setup.message')}
      </Text>
      {steps.map(({ name, icon, href, isDone }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`counter.setup.${name}`)}
          subtitle={t(isDone ? 'common.done' : `counter.setup.${name}Hint`)}
          trailing={isDone ? <Icon name="check-circle" color="good" /> : undefined}
          onPress={() => router.push(href)}
        />
      ))}
    </Card>
  );
}
