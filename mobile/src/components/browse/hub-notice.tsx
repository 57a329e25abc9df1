import { getDatesPeriod, hasOverlap, MINUTE_MS, toHubDate, type Period } from '@zoji/core';
import type { ReactNode } from 'react';

import { useSettings } from '@/api-client/settings';
import { Banner } from '@/components/common/banner';
import { useTranslation } from '@/context/language-context';
import { useFormat } from '@/hooks/use-format';
import { useServerNow } from '@/hooks/use-server-now';

/** The hub's notice, if its dates include today or overlap `ride`. */
export function HubNotice({ ride }: { ride: Period | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const notice = useSettings().data?.notice;
  const today = getDatesPeriod(toHubDate(useServerNow(MINUTE_MS)));
  if (!notice) return null;

  const noticePeriod = getDatesPeriod(notice.from, notice.to);
  if (![today, ride].some((period) => period && hasOverlap(period, noticePeriod))) return null;

  return (
    <Banner
      tone="warn"
      icon="bullhorn-outline"
      title={t('browse.notice', { dates: formatDateRange(notice.from, notice.to) })}
      message={notice.text}
    />
  );
}
