import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate } from '@/test/leaf-builders';
import { createQuestionContext } from '@/test/question-fixtures';
import { answerQuestion, listExampleQuestions } from '@/workflows/answer-question';
import { archiveLeaf } from '@/workflows/leaves/leaf-commands';

const NO_ANSWER = { type: 'none', leaves: [] };

describe('answerQuestion', () => {
  let context: TestContext;

  beforeAll(async () => {
    context = await createQuestionContext();
  });

  async function getDetailAnswer(question: string) {
    const answer = await answerQuestion(context, question);
    if (answer.type !== 'detail') throw new Error(`answer.type is "${answer.type}"`);
    // Some ICU versions put a narrow no-break space before "PM".
    const values = answer.facts.map(({ value }) => value.replace(/\u202f/g, ' '));
    const excerpt = answer.excerptLines.join('\n') || null;
    return { ...answer, title: answer.leaves[0].title, values, excerpt };
  }

  it.each([
    ['when is my flight to London?', 'Tue, Mar 16, 8:05 AM'],
    ['WHENS MY FLIGHT FROM LONDON', 'Fri, Apr 2, 11:00 AM London time'],
    ['how long until my flight', 'Tue, Mar 16, 8:05 AM'],
    ['how long is the flight', '7 h 40 min'],
    ['how long am i in london', '3 nights'],
    ['when do i land', 'Tue, Mar 16, 7:45 PM London time'],
    ['what time do i get to london', 'Tue, Mar 16, 7:45 PM London time'],
    ['how do i get to the festival', 'Pier 17'],
    ['when is boarding', 'Tue, Mar 16, 7:25 AM'],
    ['What’s my seat?', '22A'],
    ['seat on ba178', '22A'],
    ['what gate is my flight on tuesday', 'B31'],
    ['booking ref', 'K7Q2ZD'],
    ['which airport do i fly from', 'New York (JFK)'],
    ['whats my hotel confirmation code', 'HX4471'],
    ['when do we check-in', 'Wed, Mar 17'],
    ['when is checkout', 'Sat, Mar 20'],
    ['how much were the boots?', '$149'],
    ['how much is the train set', '$35'],
    ['wheres my package', 'Sat, Mar 13'],
    ['tracking number', '1Z999AA10123456784'],
    ["who's delivering my order", 'UPS'],
    ['what time does lupa close', 'Closed · opens 6:00 PM'],
    ['lupa’s number', '+1 212 555 0142'],
    ['where is the golden gate bakery', '1029 Grant Ave'],
    ['where’s dinner tomorrow 🍝', 'Lupa, 170 Thompson St'],
    ['when does the festival end', 'Sun, Mar 14'],
    ['joes promo code', 'SPRING20'],
    ['when does my coupon expire', 'Wed, Mar 31'],
    ['what do i need for the pancakes', '200 g flour\n2 lemons'],
    ['sunday pancakes', '200 g flour\n2 lemons'],
    ["what's next", 'Thu, Mar 11, 8:00 PM'],
  ])('answers "%s" from a field', async (question, expectedValue) => {
    expect((await getDetailAnswer(question)).values[0]).toBe(expectedValue);
  });

  it('gives the location for "where do i land"', async () => {
    expect((await getDetailAnswer('where do i land')).values).toContain('London (LHR)');
  });

  it('gives each of several requested details', async () => {
    expect((await getDetailAnswer('gate and seat')).values).toEqual(['22A', 'B31']);
  });

  it.each([
    ['how much flour in the pancakes', '200 g flour'],
    ['how many lemons', '2 lemons'],
    ['what did the dentist say', 'Bring the form\n24 March, 3pm'],
    ['whats the gate code', 'Gate code\n4412'],
    ['when do the bins go out', 'Bins go out on Thursday'],
    ['where did i park', 'Parked on level 3'],
    ["when's my dentist appointment", '24 March, 3pm'],
    ['how much is the festival', 'Tickets from $35'],
    ['is a dog allowed at the festival', 'No dogs allowed'],
  ])('answers "%s" with a line of text', async (question, expectedExcerpt) => {
    expect(await getDetailAnswer(question)).toMatchObject({ values: [], excerpt: expectedExcerpt });
  });

  it.each([
    ['what’s on this weekend?', ['Harbour Lights Festival', 'Fernwood order']],
    ['am i free on friday', ['Harbour Lights Festival']],
    ['what am i doing tmrw', ['Dinner at Lupa']],
    ['anything in the next 2 days', ['Dinner at Lupa', 'Harbour Lights Festival']],
    ['plans next week', ['New York to London', 'The Hoxton']],
    ['whats on in april', ['London to Athens']],
    ['what did i do last month', ['Dinner at Nopa']],
    ['what flights do i have', ['New York to London', 'London to Athens']],
    ['what can i cook tonight', ['Sunday lemon pancakes']],
    ['how much is my wishlist', ['Wooden train set', 'Leather Chelsea Boot']],
    ['whats open now', ['Golden Gate Bakery']],
  ])('answers "%s" with a list', async (question, expectedTitles) => {
    const leaves = expectedTitles.map((title) => ({ title }));
    expect(await answerQuestion(context, question)).toMatchObject({ type: 'list', leaves });
  });

  it.each([
    ['show my notes', 'On your tree'],
    ['what’s ripe?', 'Coming up'],
  ])('labels the list for "%s"', async (question, expectedLabel) => {
    expect(await answerQuestion(context, question)).toMatchObject({ label: expectedLabel });
  });

  it.each([
    ['when is dinner', 'Dinner at Lupa'],
    ['when is dinner at nopa', 'Dinner at Nopa'],
    ['my seat to zurich', 'Boston to Zürich'],
    ['my last flight', 'Boston to Zürich'],
  ])('takes an archived leaf only when "%s" asks for it', async (question, expectedTitle) => {
    expect((await getDetailAnswer(question)).title).toBe(expectedTitle);
  });

  it.each([
    ['what terminal', 'a terminal'],
    ["what's my seat to athens", 'a seat'],
    ['how much is dinner', 'a price'],
    ['dentist phone number', 'a phone number'],
  ])('reports the missing detail for "%s"', async (question, expectedDetail) => {
    const expected = { values: [], excerpt: null, missingDetails: [expectedDetail] };
    expect(await getDetailAnswer(question)).toMatchObject(expected);
  });

  it.each([
    'when is my flight to new york',
    'when is the flight back',
    'when is my train',
    'when is dinner on friday',
    'who is coming to dinner',
    'when is the festval',
    '"boots" (title:*',
  ])('only shows matching leaves for "%s"', async (question) => {
    expect(await answerQuestion(context, question)).toMatchObject({
      type: 'uncertain',
      reason: 'unanswered',
    });
  });

  it.each([
    'when is my flight to paris',
    'which platform',
    "what's on today",
    'what time is it',
    '???',
  ])('matches no leaf for "%s"', async (question) => {
    expect(await answerQuestion(context, question)).toEqual(NO_ANSWER);
  });
});

