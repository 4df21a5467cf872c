import type { Leaf } from '@/domain/leaves/leaf';
import { DAY_MS, SECOND_MS } from '@/domain/time/duration';
import { CHALLENGES } from '@/domain/weekly-challenge';
import { addEvent, addLeaf } from '@/test/add-leaf';
import { createTestContext, PRO_SETTINGS, type TestContext } from '@/test/create-test-context';
import { buildDate, type DraftOptions } from '@/test/leaf-builders';
import { performPrimaryAction } from '@/workflows/leaf-actions/perform-primary-action';
import { deleteLeaves } from '@/workflows/leaves/delete-leaf';
import { archiveLeaf, markRecipeMade, restoreLeaf } from '@/workflows/leaves/leaf-commands';
import { resolveProduct } from '@/workflows/product-resolution';
import { getWeeklyChallenge, startWeeklyChallenge } from '@/workflows/weekly-challenge';

const RECIPE: DraftOptions = { kind: 'recipe', fields: { steps: ['Boil.'] } };
const CALENDAR_ACTION = { type: 'calendar', label: 'Add to calendar' } as const;

describe('startWeeklyChallenge', () => {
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

    expect(await startWeeklyChallenge(context)).toMatchObject({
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

    expect(await startWeeklyChallenge(context)).toMatchObject(CHALLENGES.importLeaves);
  });

  it.each([
    ['2027-03-14T23:59:00-04:00', CHALLENGES.importLeaves],
    ['2027-03-15T00:00:00-04:00', CHALLENGES.cookRecipe],
  ])('keeps the challenge until local Monday starts: %s', async (time, expectedChallenge) => {
    await startWeeklyChallenge(context);
    await addLeaf(context, RECIPE);
    context.services.clock.setTime(time);

    expect(await startWeeklyChallenge(context)).toMatchObject(expectedChallenge);
  });

  it('rotates to another possible challenge in the next week', async () => {
    await addLeaf(context, RECIPE);
    await addLeaf(context, { kind: 'place' });
    const { title } = await startWeeklyChallenge(context);
    context.services.clock.advanceTime(7 * DAY_MS);

    expect((await startWeeklyChallenge(context)).title).not.toBe(title);
  });

  it.each<[string, DraftOptions]>([
    ['one', RECIPE],
    ['no', { kind: 'note' }],
  ])('does not repeat when the leaves make %s challenge possible', async (_description, draft) => {
    await addLeaf(context, draft);
    const { title } = await startWeeklyChallenge(context);
    context.services.clock.advanceTime(7 * DAY_MS);

    expect((await startWeeklyChallenge(context)).title).not.toBe(title);
  });

  it('does not ask for an event that is already in the calendar', async () => {
    const { id } = await addEvent(context, 'Concert', '2027-04-20');
    await performPrimaryAction(context, id, CALENDAR_ACTION);

    expect(await startWeeklyChallenge(context)).toMatchObject(CHALLENGES.importLeaves);
  });

  it('does not count an event that is added to the calendar again', async () => {
    const { id } = await addEvent(context, 'Concert', '2027-04-20');
    await addEvent(context, 'Dinner', '2027-04-22');
    await performPrimaryAction(context, id, CALENDAR_ACTION);
    context.services.clock.advanceTime(SECOND_MS);
    await startWeeklyChallenge(context);
    await performPrimaryAction(context, id, CALENDAR_ACTION);

    expect(await startWeeklyChallenge(context)).toMatchObject({
      ...CHALLENGES.scheduleEvent,
      completedCount: 0,
    });
  });

  it('is not started by getWeeklyChallenge', async () => {
    await getWeeklyChallenge(context);
    await addThreeNotes();
    context.services.clock.advanceTime(SECOND_MS);

    expect((await startWeeklyChallenge(context)).completedCount).toBe(0);
  });

  describe('after a purchase is undone', () => {
    let leafId: string;

    beforeEach(async () => {
      leafId = (await addLeaf(context, { kind: 'product' })).id;
      await startWeeklyChallenge(context);
      await resolveProduct(context, leafId, 'purchased');
      await restoreLeaf(context, leafId);
    });

    it('does not count it', async () => {
      expect((await startWeeklyChallenge(context)).completedCount).toBe(0);
    });

    it('does not count it once the product is deleted', async () => {
      await deleteLeaves(context, [leafId]);

      expect((await startWeeklyChallenge(context)).completedCount).toBe(0);
    });
  });

  it('is completed by the matching action', async () => {
    const { id } = await addLeaf(context, RECIPE);
    await startWeeklyChallenge(context);
    await markRecipeMade(context, id);

    expect(await startWeeklyChallenge(context)).toMatchObject({
      completedCount: 1,
      isCompleted: true,
    });
  });

  it('does not count an action from before the start', async () => {
    await markRecipeMade(context, (await addLeaf(context, RECIPE)).id);
    context.services.clock.advanceTime(SECOND_MS);

    expect((await startWeeklyChallenge(context)).completedCount).toBe(0);
  });

  it('does not count an archiving that was undone', async () => {
    const [firstNote, secondNote] = await addThreeNotes();
    await startWeeklyChallenge(context);
    await archiveLeaf(context, firstNote.id);
    await archiveLeaf(context, secondNote.id);
    await restoreLeaf(context, secondNote.id);

    expect((await startWeeklyChallenge(context)).completedCount).toBe(1);
  });
});
