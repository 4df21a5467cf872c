import type { ReactNode } from 'react';

import { MascotHeading } from '@/components/mascot/mascot-heading';
import { AnswerCard } from '@/components/question/answer-card';
import { CitedLeaves } from '@/components/question/cited-leaves';
import { DetailAnswerView } from '@/components/question/detail-answer-view';
import { ExampleQuestions } from '@/components/question/example-questions';
import { AppText } from '@/components/ui/app-text';
import { ErrorState } from '@/components/ui/error-state';
import { LoadingState } from '@/components/ui/loading-state';
import { formatLeafCount } from '@/domain/presentation/text-format';
import { useCurrentTime } from '@/hooks/use-current-time';
import type { UncertaintyReason } from '@/question/compose-answer';
import { useAnswerQuestionQuery } from '@/store/api/question-api';

const UNCERTAINTY_TEXTS: Record<UncertaintyReason, { subject: string; message: string }> = {
  ambiguous: {
    subject: 'More than one leaf fits',
    message: 'Open the one you mean, or ask again with its name.',
  },
  sensitive: {
    subject: 'That may be in a private leaf',
    message: 'Ask doesn’t read private leaves. Open it to see.',
  },
  unanswered: { subject: 'Not sure', message: 'No leaf clearly answers that. These come closest.' },
};

interface AnswerViewProps {
  question: string;
  onExampleSelect: (question: string) => void;
}

export function AnswerView({ question, onExampleSelect }: AnswerViewProps): ReactNode {
  const { now } = useCurrentTime();
  const { data: answer, isError, refetch } = useAnswerQuestionQuery({ question, now });
  if (isError) return <ErrorState onRetry={refetch} />;
  if (answer === undefined) return <LoadingState rowCount={2} />;
  if (answer.type === 'detail') return <DetailAnswerView answer={answer} />;
  if (answer.type === 'none') {
    return (
      <>
        <MascotHeading
          pose="sleeping"
          title="No leaves match"
          message="Try another day or other words. A private leaf is found only by its label."
        />
        <ExampleQuestions onSelect={onExampleSelect} />
      </>
    );
  }
  if (answer.type === 'uncertain') {
    const { subject, message } = UNCERTAINTY_TEXTS[answer.reason];
    return (
      <>
        <AnswerCard subject={subject}>
          <AppText>{message}</AppText>
        </AnswerCard>
        <CitedLeaves leaves={answer.leaves} />
      </>
    );
  }
  const countText = formatLeafCount(answer.leaves.length);
  return (
    <>
      <AnswerCard subject={answer.label}>
        <AppText variant="title">
          {answer.isTruncated ? `The first ${countText}` : countText}
        </AppText>
      </AnswerCard>
      <CitedLeaves leaves={answer.leaves} />
    </>
  );
}
