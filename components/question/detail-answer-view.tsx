import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerCard } from '@/components/question/answer-card';
import { CitedLeaves } from '@/components/question/cited-leaves';
import { AppText } from '@/components/ui/app-text';
import { StatusTag } from '@/components/ui/status-tag';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import type { DetailAnswer } from '@/question/compose-answer';
import { useTimeSelector } from '@/hooks/use-time-selector';

const MAX_HEADLINE_LENGTH = 48;

function AnswerValue({
  label,
  value,
  isFirst,
}: {
  label: string;
  value: string;
  isFirst: boolean;
}): ReactNode {
  const isShort = value.length <= MAX_HEADLINE_LENGTH && (isFirst || !value.includes('\n'));
  const shortVariant = isFirst ? 'title' : 'bodyStrong';
  return (
    <View accessible>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText selectable variant={isShort ? shortVariant : 'body'}>
        {value}
      </AppText>
    </View>
  );
}

export function DetailAnswerView({ answer }: { answer: DetailAnswer<LeafSummary> }): ReactNode {
  const { facts, excerpt, missingDetails } = answer;
  const [source, ...otherLeaves] = answer.leaves;
  const isArchived = useTimeSelector(({ now }) => getLeafState(source, now) === 'archived');
  const values =
    excerpt === null ? facts : [...facts, { label: 'The leaf says', value: `“${excerpt}”` }];
  return (
    <>
      <AnswerCard subject={source.title}>
        {values.map(({ label, value }, index) => (
          <AnswerValue key={label} label={label} value={value} isFirst={index === 0} />
        ))}
        {missingDetails.length > 0 && (
          <AppText>{`This leaf doesn’t have ${missingDetails.join(' or ')}.`}</AppText>
        )}
        {values.length + missingDetails.length === 0 && (
          <AppText>Open this leaf to see its screenshot.</AppText>
        )}
        {isArchived && (
          <View style={styles.tag}>
            <StatusTag label="This leaf has fallen" tone="expiring" />
          </View>
        )}
      </AnswerCard>
      <CitedLeaves title="From this leaf" leaves={[source]} />
      {otherLeaves.length > 0 && <CitedLeaves title="Other matches" leaves={otherLeaves} />}
    </>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start' },
});
