import {
  collapseEventList,
  countUpcomingDates,
  listUnsavedDrafts,
  removePastEvents,
} from '@/domain/editing/draft-list';
import { buildDate, buildDraft, TEST_TIME } from '@/test/leaf-builders';

function buildGame(title: string, start: string) {
  return buildDraft({
    kind: 'event',
    title,
    fields: { start: buildDate(start), venue: 'Mill Road' },
  });
}

const { now } = TEST_TIME;
const NOTE = buildDraft({ kind: 'note' });
const PAST_GAME = buildGame('Rovers', '2027-03-06T15:00');
const FIRST_GAME = buildGame('United', '2027-03-13T15:00');
const SECOND_GAME = buildGame('Athletic', '2027-03-20T15:00');
const GAMES = [PAST_GAME, FIRST_GAME, SECOND_GAME];

describe('removePastEvents', () => {
  it('removes the past rows of a list', () => {
    expect(removePastEvents(GAMES, now)).toEqual([FIRST_GAME, SECOND_GAME]);
  });

  it('keeps a list that is wholly past', () => {
    expect(removePastEvents(GAMES, Date.parse('2027-04-01'))).toEqual(GAMES);
  });
});

describe('collapseEventList', () => {
  it('marks the note with the upcoming dates', () => {
    const [field] = collapseEventList(GAMES, NOTE, now).uncertainFields;
    expect(countUpcomingDates(field, now)).toBe(2);
  });

  it('does not mark the note when every date is past', () => {
    expect(collapseEventList(GAMES, NOTE, Date.parse('2027-04-01'))).toEqual(NOTE);
  });
});

describe('listUnsavedDrafts', () => {
  it.each([
    ['unchanged', SECOND_GAME],
    ['renamed', buildGame('Cup tie', '2027-03-20T15:00')],
    ['moved', buildGame('Athletic', '2027-03-21T12:00')],
  ])('omits the draft of a leaf that is %s', (_description, leaf) => {
    expect(listUnsavedDrafts(GAMES, [leaf], now)).toEqual([FIRST_GAME]);
  });

  it('offers nothing for a single draft, however its leaf has changed', () => {
    expect(listUnsavedDrafts([FIRST_GAME], [NOTE], now)).toEqual([]);
  });
});
