import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerCard } from '@/components/question/answer-card';
import { CitedLeaves } from '@/components/question/cited-leaves';
import { AppText } from '@/components/ui/app-text';
import { StatusTag } from '@/components/ui/status-tag';
import type { LeafSummary } from '@/domain/leaves/leaf-summary';
import { getLeafState } from '@/domain/leaves/lifecycle';
import { getLeafStatusText } from '@/domain/presentation/leaf-status';
import { formatCount } from '@/domain/presentation/text-format';
import { useTimeSelector } from '@/hooks/use-time-selector';
import type { DetailAnswer } from '@/question/compose-answer';

const MAX_HEADLINE_LENGTH = 48;
const MAX_EXCERPT_LINE_COUNT = 25;
const MAX_OTHER_LEAF_COUNT = 3;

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
  const { facts, excerptLines, missingDetails } = answer;
  const [source, ...otherLeaves] = answer.leaves.slice(0, 1 + MAX_OTHER_LEAF_COUNT);
  const archiveReasonText = useTimeSelector((time) =>
    getLeafState(source, time.now) === 'archived' ? getLeafStatusText(source, time) : null,
  );
  const excerpt = excerptLines.slice(0, MAX_EXCERPT_LINE_COUNT).join('\n');
  const omittedLineCount = excerptLines.length - MAX_EXCERPT_LINE_COUNT;
  const values =
    excerpt === '' ? facts : [...facts, { label: 'The leaf says', value: `“${excerpt}”` }];
  return (
    <>
      <AnswerCard subject={source.title}>
        {values.map(({ label, value }, index) => (
          <AnswerValue key={label} label={label} value={value} isFirst={index === 0} />
        ))}
        {omittedLineCount > 0 && (
          <AppText color="textSecondary">{`Open the leaf for ${formatCount(omittedLineCount, 'more line')}.`}</AppText>
        )}
        {missingDetails.length > 0 && (
          <AppText>{`This leaf doesn’t have ${missingDetails.join(' or ')}.`}</AppText>
        )}
        {values.length + missingDetails.length === 0 && (
          <AppText>Open this leaf to see its screenshot.</AppText>
        )}
        {archiveReasonText !== null && (
          <View style={styles.tag}>
            <StatusTag label={`Fallen · ${archiveReasonText}`} tone="expiring" />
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
