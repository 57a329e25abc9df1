import bounds from '@assets/map/bounds.json';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormSection } from '@/components/catalogue/form-section';
import { Banner } from '@/components/common/banner';
import { FormTextField } from '@/components/common/form-text-field';
import { HubMap } from '@/components/map/hub-map';
import { useTranslation } from '@/context/language-context';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { isWithinBounds } from '@/map-page/map-bounds';
import { parseCoordinates } from '@/utils/coordinates';

import type { SettingsForm } from './settings-form-schema';

/** The map page reloads for each new pin. */
const PREVIEW_DELAY_MS = 500;

export function HubFields({ form: { control } }: { form: SettingsForm }): ReactNode {
  const { t } = useTranslation();
  const [hubName, hubAddress, pinText] = useWatch({
    control,
    name: ['hubName', 'hubAddress', 'pin'],
  });
  const pin = parseCoordinates(useDebouncedValue(pinText, PREVIEW_DELAY_MS));

  return (
    <FormSection title={t('settings.hub.title')}>
      <FormTextField control={control} name="hubName" label={t('settings.hub.name')} />
      <FormTextField
        multiline
        control={control}
        name="hubAddress"
        label={t('settings.hub.address')}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="pin"
        icon="map-marker-outline"
        label={t('settings.hub.pin')}
        hint={t('settings.hub.pinHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {pin &&
        (isWithinBounds(pin, bounds) ? (
          <HubMap
            isPreview
            hub={{ hubName, hubAddress, hubLatitude: pin.latitude, hubLongitude: pin.longitude }}
          />
        ) : (
          <Banner tone="warn" message={t('settings.hub.outsideMap')} />
        ))}
    </FormSection>
  );
}
