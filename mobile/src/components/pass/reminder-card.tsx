import { useState, type ReactNode } from 'react';
import { Switch } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Card } from '@/components/common/card';
import { ListRow } from '@/components/common/list-row';
import { OpenSettingsButton } from '@/components/common/open-settings-button';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import {
  disableReminders,
  enableReminders,
  useAreRemindersEnabled,
} from '@/services/reminder-preference';

/** The system's permission prompt appears only when the renter turns the switch on. */
export function ReminderCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isEnabled = useAreRemindersEnabled();
  const [isDenied, setIsDenied] = useState(false);

  async function toggleReminders(shouldEnable: boolean): Promise<void> {
    if (!shouldEnable) return disableReminders();
    const isGranted = await enableReminders(t('bookings.reminders.channel'));
    setIsDenied(!isGranted);
  }

  return (
    <Card>
      <ListRow
        icon={isEnabled ? 'bell-ring-outline' : 'bell-outline'}
        title={t('bookings.reminders.title')}
        subtitle={t('bookings.reminders.description')}
        trailing={
          <Switch
            aria-label={t('bookings.reminders.title')}
            value={isEnabled}
            trackColor={{ true: colors.accent }}
            onValueChange={toggleReminders}
          />
        }
      />
      {isDenied && (
        <Banner tone="warn" icon="bell-off-outline" message={t('bookings.reminders.denied')}>
          <OpenSettingsButton />
        </Banner>
      )}
    </Card>
  );
}
