import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { useSettings } from '@/api-client/settings';
import { Card } from '@/components/common/card';
import { CardSkeleton } from '@/components/common/card-skeleton';
import { ListRow } from '@/components/common/list-row';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryView } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { SectionTitle } from '@/components/common/section-title';
import { Skeleton } from '@/components/common/skeleton';
import { TabHeader } from '@/components/common/tab-header';
import { useTranslation } from '@/context/language-context';
import { useSession } from '@/context/session-context';

import { AnswerList } from './answer-list';
import { ContactCard } from './contact-card';
import { LatestMessageCard } from './latest-message-card';

const SKELETON = (
  <>
    <CardSkeleton lineCount={4}>
      <Skeleton height={128} radius="lg" />
    </CardSkeleton>
    <Skeleton width="40%" height={24} />
    <CardSkeleton lineCount={6} />
  </>
);

export function SupportScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { user } = useSession();
  const settingsQuery = useSettings();

  return (
    <Screen
      header={<TabHeader title={t('common.tabs.support')} />}
      onRefresh={settingsQuery.refetch}
    >
      <QueryView query={settingsQuery} skeleton={SKELETON}>
        {(settings) => (
          <>
            <OfflineBanner message={t('common.offline.saved')} />
            {user && <LatestMessageCard userId={user.id} />}
            <ContactCard settings={settings} />
            <SectionTitle title={t('support.answers.title')} />
            <AnswerList settings={settings} />
            {settings.hubAddress ? (
              <Card>
                <ListRow
                  icon="map-marker-outline"
                  title={settings.hubName}
                  subtitle={settings.hubAddress}
                  onPress={() => router.push('/hub-map')}
                />
              </Card>
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
