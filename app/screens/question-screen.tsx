import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { MascotHeading } from '@/components/mascot/mascot-heading';
import { ProGate } from '@/components/pro/pro-gate';
import { AnswerView } from '@/components/question/answer-view';
import { ExampleQuestions } from '@/components/question/example-questions';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SearchField } from '@/components/ui/search-field';
import { TabHeader } from '@/components/ui/tab-header';

export function QuestionScreen(): ReactNode {
  const [inputText, setInputText] = useState('');
  const [question, setQuestion] = useState('');

  function changeText(text: string): void {
    setInputText(text);
    if (text === '') setQuestion('');
  }

  function submitQuestion(text: string): void {
    Keyboard.dismiss();
    setInputText(text);
    setQuestion(text.trim());
  }

  return (
    <ScrollScreen hasTabBar header={<TabHeader title="Ask" />}>
      <ProGate feature="question">
        <SearchField
          placeholder="Ask your leaves"
          autoCorrect
          value={inputText}
          onChangeText={changeText}
          onSubmitEditing={() => submitQuestion(inputText)}
        />
        {question === '' ? (
          <>
            <MascotHeading
              title="What do you need?"
              message="Ask about anything you’ve caught. Your question stays on this device."
            />
            <ExampleQuestions onSelect={submitQuestion} />
          </>
        ) : (
          <AnswerView question={question} onExampleSelect={submitQuestion} />
        )}
      </ProGate>
    </ScrollScreen>
  );
}