describe('a round trip', () => {
  it.each(['when is my return flight', 'when’s the flight back', 'when do i fly home'])(
    'answers "%s" from the return leg',
    async (question) => {
      const context = await createTestContext(PRO_SETTINGS);
      const addLeg = (originName: string, destinationName: string, date: string) =>
        addLeaf(context, {
          kind: 'trip',
          fields: {
            originName,
            destinationName,
            departAt: buildDate(date),
            bookingReference: 'K7Q2ZD',
          },
        });
      await addLeg('Boston', 'Oslo', '2027-03-13T09:00');
      const { id } = await addLeg('Oslo', 'Boston', '2027-03-20T09:00');

      expect((await answerQuestion(context, question)).leaves).toMatchObject([{ id }]);
    },
  );
});

describe('leaves that do not contribute', () => {
  const TRIP = {
    kind: 'trip',
    title: 'Boston to Oslo',
    fields: { destinationName: 'Oslo', departAt: buildDate('2027-03-13T09:00'), seat: '4F' },
  } as const;

  it.each(['flight to oslo', 'my seat', 'what is next', 'what is on this weekend', 'my flights'])(
    'takes nothing from a sensitive leaf for "%s", even when it is unlocked',
    async (question) => {
      const context = await createTestContext(PRO_SETTINGS);
      context.markLeafUnlocked((await addLeaf(context, { ...TRIP, isSensitive: true })).id);

      expect(await answerQuestion(context, question)).toEqual(NO_ANSWER);
    },
  );

  it('omits from a date range a plan that was archived before its start', async () => {
    const context = await createTestContext(PRO_SETTINGS);
    await archiveLeaf(context, (await addLeaf(context, TRIP)).id);

    expect(await answerQuestion(context, 'what is on this weekend')).toEqual(NO_ANSWER);
  });

  it('rejects on the free tier', async () => {
    const answer = answerQuestion(await createTestContext(), 'what is next');

    await expect(answer).rejects.toMatchObject({ code: 'upgradeRequired' });
  });
});

describe('listExampleQuestions', () => {
  it('returns only questions that have an answer', async () => {
    const context = await createTestContext(PRO_SETTINGS);
    const fields = { destinationName: 'Oslo', departAt: buildDate('2027-03-23T09:00') };
    await addLeaf(context, { kind: 'trip', fields });

    expect(await listExampleQuestions(context)).toEqual([
      'What’s next?',
      'When is my flight to Oslo?',
    ]);
  });
});
