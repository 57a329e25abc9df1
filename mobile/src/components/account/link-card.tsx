import { useRouter, type Href } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import type { IconName } from '@/components/common/icon';
import { ListRow } from '@/components/common/list-row';
import { useTranslation } from '@/context/language-context';
import type { TranslationKey } from '@/locales';

export interface ScreenLink {
  icon: IconName;
  title: TranslationKey;
  href: Href;
}

export function LinkCard({ links }: { links: ScreenLink[] }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Card>
      {links.map(({ icon, title, href }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <ListRow icon={icon} title={t(title)} onPress={() => router.push(href)} />
        </Fragment>
      ))}
    </Card>
  );
}
