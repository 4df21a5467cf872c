import type { Leaf } from '@/domain/leaves/leaf';
import { DAY_MS } from '@/domain/time/duration';
import { CHALLENGES } from '@/domain/weekly-challenge';
import { addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, type DraftOptions } from '@/test/leaf-builders';
import { archiveLeaf, markRecipeMade, restoreLeaf } from '@/workflows/leaves/leaf-commands';
import { getWeeklyChallenge } from '@/workflows/weekly-challenge';

const RECIPE: DraftOptions = { kind: 'recipe', fields: { steps: ['Boil.'] } };

describe('getWeeklyChallenge', () => {
  let context: TestContext;

  async function addThreeNotes(): Promise<Leaf[]> {
    const notes: Leaf[] = [];
    while (notes.length < 3) notes.push(await addLeaf(context, { kind: 'note' }));
    return notes;
  }

  beforeEach(async () => {
    context = await createTestContext(PRO_SETTINGS);
  });

  it('selects a challenge that the leaves make possible', async () => {
    await addLeaf(context, RECIPE);

    expect(await getWeeklyChallenge(context)).toMatchObject({
      ...CHALLENGES.cookRecipe,
      completedCount: 0,
    });
  });

  it.each<[string, DraftOptions]>([
    ['a recipe without steps', { kind: 'recipe' }],
    ['a sensitive recipe', { ...RECIPE, isSensitive: true }],
    [
      'an event that ends within the week',
      { kind: 'event', fields: { start: buildDate('2027-03-11') } },
    ],
  ])('falls back to importing when the only leaf is %s', async (_description, draft) => {
    await addLeaf(context, draft);

    expect(await getWeeklyChallenge(context)).toMatchObject(CHALLENGES.importLeaves);
  });

  it.each([
    ['2027-03-14T23:59:00-04:00', CHALLENGES.importLeaves],
    ['2027-03-15T00:00:00-04:00', CHALLENGES.cookRecipe],
  ])('keeps the challenge until local Monday starts: %s', async (time, expectedChallenge) => {
    await getWeeklyChallenge(context);
    await addLeaf(context, RECIPE);
    context.services.clock.setTime(time);

    expect(await getWeeklyChallenge(context)).toMatchObject(expectedChallenge);
  });

  it('rotates to another possible challenge in the next week', async () => {
    await addLeaf(context, RECIPE);
    await addLeaf(context, { kind: 'place' });
    const { title } = await getWeeklyChallenge(context);
    context.services.clock.advanceTime(7 * DAY_MS);

    expect((await getWeeklyChallenge(context)).title).not.toBe(title);
  });

  it('is completed by the matching action', async () => {
    await markRecipeMade(context, (await addLeaf(context, RECIPE)).id);

    expect(await getWeeklyChallenge(context)).toMatchObject({
      completedCount: 1,
      isCompleted: true,
    });
  });

  it('does not count an action of the previous week', async () => {
    await markRecipeMade(context, (await addLeaf(context, RECIPE)).id);
    context.services.clock.advanceTime(7 * DAY_MS);

    expect((await getWeeklyChallenge(context)).completedCount).toBe(0);
  });

  it('does not count an archiving that was undone', async () => {
    const [firstNote, secondNote] = await addThreeNotes();
    await getWeeklyChallenge(context);
    await archiveLeaf(context, firstNote.id);
    await archiveLeaf(context, secondNote.id);
    await restoreLeaf(context, secondNote.id);

    expect((await getWeeklyChallenge(context)).completedCount).toBe(1);
  });
});
