import { spawnSync } from 'node:child_process';

import { createInputFromText } from '@/test/screen-text';

const VALID_INPUT = {
  ...createInputFromText('Dinner fri 7:30?'),
  capturedAt: '2027-03-03T23:20:00Z',
};

function runExtractCommand(inputLines: string[]) {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '--silent', 'extract'], {
    input: inputLines.join('\n'),
    encoding: 'utf8',
  });
  const outputs: unknown[] = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return { status, stderr, outputs };
}

describe('the extract command', () => {
  it('prints the drafts of an input line', () => {
    expect(runExtractCommand([JSON.stringify(VALID_INPUT)])).toMatchObject({
      status: 0,
      outputs: [
        {
          drafts: [
            {
              kind: 'event',
              title: 'Dinner',
              sensitive: false,
              uncertainFields: [],
              fields: { start: '2027-03-05T19:30-05:00' },
            },
          ],
        },
      ],
    });
  });

  it('names each malformed line, and still reads the lines after it', () => {
    const inputs = [{ ...VALID_INPUT, timeZone: 'Mars' }, VALID_INPUT];
    expect(runExtractCommand(['{', ...inputs.map((input) => JSON.stringify(input))])).toMatchObject(
      {
        status: 1,
        stderr: expect.stringMatching(/input line 1: .*JSON.*\ninput line 2: timeZone: /),
        outputs: [{ drafts: [] }, { drafts: [] }, { drafts: [{ kind: 'event' }] }],
      },
    );
  });
});
