import { act, screen, waitFor } from '@testing-library/react-native';

import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { pressControl, renderApp } from '@/test/render-app';
import { requireLeaf } from '@/workflows/leaves/write-leaf';

const STEPS = ['Boil the water.', 'Next, add the orzo.', 'Stir in the lemon.'];

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({ ...PRO_SETTINGS, homeView: 'list' });
});

async function startCookMode(isSensitive = false): Promise<string> {
  const { id } = await addLeaf(context, { kind: 'recipe', isSensitive, fields: { steps: STEPS } });
  await renderApp(context);
  await pressControl(/, Recipe, /);
  await pressControl('Start cooking');
  await screen.findByText('Step 1 of 3');
  return id;
}

async function speakCommand(transcript: string): Promise<void> {
  const { speechRecognizer } = context.services;
  await waitFor(() => expect(speechRecognizer.isListening()).toBe(true));
  await act(() => speechRecognizer.emitTranscript(transcript));
}

it('acceptance 6: two "next" commands read step 3, and confirming increments madeCount', async () => {
  const leafId = await startCookMode();
  await speakCommand('next');
  await speakCommand('next');
  expect(context.services.speechSynthesizer.spokenTexts.at(-1)).toBe('Step 3. Stir in the lemon.');
  await pressControl('Finish');
  await pressControl('Yes, I made it');
  await screen.findByRole('button', { name: 'Start cooking' });
  expect((await requireLeaf(context.database, leafId)).fields).toMatchObject({ madeCount: 1 });
});

it.each([
  ['yes', 1],
  ['no', 0],
])('closes on the spoken answer "%s" with a madeCount of %i', async (answer, madeCount) => {
  const leafId = await startCookMode();
  for (const transcript of ['next', 'next', 'next', answer]) await speakCommand(transcript);
  await screen.findByRole('button', { name: 'Start cooking' });
  expect((await requireLeaf(context.database, leafId)).fields).toMatchObject({ madeCount });
});

it('reads a step again on "repeat"', async () => {
  await startCookMode();
  await speakCommand('repeat');
  expect(context.services.speechSynthesizer.spokenTexts).toEqual([
    'Step 1. Boil the water.',
    'Step 1. Boil the water.',
  ]);
});

it('ignores a command word while it is speaking', async () => {
  context.services.speechSynthesizer.endsImmediately = false;
  await startCookMode();
  await pressControl('Next');
  await act(() => context.services.speechRecognizer.emitTranscript('next add the orzo'));
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

it('never speaks a sensitive leaf', async () => {
  await startCookMode(true);
  await speakCommand('next');
  await screen.findByText('Step 2 of 3');
  expect(context.services.speechSynthesizer.spokenTexts).toEqual([]);
});

it.each(['denied', 'unsupported'] as const)(
  'falls back to buttons when recognition is %s',
  async (access) => {
    context.services.speechRecognizer.access = access;
    await startCookMode();
    await screen.findByText(/use the buttons/);
    await pressControl('Next');
    expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
    expect(context.services.speechRecognizer.isListening()).toBe(false);
  },
);

it('stops listening in the background', async () => {
  await startCookMode();
  await screen.findByText(/^Say “next”/);
  await act(() => context.services.appState.setStatus('background'));
  expect(context.services.speechRecognizer.isListening()).toBe(false);
});

it('releases the speaker, the microphone and the wake lock on closing', async () => {
  const { display, speechRecognizer, speechSynthesizer } = context.services;
  speechSynthesizer.endsImmediately = false;
  await startCookMode();
  await waitFor(() => expect(speechSynthesizer.isSpeaking() && display.isKeptAwake()).toBe(true));
  await pressControl('Close');
  expect(speechSynthesizer.isSpeaking()).toBe(false);
  expect(speechRecognizer.isListening()).toBe(false);
  expect(display.isKeptAwake()).toBe(false);
});
