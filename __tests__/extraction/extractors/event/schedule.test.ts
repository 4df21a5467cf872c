import { extractDraftsAsKind } from '@/extraction/extract-drafts';
import { serializeDraft } from '@/scripts/serialize-draft';
import { createInputFromText } from '@/test/screen-text';

/** The rows are captured on Wednesday 3 March 2027. */
function extractEvents(...rows: string[]) {
  return extractDraftsAsKind(createInputFromText(rows.join('\n')), 'event').map(serializeDraft);
}

/** Returns each start without its year and offset. */
function listStarts(...rows: string[]): string[] {
  return extractEvents(...rows).map(({ fields }) => String(fields.start).slice(5, 16));
}

describe('a list of events', () => {
  it('can be three sentences with a date each', () => {
    const starts = listStarts(
      '# Club news',
      'The book fair is on March 9 in the library.',
      'Our concert is on March 18 at 6pm in the hall.',
      'Photos are on March 24 before lunch.',
    );

    expect(starts).toEqual(['03-09', '03-18T18:00', '03-24']);
  });

  it('has one event for each timed entry under a date heading', () => {
    const starts = listStarts(
      '## Thursday, March 4',
      '9:00 AM | Dentist',
      '1:00 PM | Lunch with Ana',
      '## Saturday, March 6',
      '7:00 PM | Dinner party',
    );

    expect(starts).toEqual(['03-04T09:00', '03-04T13:00', '03-06T19:00']);
  });

  it('gives every row a time that is stated for all', () => {
    const starts = listStarts('All shows start at 7 PM.', '', 'June 4 - Owls', 'June 11 - Foxes');

    expect(starts).toEqual(['06-04T19:00', '06-11T19:00']);
  });

  it('can be three dates in one line, which share a time', () => {
    expect(listStarts('# Our Town', 'April 8, April 15 and April 22', '7pm')).toEqual([
      '04-08T19:00',
      '04-15T19:00',
      '04-22T19:00',
    ]);
  });

  it('leaves out the range of the season above it', () => {
    const starts = listStarts(
      '## March 6 - May 1',
      'Mar 6 | vs Hawks',
      'Mar 13 | at Owls',
      'Mar 20 | vs Foxes',
    );

    expect(starts).toEqual(['03-06', '03-13', '03-20']);
  });

  it('is not a conference with its deadlines', () => {
    const starts = listStarts(
      '# Soil Conference',
      'June 8, 2027',
      'Abstract deadline March 20',
      'Notification April 10',
      'Early bird rate May 1',
    );

    expect(starts).toEqual(['06-08']);
  });
});

describe('a weekly plan', () => {
  it('joins weekdays that are printed apart with one time', () => {
    expect(extractEvents('# Karate', 'Mondays 6pm', 'Thursdays 6pm')).toMatchObject([
      { fields: { repeatWeekdays: [1, 4] } },
    ]);
  });

  it('is one event for each time of a timetable', () => {
    expect(listStarts('# Yoga', 'Mondays 6pm', 'Saturdays 10am')).toEqual([
      '03-06T10:00',
      '03-08T18:00',
    ]);
  });

  it('is marked when am or pm is a guess', () => {
    expect(extractEvents('# Karate', 'Mondays 7:30')[0].uncertainFields).toEqual(['start']);
  });

  it('runs through the months that it names', () => {
    expect(extractEvents('# Night Market', 'Fridays 5pm, May - July', 'Elm Park')).toMatchObject([
      { fields: { start: '2027-05-07T17:00-04:00', repeatUntil: '2027-07-31' } },
    ]);
  });

  it('is not an advertisement for another weekday under one dated event', () => {
    const starts = listStarts('# Big Band', 'Saturday April 17, 7pm', 'Trivia every Tuesday');

    expect(starts).toEqual(['04-17T19:00']);
  });
});

describe('the end of a page’s event', () => {
  it('joins a labelled last day with the end of a time range', () => {
    const [{ fields }] = extractEvents(
      '# Art Fair',
      'Start date | April 9',
      'End date | April 11',
      'Time | 10:00 AM - 5:00 PM',
    );

    expect(fields.end).toBe('2027-04-11T17:00-04:00');
  });

  it('is not the end of something else', () => {
    const [{ fields }] = extractEvents('# Yoga', 'April 9, 7pm', 'Your class pass ends on May 31');

    expect(fields.end).toBeNull();
  });

  it('has a later time of the page as a suggestion', () => {
    const [{ suggestions }] = extractEvents('# Gala', 'April 9, 7pm', 'Elm Hall', 'Raffle at 10pm');

    expect(suggestions.end).toEqual(['2027-04-09T22:00-04:00']);
  });
});

test('a start is marked when the first half of its range was not read', () => {
  const [event] = extractEvents('# Open Day', 'April 9', '09X0HR -', 'Elm Hall', '16:00');

  expect(event.uncertainFields).toContain('start');
});

test('a reply’s date outranks those of the email that it quotes', () => {
  const starts = listStarts(
    '## Re: Interview',
    'Confirmed for Tuesday 16th at 2pm.',
    'On Mon, 1 Mar 2027 at 09:10, Ana wrote:',
    'Monday 15 March at 10am is possible.',
  );

  expect(starts).toEqual(['03-16T14:00']);
});

describe('a conversation’s plan', () => {
  it.each([
    ['a withdrawn change', ['can we make it 4?', '> ok', 'never mind']],
    ['a change of the writer’s own journey', ['my train was moved to 5']],
    ['a change that is refused with an excuse', ['can we do 5?', "> I'm at my aunt's, sorry"]],
  ])('keeps its time after %s', (_, messages) => {
    expect(listStarts('Tennis Sunday at 3?', '> great', ...messages, 'Message')).toEqual([
      '03-07T15:00',
    ]);
  });
});
