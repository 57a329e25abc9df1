import { CHANGE_CAUSES, type Role, type TripField } from '@zoji/core';
import type { Booking } from '@zoji/core/contract';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Banner } from '@/components/common/banner';
import { ChoiceChips } from '@/components/common/choice-chips';
import { Screen } from '@/components/common/screen';
import { SegmentedControl } from '@/components/common/segmented-control';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';

import { getChangeKind } from './change-kind';
import { DatesEditor } from './dates-editor';
import { GearEditor } from './gear-editor';
import type { ChangeDraft } from './use-change-draft';
import { VehicleEditor } from './vehicle-editor';

/** Each tab is named after the field that must be changeable for it to show. */
const EDITOR_TABS = ['returnAt', 'vehicleId', 'gear'] as const satisfies TripField[];
export type EditorTab = (typeof EDITOR_TABS)[number];

interface ChangeEditorProps {
  booking: Booking;
  role: Role;
  changeableFields: readonly TripField[];
  draft: ChangeDraft;
  tab: EditorTab;
  onTabChange: (tab: EditorTab) => void;
  onBack: () => void;
  footer: ReactNode;
}

export function ChangeEditor({
  booking,
  role,
  changeableFields,
  draft,
  tab,
  onTabChange,
  onBack,
  footer,
}: ChangeEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const scrollRef = useRef<ScrollView>(null);
  const kind = getChangeKind(changeableFields);
  const tabs = EDITOR_TABS.filter((candidate) => changeableFields.includes(candidate));
  const activeTab = tabs.includes(tab) ? tab : tabs[0];
  const subtitleParts = [
    role === 'staff' && booking.renter?.name,
    booking.vehicle.model,
    formatDateRange(booking.pickupAt, booking.returnAt),
  ];

  function selectTab(nextTab: EditorTab): void {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    onTabChange(nextTab);
  }

  const causeField =
    role === 'staff' ? (
      <ChoiceChips
        hideLabel
        label={t('changes.cause.label')}
        options={CHANGE_CAUSES.map((value) => ({ value, label: t(`changes.cause.${value}`) }))}
        value={draft.cause}
        hint={t(`changes.causeHint.${draft.cause}`)}
        onChange={(cause) => draft.updateDraft({ cause })}
      />
    ) : null;

  return (
    <Screen
      scrollRef={scrollRef}
      scroll={activeTab !== 'vehicleId'}
      footer={footer}
      header={
        <>
          <StackHeader
            title={t(`changes.kind.${kind}`)}
            subtitle={subtitleParts.filter(Boolean).join(' · ')}
            onBack={onBack}
          />
          {tabs.length > 1 && (
            <SegmentedControl
              label={t('changes.tabsLabel')}
              options={tabs.map((value) => ({ value, label: t(`changes.tabs.${value}`) }))}
              value={tab}
              onChange={selectTab}
            />
          )}
        </>
      }
    >
      {kind === 'gear' && (
        <Banner message={t('changes.gearOnly', { hours: booking.freeCancelHours })} />
      )}
      {activeTab === 'vehicleId' ? (
        <VehicleEditor booking={booking} draft={draft} header={causeField} />
      ) : (
        causeField
      )}
      {activeTab === 'returnAt' && <DatesEditor booking={booking} role={role} draft={draft} />}
      {activeTab === 'gear' && <GearEditor booking={booking} draft={draft} />}
    </Screen>
  );
}
