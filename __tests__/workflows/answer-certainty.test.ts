import { upsertLeaf } from '@/database/leaf-repository';
import { DAY_MS } from '@/domain/time/duration';
import { createTestContext, PRO_SETTINGS } from '@/test/create-test-context';
import { buildDate, buildLeaf, TEST_TIME, type LeafOptions } from '@/test/leaf-builders';
import { answerQuestion } from '@/workflows/answer-question';

/** Asks on Wednesday 10 March 2027 at 10:00. */
async function askQuestion(question: string, leaves: LeafOptions[]) {
  const context = await createTestContext(PRO_SETTINGS);
  for (const [index, options] of leaves.entries()) {
    await upsertLeaf(context.database, buildLeaf({ ...options, id: `leaf-${index}` }));
  }
  const answer = await answerQuestion(context, question);
  const facts = answer.type === 'detail' ? answer.facts : [];
  return {
    ...answer,
    titles: answer.leaves.map(({ title }) => title),
    values: facts.map(({ value }) => value.replace(/\s/g, ' ')),
  };
}

function buildEvent(title: string, start: string): LeafOptions {
  return { kind: 'event', title, fields: { start: buildDate(start) } };
}

function buildNote(lines: string[], deadline?: string): LeafOptions {
  const text = lines.join('\n');
  return {
    kind: 'note',
    title: lines[0],
    rawText: text,
    fields: { text, deadline: deadline ? buildDate(deadline) : null },
  };
}

function buildParcel(title: string, date: string): LeafOptions {
  return { kind: 'parcel', title, fields: { expectedDate: buildDate(date) } };
}

const LUNCH = buildEvent('Lunch', '2027-03-13T13:00');

describe('a leaf that only shares words with the question', () => {
  const PROMOTION: LeafOptions = {
    kind: 'code',
    title: 'Free delivery to your door',
    rawText: 'Use code FRESH10',
    fields: { codeText: 'FRESH10' },
  };

  it.each(['what’s the door code', 'code for the front door'])(
    'gives no discount code for "%s"',
    async (question) => {
      expect((await askQuestion(question, [PROMOTION])).type).toBe('uncertain');
    },
  );

  it('does not hide the leaf that answers', async () => {
    const answer = await askQuestion('what’s the door code', [
      PROMOTION,
      buildNote(['Flat', 'Door code is 4412']),
    ]);

    expect(answer).toMatchObject({ excerptLines: ['Door code is 4412'] });
  });

  it('does not give the venue of a lunch as the address of a guest', async () => {
    const lunch: LeafOptions = {
      kind: 'event',
      title: 'Lunch with Mum',
      fields: { venue: 'Lupa' },
    };

    expect((await askQuestion('what’s Mum’s address', [lunch])).type).toBe('uncertain');
  });

  it('does not give the date of a party as the birthday of its sender', async () => {
    const party = { ...buildEvent('Jo’s birthday', '2027-03-27'), rawText: 'Sam\nCome along!' };

    expect((await askQuestion('when is Sam’s birthday', [party])).type).toBe('uncertain');
  });
});

describe('quoted text', () => {
  it('has every item of a list', async () => {
    const items = 'Passport Charger Adapter Shirts Raincoat Toothbrush Book Meds Hat'.split(' ');

    const answer = await askQuestion('what’s on my packing list', [
      buildNote(['Packing list', ...items]),
    ]);

    expect(answer).toMatchObject({ excerptLines: items });
  });

  it('has the items from a heading to the next one', async () => {
    const note = buildNote(['Jobs', 'Groceries:', 'milk', 'eggs', 'Hardware:', 'screws']);

    expect(await askQuestion('what groceries do I need', [note])).toMatchObject({
      excerptLines: ['Groceries:', 'milk', 'eggs'],
    });
  });

  it('has each of several amounts with its label', async () => {
    const amounts = ['Previous balance', '$80.00', 'Amount due', '$142.10'];

    const answer = await askQuestion('how much is the gas bill', [
      buildNote(['Gas bill', ...amounts]),
    ]);

    expect(answer).toMatchObject({ excerptLines: amounts });
  });
});

describe('past and future', () => {
  it('lists the parcels that are still due', async () => {
    const parcels = [
      buildParcel('Beans', '2027-03-09'),
      buildParcel('Shoes', '2027-03-15'),
      buildParcel('Lamp', '2027-03-12'),
    ];

    expect(await askQuestion('when does my parcel arrive', parcels)).toMatchObject({
      reason: 'ambiguous',
      titles: ['Lamp', 'Shoes'],
    });
  });

  it('does not give a restored past event as the next one', async () => {
    const dinner = { ...buildEvent('Dinner', '2027-02-20T19:00'), restoredAt: TEST_TIME.now };

    expect((await askQuestion('what’s next', [dinner])).type).toBe('none');
  });

  it('does not answer from a past event when an upcoming one also matches', async () => {
    const checkUp = { ...buildEvent('Check-up', '2027-03-12'), rawText: 'See your dentist' };

    const answer = await askQuestion('when is the dentist', [
      buildEvent('Dentist', '2026-09-02'),
      checkUp,
    ]);

    expect(answer).toMatchObject({ reason: 'ambiguous', titles: ['Check-up', 'Dentist'] });
  });

  it.each([
    ['what’s on Saturday morning', ['Swim']],
    ['what’s on Saturday afternoon', ['Lunch']],
    ['am I free on Saturday night', []],
    ['anything before noon on Saturday', ['Swim']],
    ['am I busy on Saturday at 2', ['Lunch']],
    ['anything at 8 on Saturday', ['Swim', 'Lunch']],
    ['what did I do on Saturday', ['Parkrun']],
  ])('answers "%s" with %j', async (question, expectedTitles) => {
    const events = [
      LUNCH,
      buildEvent('Swim', '2027-03-13T08:00'),
      buildEvent('Parkrun', '2027-03-06T09:00'),
    ];

    expect((await askQuestion(question, events)).titles).toEqual(expectedTitles);
  });

  it('takes the day of the screenshot when the question is about saving', async () => {
    const lunch = { ...LUNCH, capturedAt: TEST_TIME.now - DAY_MS };

    const answer = await askQuestion('what did I save yesterday', [
      lunch,
      buildEvent('Quiz', '2027-03-09'),
    ]);

    expect(answer.titles).toEqual(['Lunch']);
  });
});

