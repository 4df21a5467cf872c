import { applyCookCommand, parseCompletionAnswer, parseCookCommand } from '@/domain/cook-mode';

describe('parseCookCommand', () => {
  it.each([
    ['next', 'next'],
    ['Go back, please.', 'back'],
    ['can you repeat that', 'repeat'],
    ['next no back', 'back'],
    ['the background is noisy', null],
    ['OK, next step', 'next'],
    ['I will be back in a minute', null],
    ['see you next week', null],
    ['constructor', null],
  ])('reads "%s" as %s', (transcript, expected) => {
    expect(parseCookCommand(transcript)).toBe(expected);
  });
});

describe('parseCompletionAnswer', () => {
  it.each([
    ['Yes', 'yes'],
    ['yeah, I made it', 'yes'],
    ['No thanks', 'no'],
    ['not this time', 'no'],
    ['I didn’t make it', 'no'],
    ['I did not', 'no'],
    ['you made a mess', null],
    ['there is no salt', null],
  ])('reads "%s" as %s', (transcript, expected) => {
    expect(parseCompletionAnswer(transcript)).toBe(expected);
  });
});

describe('applyCookCommand', () => {
  it.each([
    ['next', 0, 1],
    ['next', 2, 3],
    ['next', 3, 3],
    ['back', 3, 2],
    ['back', 0, 0],
    ['repeat', 1, 1],
  ] as const)('"%s" moves from index %i to %i with three steps', (command, stepIndex, expected) => {
    expect(applyCookCommand({ stepIndex, commandCount: 0 }, command, 3).stepIndex).toBe(expected);
  });
});
