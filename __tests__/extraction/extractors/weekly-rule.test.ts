import { findRepeatWeekdays } from '@/extraction/extractors/event/weekly-rule';
import { buildDocument } from '@/extraction/layout/build-document';
import { createInputFromText } from '@/test/screen-text';

function findWeekdays(text: string): number[] {
  return findRepeatWeekdays(buildDocument(createInputFromText(`# Pottery class\n${text}`)));
}

describe('findRepeatWeekdays', () => {
  it('reads every listed day of a plan that is marked weekly', () => {
    expect(findWeekdays('Days | Tue & Fri, 7-8pm\nRepeats | Weekly')).toEqual([2, 5]);
  });

  it('reads one weekday between a start date and an end date', () => {
    expect(findWeekdays('Thursday 7-8pm\nStarts | March 11\nEnds | May 6')).toEqual([4]);
  });

  it('reads a range of weekdays beside a range of dates', () => {
    expect(findWeekdays('April 5 - April 22\nMonday - Thursday, 9-11am')).toEqual([1, 2, 3, 4]);
  });

  it('ignores the weekdays of the first and last date', () => {
    expect(findWeekdays('Thursday, March 11 - Thursday, May 6\n7-8pm')).toEqual([]);
  });
});