describe('the time to leave', () => {
  it('is that of the leave reminder, before the start', async () => {
    expect((await askQuestion('when should I leave', [LUNCH])).values).toEqual([
      'Sat, Mar 13, 12:20 PM',
      'Sat, Mar 13, 1:00 PM',
    ]);
  });

  it.each(['2027-03-10T09:00', '2027-03-11'])(
    'skips an event at %s, which has begun or has no time',
    async (start) => {
      const answer = await askQuestion('when should I leave', [buildEvent('Fair', start), LUNCH]);

      expect(answer.values[0]).toBe('Sat, Mar 13, 12:20 PM');
    },
  );

  it('is unknown for a flight', async () => {
    const answer = await askQuestion('when do I need to leave for the airport', [
      { kind: 'trip', fields: { departAt: buildDate('2027-03-16T08:05') } },
    ]);

    expect(answer).toMatchObject({ missingDetails: ['a time to leave'] });
  });
});

describe('deadlines, weekly events, stays and car hire', () => {
  const LEAVES: LeafOptions[] = [
    buildNote(['Gas bill'], '2027-03-18'),
    buildNote(['Paint colours']),
    {
      kind: 'event',
      title: 'Yoga',
      fields: { start: buildDate('2027-02-04T18:30'), repeatWeekdays: [4] },
    },
    {
      kind: 'trip',
      title: 'The Hoxton',
      rawText: 'Breakfast 7:00 - 10:30',
      fields: { mode: 'stay', address: '199 High Holborn', departAt: buildDate('2027-04-02') },
    },
    {
      kind: 'trip',
      title: 'Hertz',
      fields: { mode: 'car', departAt: buildDate('2027-04-03'), arriveAt: buildDate('2027-04-06') },
    },
    { kind: 'parcel', title: 'Lamp', fields: { isDelivered: true } },
  ];

  it.each([
    ['when is the bill due', 'Thu, Mar 18'],
    ['when is my yoga class', 'Thu, Mar 11, 6:30 PM'],
    ['when is yoga next week', 'Thu, Mar 18, 6:30 PM'],
    ['hotel address', '199 High Holborn'],
    ['when do I pick up the car', 'Sat, Apr 3'],
    ['when do I return the car', 'Tue, Apr 6'],
    ['when is the car due back', 'Tue, Apr 6'],
    ['has the lamp arrived', 'Delivered'],
  ])('answers "%s" with %s', async (question, expectedValue) => {
    expect((await askQuestion(question, LEAVES)).values[0]).toBe(expectedValue);
  });

  it.each([
    ['what’s due next week', ['Gas bill']],
    ['what’s on next week', ['Yoga', 'Gas bill']],
    ['what’s on on Friday', []],
    ['anything overdue', []],
  ])('answers "%s" with %j', async (question, expectedTitles) => {
    expect((await askQuestion(question, LEAVES)).titles).toEqual(expectedTitles);
  });

  it('does not give the check-in as the time of breakfast', async () => {
    expect(await askQuestion('what time is breakfast at the hotel', LEAVES)).toMatchObject({
      values: [],
      excerptLines: ['Breakfast 7:00 - 10:30'],
    });
  });
});

describe('secrets', () => {
  const NETWORK: LeafOptions = {
    kind: 'code',
    isSensitive: true,
    visibleLabel: 'Attic Wi-Fi',
    rawText: 'Password: xyzzy',
    fields: { codeType: 'wifi', codeText: 'xyzzy' },
  };

  it.each(['what’s the wifi', 'Wi-Fi password?', 'password for the attic wifi'])(
    'finds a sensitive leaf by its label for "%s", without its content',
    async (question) => {
      const answer = await askQuestion(question, [NETWORK]);

      expect(answer).toMatchObject({ reason: 'sensitive', titles: ['Attic Wi-Fi'] });
      expect(JSON.stringify(answer)).not.toContain('xyzzy');
    },
  );

  it('does not find a sensitive leaf by its content', async () => {
    expect((await askQuestion('xyzzy', [NETWORK])).type).toBe('none');
  });

  it('does not answer from another leaf when a sensitive one fits as well', async () => {
    const answer = await askQuestion('what’s the wifi', [
      NETWORK,
      { kind: 'code', title: 'Café', fields: { codeType: 'wifi', networkName: 'Café' } },
    ]);

    expect(answer).toMatchObject({ reason: 'sensitive', titles: ['Attic Wi-Fi', 'Café'] });
  });

  it('does not quote the booking PIN of a stay that is not sensitive', async () => {
    const answer = await askQuestion('what’s the hotel PIN', [
      {
        kind: 'trip',
        rawText: 'Confirmation number 4471902\nPIN code: 7305',
        fields: { mode: 'stay', departAt: buildDate('2027-04-02') },
      },
    ]);

    expect(JSON.stringify(answer)).not.toContain('7305');
  });
});
