import {
  ID_TYPES,
  type IdType,
  isLicenceSufficient,
  LICENCE_CATEGORIES,
  type LicenceCategory,
} from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { ChoiceChips } from '@/components/common/choice-chips';
import { IconTile } from '@/components/common/icon-tile';
import { Row } from '@/components/common/row';
import { SectionTitle } from '@/components/common/section-title';
import { Text } from '@/components/common/text';
import { getRenterName } from '@/components/counter/renter-name';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { useChoiceField } from './use-choice-field';

export function DocumentCheckCard({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation();
  const { formatDateWithYear } = useFormat();
  const licenceField = useChoiceField<LicenceCategory>('licenceCategory');
  const idField = useChoiceField<IdType>('idType');
  const isLicenceRefused =
    licenceField.value && !isLicenceSufficient(licenceField.value, booking.vehicle.licenceCategory);

  return (
    <Card style={styles.card}>
      <SectionTitle title={t('counter.pickup.documents')} />
      <Card>
        <Row gap="md">
          <IconTile icon="card-account-details-outline" />
          <View accessible style={styles.identity}>
            <Text variant="heading">{getRenterName(booking, t)}</Text>
            {booking.renter && (
              <Text>
                {t('counter.booking.born', {
                  date: formatDateWithYear(booking.renter.dateOfBirth),
                })}
              </Text>
            )}
          </View>
        </Row>
        <Text variant="caption" color="textSoft">
          {t('counter.pickup.documentsHint')}
        </Text>
      </Card>
      <ChoiceChips
        {...licenceField}
        label={t('counter.pickup.licence')}
        options={LICENCE_CATEGORIES.map((value) => ({
          value,
          label: t(`counter.pickup.licenceCategory.${value}`),
        }))}
        // Shown on selection and not on submit, which comes after the money is taken.
        error={isLicenceRefused ? t('counter.refusal.wrong_licence') : licenceField.error}
      />
      <ChoiceChips
        {...idField}
        label={t('counter.pickup.idType')}
        options={ID_TYPES.map((value) => ({ value, label: t(`common.idType.${value}`) }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  identity: { flex: 1 },
});
