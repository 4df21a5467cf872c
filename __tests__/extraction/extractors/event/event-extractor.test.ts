import { extractDrafts } from '@/extraction/extract-drafts';
import { summarizeDraft } from '@/test/extraction-fixtures';
import { createInputFromText } from '@/test/screen-text';

function extractSummaries(text: string, barcodes: string[] = []) {
  return extractDrafts(createInputFromText(text, { barcodes })).map(summarizeDraft);
}

describe('a list of dated events', () => {
  const EXPECTED_ROWS = [
    { title: 'Quiz night', fields: { start: '2027-03-09T20:00-05:00', venue: 'Elm Hall' } },
    { title: 'Open mic', fields: { start: '2027-03-18T19:00-04:00', venue: 'Dock Theatre' } },
  ];

  it.each([
    ['over', '## Quiz night\nMarch 9, 8pm\nElm Hall\n\n## Open mic\nMarch 18, 7pm\nDock Theatre'],
    ['under', 'March 9, 8pm\n## Quiz night\nElm Hall\n\nMarch 18, 7pm\n## Open mic\nDock Theatre'],
  ])('gives one draft for each row with its title %s its date', (_, text) => {
    expect(extractSummaries(text)).toMatchObject(EXPECTED_ROWS);
  });

  it('omits a past row', () => {
    const drafts = extractSummaries(
      '# Club events\nFeb 20 - Winter dinner\nMar 13 - Spring fair\nApr 3 - Plant sale',
    );
    expect(drafts.map(({ title }) => title)).toEqual(['Spring fair', 'Plant sale']);
  });

  it("gives the page's title to dates that have none of their own", () => {
    const drafts = extractSummaries('^ # Spring Concert\n^ April 15, 7pm\n^ April 17, 4pm');
    expect(drafts.map(({ title }) => title)).toEqual(['Spring Concert', 'Spring Concert']);
  });

  it('reads rows that start with a month and day in digits', () => {
    expect(
      extractSummaries('# Club dates\n4/8 Quiz night\n4/15 Open house\n5/6 Team picnic'),
    ).toHaveLength(3);
  });

  it('keeps the first row apart from a long line above it', () => {
    const text =
      'These are our club dates for the spring term\nApril 8 quiz 7pm\nApril 15 dinner 6pm\nMay 6 picnic 1pm';
    expect(extractSummaries(text)).toHaveLength(3);
  });

  it('is not an event with a reply deadline', () => {
    expect(extractSummaries('# Garden party\nApril 17, 2pm\nRSVP by April 10')).toHaveLength(1);
  });
});

