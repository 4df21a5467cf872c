import { extractDraftsAsKind } from '@/extraction/extract-drafts';
import { serializeDraft } from '@/scripts/serialize-draft';
import { createInputFromText } from '@/test/screen-text';

function extractEvent(text: string) {
  return serializeDraft(extractDraftsAsKind(createInputFromText(text), 'event')[0]);
}

function listStarts(text: string) {
  const drafts = extractDraftsAsKind(createInputFromText(text), 'event');
  return drafts.map((draft) => serializeDraft(draft).fields.start);
}

describe('the start of a poster', () => {
  it.each([
    'Z4 APR\n7pm',
    '24 Apri] 2027\n7pm',
    '24™ April\n7pm',
    'APRIL 24T\n7pm',
    'APRIL 241 7 PM',
    'Saturday,April24th7pm',
    '24THAPRIL2027\n7PMONWARDS',
    '4/24/20277:00 PM',
    '24 A P R I L\n7PN',
    'April 24\n7：00 PM',
    'SAT AFR 24\n7pm',
    'SAT\n4.24\n7pm',
    '24_4_2027\n7:0 PM',
    '24 April\n19.00',
    '24.4.2027, 19 h',
    'Date: 2027-04-24 00:00:00\nTime: 19:00',
    '04124127\n7pm',
    'APRIL 2417-9PM',
    '24.0 4 .2027\n7pm',
    '4.24\n7pm',
    'Sat 4/ 24, 7pm',
    'April 24\n7-00 p.m.',
    'April 24\n19OOHRS',
    'April 24\n7p-9:30p',
    'April 24\n4p PT / 7p ET',
    '24 April\n19.00\nBox office open 10am-5pm',
  ])('is read from %j', (date) => {
    expect(extractEvent(`# Lantern Walk\nElm Park\n${date}`).fields.start).toBe(
      '2027-04-24T19:00-04:00',
    );
  });

  it.each([
    'FRI23-SUN25APR',
    '23.04-25.04',
    '23-25/04/2027',
    '4/23-4/25',
    'April 23, 24, 25',
    '23RD 24TH 25TH APRIL',
    '23 · 24 · 25 April 2027',
    '23.24.25 APRIL',
    '23 April\n25 April 2027',
    '23.04\n25.04.2027',
    'APR | APR\n23 | 25',
  ])('is the first of the days in %j', (days) => {
    expect(extractEvent(`# Lantern Walk\nElm Park\n${days}`).fields).toMatchObject({
      start: '2027-04-23',
      end: '2027-04-25',
    });
  });

  it.each([
    '7PM Doors 8PM Show',
    '7PM Doors\n8PM Show',
    '7:00 PM - Doors open\n8:00 PM - Concert',
    'Doors 7 / Show 8',
    'Doors at 7, music at 8',
  ])('is the show time in %j', (times) => {
    const { fields } = extractEvent(`# Paper Moons\nApril 24\n${times}`);
    expect(fields.start).toBe('2027-04-24T20:00-04:00');
  });

  it('does not take a price as its time', () => {
    expect(extractEvent('# Lantern Walk\n24 April\n$15.00').fields.start).toBe('2027-04-24');
  });

  it('is not a date with the label of something else', () => {
    const { fields } = extractEvent('# River Run\nKit pickup: April 22-23\nApril 24\nElm Park');
    expect(fields.start).toBe('2027-04-24');
  });
});

describe('the end of a page’s event', () => {
  it.each([
    'Saturday, April 24\n8:00 PM - Apr 25, 1:00 AM',
    '24 Apr 2027 20:00 - 25 Apr 2027\n01:00',
  ])('is on the next day in %j', (dates) => {
    expect(extractEvent(`# Paper Moons\nElm Hall\n${dates}`).fields).toMatchObject({
      start: '2027-04-24T20:00-04:00',
      end: '2027-04-25T01:00-04:00',
    });
  });

  it('is a much later date on the line under the start', () => {
    expect(extractEvent('# Paper Moons\nApril 23\nJune 28').fields.end).toBe('2027-06-28');
  });

  it.each(['2pm & 7pm', '9pm\nFree till 11pm'])('is not the second time in %j', (times) => {
    expect(extractEvent(`# Paper Moons\nApril 24\n${times}`).fields.end).toBeNull();
  });
});

