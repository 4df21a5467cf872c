import { fireEvent, screen } from '@testing-library/react-native';

import { createQuestionContext } from '@/test/question-fixtures';
import { enterText, pressControl, renderApp } from '@/test/render-app';

describe('question screen', () => {
  beforeEach(async () => {
    await renderApp(await createQuestionContext());
    await pressControl('Ask', 'tab');
  });

  it('answers an example question and cites its leaf', async () => {
    await pressControl('What’s my seat?');

    expect(await screen.findByText('22A')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^New York to London/ })).toBeOnTheScreen();
  });

  it('says that it is not sure, and shows the matching leaves', async () => {
    await enterText('Ask your leaves', 'when is the festval?');
    await fireEvent(screen.getByLabelText('Ask your leaves'), 'submitEditing');

    expect(await screen.findByText('Not sure')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Harbour Lights Festival/ })).toBeOnTheScreen();
  });

  it('shows the empty state for a typed question without a match', async () => {
    await enterText('Ask your leaves', 'when is my flight to Paris?');
    await fireEvent(screen.getByLabelText('Ask your leaves'), 'submitEditing');

    expect(await screen.findByText('No leaves match')).toBeOnTheScreen();
  });
});