describe('a weekly event', () => {
  it.each([
    ['Every Thursday 6pm', [4]],
    ['Tuesdays and Thursdays, 6pm', [2, 4]],
    ['Tuesday and Thursday evenings at 6pm', [2, 4]],
    ['Every Mon, Thu & Sat at 6pm', [1, 4, 6]],
  ])('starts at the next occurrence of "%s"', (schedule, repeatWeekdays) => {
    expect(extractSummaries(`# Pottery class\n${schedule}\nElm Hall`)).toMatchObject([
      { fields: { start: '2027-03-04T18:00-05:00', repeatWeekdays } },
    ]);
  });

  it('lasts one session and repeats until the end of its range', () => {
    const [{ fields }] = extractSummaries('# Pottery class\nFridays 6-8pm\nFebruary 12 - April 16');
    expect(fields).toMatchObject({
      start: '2027-03-05T18:00-05:00',
      end: '2027-03-05T20:00-05:00',
      repeatUntil: '2027-04-16',
    });
  });

  it.each([
    ['Days | Tue & Fri, 7-8pm\nRepeats | Weekly', [2, 5]],
    ['Thursday 7pm\nStarts | March 11\nEnds | May 6', [4]],
    ['April 5 - April 22\nMonday - Thursday, 9-11am', [1, 2, 3, 4]],
    ['April 5 - May 28\nMWF 9-11am', [1, 3, 5]],
    ['Thursday, March 11 - Thursday, May 6\n7-8pm', []],
  ])('reads the unmarked weekdays of %j as %j', (schedule, repeatWeekdays) => {
    expect(extractSummaries(`# Pottery class\n${schedule}`)).toMatchObject([
      { fields: { repeatWeekdays } },
    ]);
  });

  it.each([
    ['4 Fridays starting March 12\n6pm', '2027-04-02'],
    ['Mondays and Fridays 6pm\n5 sessions from March 8', '2027-03-22'],
    ['Every Friday 6pm\nFinal session: April 9', '2027-04-09'],
    ['March 5, 6pm\nWeekly on Friday, until Apr 30, 2027', '2027-04-30'],
  ])('repeats %j until %s', (schedule, repeatUntil) => {
    expect(extractSummaries(`# Pottery class\n${schedule}`)).toMatchObject([
      { fields: { repeatUntil } },
    ]);
  });

  it('skips this week when it starts next week', () => {
    const [{ fields }] = extractSummaries('# Pottery class\nFridays 6pm, starting next week');
    expect(fields.start).toBe('2027-03-12T18:00-05:00');
  });

  it('is not one night of a series that is named after a weekday', () => {
    expect(
      extractSummaries('# Jazz Fridays\nMarch 12, 9pm\nElm Hall')[0].fields.repeatWeekdays,
    ).toEqual([]);
  });
});

describe('a calendar barcode', () => {
  const createPayload = (...lines: string[]) =>
    ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');

  it('outranks the recognised text', () => {
    const payload = createPayload(
      'SUMMARY:Seeds\\, soil and tea',
      'DTSTART:20270410T140000Z',
      'LOCATION:Elm Hall',
    );
    expect(extractSummaries('# Garden talk\nApril 1', [payload])).toMatchObject([
      {
        title: 'Seeds, soil and tea',
        fields: { start: '2027-04-10T10:00-04:00', venue: 'Elm Hall' },
      },
    ]);
  });

  it('ends a whole-day event on the day before DTEND', () => {
    const payload = createPayload('DTSTART;VALUE=DATE:20270410', 'DTEND;VALUE=DATE:20270413');
    expect(extractSummaries('', [payload])[0].fields.end).toBe('2027-04-12');
  });

  it('uses the zone that TZID names', () => {
    const payload = createPayload('DTSTART;TZID=Europe/Paris:20270410T140000');
    expect(extractSummaries('', [payload])[0].fields.start).toBe('2027-04-10T14:00+02:00');
  });
});

describe('an event', () => {
  const PAGE = '# Spring Concert\nSaturday, April 17, 7pm\nElm Hall';

  it('has the link of a video meeting', () => {
    const [{ fields }] = extractSummaries(
      '# Budget meeting\nApril 14, 2pm\nhttps://us02web.zoom.us/j/8124411',
    );
    expect(fields.meetingUrl).toBe('https://us02web.zoom.us/j/8124411');
  });

  it('has no meeting link for another site', () => {
    expect(
      extractSummaries(`${PAGE}\nhttps://example.com/zoom.us/j/1`)[0].fields.meetingUrl,
    ).toBeNull();
  });

  it.each([
    ['880012345678', true],
    ['https://example.com/tickets', false],
  ])('with the barcode %s has isTicket %s', (payload, isTicket) => {
    expect(extractSummaries(PAGE, [payload])[0].isTicket).toBe(isTicket);
  });

  it('suggests the door time as another start', () => {
    const [{ suggestions }] = extractSummaries(`${PAGE}\nDoors 6:15pm`);
    expect(suggestions.start).toMatchObject([{ date: '2027-04-17', time: '18:15' }]);
  });

  it("takes the zone of its address's city", () => {
    expect(extractSummaries(`${PAGE}\n8 Mill Road, London N1 7GU`)[0].fields.start).toBe(
      '2027-04-17T19:00+01:00',
    );
  });
});