describe('a weekday whose day number was not joined to it', () => {
  it('is in the month that the poster prints', () => {
    const { fields } = extractEvent('# Lantern Walk\nAPRIL\nSATURDAY\n7pm');
    expect(fields.start).toBe('2027-04-03T19:00-04:00');
  });

  it('offers the later weeks of that month', () => {
    const { suggestions } = extractEvent('# Lantern Walk\nAPRIL\nSATURDAY');
    expect(suggestions.start).toEqual(['2027-04-10', '2027-04-17', '2027-04-24']);
  });

  it('takes the week of a number beside it', () => {
    expect(extractEvent('# Lantern Walk\nSAT\n20TH\nElm Park').fields.start).toBe('2027-03-20');
  });
});

describe('a time outside a list whose rows have none', () => {
  it('is the time of every row', () => {
    const starts = listStarts('# Concerts\n7pm at Elm Park\nJune 5 - The Owls\nJune 12 - Fox Trio');
    expect(starts).toEqual(['2027-06-05T19:00-04:00', '2027-06-12T19:00-04:00']);
  });
});

describe('day numbers under a month heading', () => {
  it.each([
    'APRIL\n2 | Quiz Night\n10 | Paper Moons\nMAY\n7 | Open Mic',
    "What's on in April\nFri 2 Quiz Night\nSat 10 Paper Moons\nMay\nFri 7 Open Mic",
    'April 2027\n2nd Quiz Night\n10th Paper Moons\nMay 2027\n7th Open Mic',
  ])('give an event each in %j', (rows) => {
    expect(listStarts(`# Elm Hall\n${rows}`)).toEqual(['2027-04-02', '2027-04-10', '2027-05-07']);
  });

  it('are no list unless they ascend', () => {
    expect(listStarts('# Elm Fair\nAPRIL\n24\n3 stages\n2 bars')).toEqual(['2027-04-24']);
  });
});

describe('the title of a poster', () => {
  it.each([
    ['joins stacked words', '^ # PAPER\n^ # MOONS', 'PAPER MOONS'],
    [
      'includes an unfinished line over it',
      'A workshop on\n# Natural Dyes',
      'A workshop on Natural Dyes',
    ],
    ['leaves out the presenter', '## Owl Records presents\n# Paper Moons', 'Paper Moons'],
    ['joins the teams of a match', 'Owls | ^ vs | > Foxes', 'Owls vs Foxes'],
    ['leaves out a predicate', '# Lantern Festival is back', 'Lantern Festival'],
    [
      'can be a quotation',
      'Come to our talk, "Mapping the Deep", with a guest.',
      'Mapping the Deep',
    ],
  ])('%s', (_, heading, title) => {
    expect(extractEvent(`${heading}\n\nApril 24, 7pm\nElm Hall\nFree entry`).title).toBe(title);
  });
});

describe('the venue of a poster', () => {
  it.each([
    ['joins a wrapped name', 'Alder\n+ Chapel', 'Alder Chapel'],
    ['keeps the branch of a chain', 'Elm Clinic - Midtown', 'Elm Clinic - Midtown'],
    ['has no zero for a letter', 'GL0BE THEATRE', 'GLOBE THEATRE'],
    ['is not the street of the address', 'Lindenstraße 12', null],
    ['is not a label', 'Location\n12 Mill Road', null],
    ['is not the recipient of an email', 'To: Rosa Quintero', null],
  ])('%s', (_, text, venue) => {
    expect(extractEvent(`# Paper Moons\nApril 24, 7pm\n${text}`).fields.venue).toBe(venue);
  });
});

describe('a calendar barcode on a poster', () => {
  it('gives an end from its duration', () => {
    const barcodes = ['BEGIN:VEVENT\nDTSTART:20270424T190000\nDURATION:PT1H30M\nEND:VEVENT'];
    const [draft] = extractDraftsAsKind({ ...createInputFromText('Scan me'), barcodes }, 'event');
    expect(serializeDraft(draft).fields.end).toBe('2027-04-24T20:30-04:00');
  });
});

describe('a weekly rule on a poster', () => {
  it.each([
    ['Tue/Thu 7am weekly', [2, 4]],
    ['Wednesday evenings at 7:30', [3]],
    ['April 8-24\nNo show Mondays', []],
  ])('is read from %j as the weekdays %j', (text, weekdays) => {
    expect(extractEvent(`# Paper Moons\n${text}\nElm Hall`).fields.repeatWeekdays).toEqual(
      weekdays,
    );
  });
});
