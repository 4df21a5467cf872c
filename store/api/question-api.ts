import { createQueryFn } from '@/store/api/create-query-fn';
import { databaseApi } from '@/store/api/database-api';
import {
  answerQuestion,
  listExampleQuestions,
  type QuestionAnswer,
} from '@/workflows/answer-question';

interface QuestionKey {
  question: string;
  /** Only part of the cache key, because answers such as "Open now" depend on the time. */
  now: number;
}

export const questionApi = databaseApi.injectEndpoints({
  endpoints: (build) => ({
    answerQuestion: build.query<QuestionAnswer, QuestionKey>({
      queryFn: createQueryFn((context, { question }: QuestionKey) =>
        answerQuestion(context, question),
      ),
      providesTags: ['Database'],
    }),
    listExampleQuestions: build.query<string[], void>({
      queryFn: createQueryFn(listExampleQuestions),
      providesTags: ['Database'],
    }),
  }),
});

export const { useAnswerQuestionQuery, useListExampleQuestionsQuery } = questionApi;
