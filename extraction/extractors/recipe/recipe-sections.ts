import { foldText } from '@/domain/words';
import type { ListLine } from '@/extraction/extractors/recipe/list-items';
import {
  BULLET,
  CLOSING_HEADING,
  INGREDIENTS_HEADING,
  INSTRUCTION,
  INTERFACE_TEXT,
  MEASURED_INGREDIENT,
  QUANTITY,
  STEP_NUMBER,
  STEPS_HEADING,
} from '@/extraction/extractors/recipe/recipe-patterns';
import { getWidth } from '@/extraction/layout/box';
import { parseAddressBar } from '@/extraction/layout/page-link';
import { joinText } from '@/extraction/layout/rows';
import type { ScreenDocument, TextLine, TextRow } from '@/extraction/layout/screen-document';

interface RecipeSections {
  ingredientLines: ListLine[];
  stepLines: ListLine[];
}

/** In image widths. */
const PAGE_WRAP_EDGE = 0.86;
const MIN_PROSE_LENGTH = 28;
const ADVERTISEMENT = /^(?:advertisement|sponsored|ad)$/i;
const INLINE_HEADING = /^(ingredients|method|directions|instructions): (.{8,})$/i;
const EXPLICIT_STEP = /^(?:step ?\d|1[.)] (?:[a-z]+,? ){4})/i;

function isHeading(row: TextRow, heading: RegExp): boolean {
  return row.lines.some(({ text }) => heading.test(foldText(text)) && !text.endsWith('.'));
}

function hasBothHeadings(row: TextRow): boolean {
  return isHeading(row, INGREDIENTS_HEADING) && isHeading(row, STEPS_HEADING);
}

function isContent(row: TextRow, previousRow?: TextRow): boolean {
  if (ADVERTISEMENT.test(row.text)) return false;
  if (isHeading(row, INGREDIENTS_HEADING) || isHeading(row, STEPS_HEADING)) return true;
  const isAdvertised =
    ADVERTISEMENT.test(previousRow?.text ?? '') &&
    !BULLET.test(row.text) &&
    !MEASURED_INGREDIENT.test(row.text) &&
    !/^\d[.)]/.test(row.text) &&
    !isInstruction(row);
  return !isAdvertised && !INTERFACE_TEXT.test(row.text) && parseAddressBar(row.text) === null;
}

function isListItem({ text }: TextRow): boolean {
  return BULLET.test(text) || QUANTITY.test(text);
}

function isInstruction({ text }: TextRow): boolean {
  if (EXPLICIT_STEP.test(text)) return true;
  const sentence = text.replace(BULLET, '').replace(STEP_NUMBER, '');
  return INSTRUCTION.test(sentence) && !MEASURED_INGREDIENT.test(text);
}

function mergeCells({ text, lines }: TextRow): TextLine {
  const widestLine = lines.reduce((widest, line) =>
    getWidth(line) > getWidth(widest) ? line : widest,
  );
  return { ...widestLine, text, left: lines[0].left, right: lines[lines.length - 1].right };
}

/** Puts the ingredients above the steps when a wide page prints them side by side. */
function stackColumns(rows: TextRow[]): TextRow[] {
  const headingsIndex = rows.findIndex(hasBothHeadings);
  if (headingsIndex === -1) return rows;
  const [leftHeading, rightHeading] = rows[headingsIndex].lines;
  const isInRightColumn = ({ left }: TextLine): boolean =>
    left > (leftHeading.right + rightHeading.left) / 2;
  const selectColumn = (isRight: boolean): TextRow[] =>
    rows
      .slice(headingsIndex)
      .map(({ lines }) => lines.filter((line) => isInRightColumn(line) === isRight))
      .filter((lines) => lines.length > 0)
      .map((lines) => ({ text: joinText(lines, ' '), lines }));
  const rightColumn = selectColumn(true);
  return rightColumn.some(isInstruction) ? [...selectColumn(false), ...rightColumn] : rows;
}

