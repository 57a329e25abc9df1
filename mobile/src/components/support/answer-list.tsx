import type { Settings } from '@zoji/core/contract';
import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/card';
import { Divider } from '@/components/common/divider';
import { Icon } from '@/components/common/icon';
import { IconTile } from '@/components/common/icon-tile';
import { Text } from '@/components/common/text';
import { Touchable } from '@/components/common/touchable';
import { spacing } from '@/constants/spacing';
import { useTranslation } from '@/context/language-context';

import { formatPolicy, POLICY_ICONS } from './policies';

const TOPICS = ['documents', 'deposit', 'cancellation', 'signal'] as const;
type Topic = (typeof TOPICS)[number];

function Answer({ topic, settings }: { topic: Topic; settings: Settings }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <IconTile icon={POLICY_ICONS[topic]} />
        <Text weight="medium" style={styles.question}>
          {t(`support.answers.${topic}`)}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSoft" />
      </Touchable>
      {isExpanded && (
        <Text color="textSoft" style={styles.answer}>
          {formatPolicy(topic, settings, t)}
        </Text>
      )}
    </View>
  );
}

export function AnswerList({ settings }: { settings: Settings }): ReactNode {
  return (
    <Card>
      {TOPICS.map((topic, index) => (
        <Fragment key={topic}>
          {index > 0 && <Divider />}
          <Answer topic={topic} settings={settings} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  question: { flex: 1 },
  answer: { paddingVertical: spacing.sm },
});
