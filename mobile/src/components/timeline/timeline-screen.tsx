import { useRouter } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { UnblockSheet } from '@/components/blocks/unblock-sheet';
import { IconButton } from '@/components/common/icon-button';
import { Screen } from '@/components/common/screen';
import { SearchField } from '@/components/common/search-field';
import { StackHeader } from '@/components/common/stack-header';
import { useTranslation } from '@/context/language-context';

import { GapSheet } from './gap-sheet';
import { TimelineBoard } from './timeline-board';
import { TimelineLegend } from './timeline-legend';
import { TimelinePager } from './timeline-pager';
import type { TimelineSelection } from './timeline-row';
import { useTimelineGrid } from './use-timeline-grid';

export function TimelineScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const [firstDate, setFirstDate] = useState<string>();
  /** Null while the search field is closed. */
  const [search, setSearch] = useState<string | null>(null);
  const [sheetSelection, setSheetSelection] = useState<TimelineSelection>();
  const grid = useTimelineGrid(firstDate);
  const closeSheet = (): void => setSheetSelection(undefined);

  // `navigate` ignores a repeat of the current route, so a double tap opens one screen.
  const openSelection = useCallback(
    (selection: TimelineSelection) => {
      const { vehicle, entry, gapDate } = selection;
      if (entry && 'ride' in entry) router.navigate(`/staff/booking/${entry.ride.bookingId}`);
      else if (entry || gapDate) setSheetSelection(selection);
      else router.navigate(`/staff/vehicle/${vehicle.id}`);
    },
    [router],
  );

  const header = (
    <>
      <StackHeader
        title={t('timeline.title')}
        fallbackHref="/today"
        trailing={
          <IconButton
            icon={search === null ? 'magnify' : 'close'}
            label={t(search === null ? 'timeline.search' : 'timeline.closeSearch')}
            onPress={() => setSearch(search === null ? '' : null)}
          />
        }
      />
      {search !== null && (
        <SearchField
          autoFocus
          label={t('catalogue.vehicle.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
      <TimelinePager grid={grid} onChange={setFirstDate} />
    </>
  );

  return (
    <Screen
      wide
      scroll={false}
      padded={false}
      header={header}
      footer={search === null && <TimelineLegend />}
    >
      <TimelineBoard
        grid={grid}
        search={search ?? ''}
        onClearSearch={() => setSearch(null)}
        onSelect={openSelection}
      />
      {sheetSelection?.gapDate && (
        <GapSheet
          vehicle={sheetSelection.vehicle}
          date={sheetSelection.gapDate}
          onClose={closeSheet}
        />
      )}
      {sheetSelection?.entry && 'block' in sheetSelection.entry && (
        <UnblockSheet
          block={sheetSelection.entry.block}
          vehicleName={sheetSelection.vehicle.model}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
