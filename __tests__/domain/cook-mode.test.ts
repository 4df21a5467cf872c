import { applyCookCommand, parseCookCommand } from '@/domain/cook-mode';

describe('parseCookCommand', () => {
  it.each([
    ['next', 'next'],
    ['Go back, please.', 'back'],
    ['can you repeat that', 'repeat'],
    ['next no back', 'back'],
    ['the background is noisy', null],
    ['constructor', null],
  ])('reads "%s" as %s', (transcript, expected) => {
    expect(parseCookCommand(transcript)).toBe(expected);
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