/** Both headings on one row are tabs, so the rows below tell which list is shown. */
function resolveTabs(row: TextRow, index: number, rows: TextRow[]): TextRow[] {
  if (!hasBothHeadings(row)) return [row];
  const nextRows = rows.slice(index + 1, index + 4);
  const showsIngredients =
    nextRows.some(({ text }) => MEASURED_INGREDIENT.test(text)) && !nextRows.some(isInstruction);
  const lines = row.lines.filter(({ text }) => INGREDIENTS_HEADING.test(text));
  return showsIngredients ? lines.map((line) => ({ text: line.text, lines: [line] })) : [];
}

/** Splits "Method: Mash the beans." into a heading and its first line. */
function splitInlineHeading(row: TextRow): TextRow[] {
  const parts = INLINE_HEADING.exec(row.text)?.slice(1);
  return parts?.map((text) => ({ text, lines: [{ ...mergeCells(row), text }] })) ?? [row];
}

function takeUntil(rows: TextRow[], isEnd: (row: TextRow) => boolean): TextRow[] {
  const endIndex = rows.findIndex(isEnd);
  return endIndex === -1 ? rows : rows.slice(0, endIndex);
}

/** Without a heading, the list starts at the run of items that holds the first measured one. */
function findIngredientsStart(rows: TextRow[]): number {
  const headingIndex = rows.findIndex((row) => isHeading(row, INGREDIENTS_HEADING));
  if (headingIndex !== -1) return headingIndex + 1;
  const leadingRows = takeUntil(rows, (row) => isHeading(row, STEPS_HEADING) || isInstruction(row));
  let index = leadingRows.findIndex(({ text }) => MEASURED_INGREDIENT.test(text));
  while (index > 0 && isListItem(rows[index - 1])) index--;
  return index;
}

function findStepsStart(rows: TextRow[], ingredientsStart: number): number {
  // A title such as "How to make dal" also reads as a heading, so the search starts at the ingredients.
  const headingIndex = rows.findIndex(
    (row, index) => index >= ingredientsStart && isHeading(row, STEPS_HEADING),
  );
  if (headingIndex !== -1) return headingIndex + 1;
  return rows.findIndex((row, index) => index >= ingredientsStart && isInstruction(row));
}

/** A section can repeat its own heading: "Ingredients for the sauce". */
function readSection(rows: TextRow[], startIndex: number, ownHeading: RegExp): ListLine[] {
  if (startIndex === -1) return [];

  const headings = [INGREDIENTS_HEADING, STEPS_HEADING, CLOSING_HEADING];
  const sectionRows = rows.slice(startIndex).filter((row) => !isHeading(row, ownHeading));
  const lines = takeUntil(sectionRows, (row) =>
    headings.some((heading) => isHeading(row, heading)),
  ).map(mergeCells);
  // A framed screenshot or a card has a narrower column than a full page.
  const proseEdges = lines
    .filter(({ text }) => text.length > MIN_PROSE_LENGTH)
    .map(({ right }) => right);
  const wrapEdge =
    proseEdges.length < 3 ? PAGE_WRAP_EDGE : Math.min(PAGE_WRAP_EDGE, Math.max(...proseEdges));
  return lines.map((line) => ({ ...line, wrapEdge }));
}

export function findRecipeSections(document: ScreenDocument): RecipeSections {
  const rows = stackColumns(document.rows)
    .flatMap(resolveTabs)
    .flatMap(splitInlineHeading)
    .filter((row, index, allRows) => isContent(row, allRows[index - 1]));
  const ingredientsStart = findIngredientsStart(rows);
  const stepsStart = findStepsStart(rows, ingredientsStart);
  return {
    ingredientLines: readSection(
      stepsStart === -1 ? rows : rows.slice(0, stepsStart),
      ingredientsStart,
      INGREDIENTS_HEADING,
    ),
    stepLines: readSection(rows, stepsStart, STEPS_HEADING),
  };
}
