import { VEHICLE_TYPES, type Period, type VehicleType } from '@zoji/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '@/api-client/settings';
import { BrandMark } from '@/components/art/brand-mark';
import { ChoiceChips } from '@/components/common/choice-chips';
import { OfflineBanner } from '@/components/common/offline-banner';
import { TabHeader } from '@/components/common/tab-header';
import { sizes, spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useTheme } from '@/context/theme-context';
import { setDraftRide } from '@/services/draft-store';

import { DatesFilter } from './dates-filter';
import { HubNotice } from './hub-notice';
import { SavedQuoteCard } from './saved-quote-card';

export type TypeFilter = VehicleType | 'all';

interface BrowseHeaderProps {
  ride: Period | null;
  type: TypeFilter;
  onTypeChange: (type: TypeFilter) => void;
  /** Puts both filters on one line. */
  isWide: boolean;
}

export function BrowseHeader({ ride, type, onTypeChange, isWide }: BrowseHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: settings } = useSettings();
  const typeOptions = [
    { value: 'all' as const, label: t('browse.allTypes') },
    ...VEHICLE_TYPES.map((value) => ({ value, label: t(`common.vehicleType.${value}`) })),
  ];

  return (
    <>
      <TabHeader
        title={t('browse.title')}
        eyebrow={
          settings
            ? t('browse.hubLine', { name: settings.hubName, hours: settings.hubHours })
            : t('browse.tagline')
        }
        eyebrowIcon="map-marker"
        trailing={<BrandMark size={sizes.touchTarget} color={colors.accent} />}
      />
      <OfflineBanner />
      <View style={[styles.filters, isWide && styles.wideFilters]}>
        <View style={isWide && styles.wideDates}>
          <DatesFilter ride={ride} onChange={setDraftRide} />
        </View>
        <ChoiceChips<TypeFilter>
          hideLabel
          scroll={!isWide}
          label={t('browse.typeFilter')}
          options={typeOptions}
          value={type}
          onChange={onTypeChange}
        />
      </View>
      <HubNotice ride={ride} />
      <SavedQuoteCard />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.md },
  wideFilters: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  wideDates: { flexGrow: 1, flexBasis: 320 },
});
