import { AppError } from '@/domain/app-error';
import { describeError } from '@/domain/log-entry';

const USER_TEXT = 'Marlowe 7305';

describe('describeError', () => {
  it.each<[string, unknown]>([
    ['a message', new Error(`Cannot open file:///photos/${USER_TEXT}.png`)],
    ['a cause', new AppError('corruptImage', 'Failed', { cause: new Error(USER_TEXT) })],
    ['a thrown string', USER_TEXT],
    ['a name', Object.assign(new Error('Failed'), { name: USER_TEXT })],
    ['a code', Object.assign(new Error('Failed'), { code: USER_TEXT })],
    ['a message that resembles a stack', new Error('Dinner\n    at Marlowe (table:7:30)')],
  ])('omits user text in %s', (_source, error) => {
    expect(describeError(error)).not.toMatch(/Marlowe|7305/);
  });

  it('keeps the class and code of an error and its cause', () => {
    const cause = Object.assign(new TypeError('Failed'), { code: 'ERR_FILE_NOT_READABLE' });

    const description = describeError(new AppError('corruptImage', 'Failed', { cause }));

    expect(description).toMatch(
      /^AppError: corruptImage\n.*Caused by TypeError: ERR_FILE_NOT_READABLE/s,
    );
  });

  it('names a missing native module and its position in a Hermes bundle', () => {
    const error = new Error("Cannot find native module 'NableafBilling'");
    error.stack = `Error: ${error.message}\n    at getModule (address at /app/main.jsbundle:1:4096)`;

    expect(describeError(error)).toBe('Error: Cannot find native module\n  at getModule 1:4096');
  });
});
