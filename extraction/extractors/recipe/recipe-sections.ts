import { foldText } from '@/domain/words';
import * as patterns from '@/extraction/extractors/recipe/recipe-patterns';
import { parseAddressBar } from '@/extraction/layout/page-link';
import { joinText } from '@/extraction/layout/rows';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';

type Section = 'ingredients' | 'steps' | 'notes';
/** A heading's role is the section that it starts. */
type Role = Section | 'tabs' | 'interface' | 'ingredient' | 'instruction' | 'text';

function getRole(cells: TextLine[]): Role {
  const text = joinText(cells, ' ');
  const hasHeading = (heading: RegExp): boolean =>
    cells.some((cell) => heading.test(foldText(cell.text)));
  const hasSteps = hasHeading(patterns.STEPS_HEADING);
  if (hasHeading(patterns.INGREDIENTS_HEADING)) return hasSteps ? 'tabs' : 'ingredients';
  if (hasSteps) return 'steps';
  if (hasHeading(patterns.CLOSING_HEADING)) return 'notes';
  if (patterns.INTERFACE_TEXT.test(text) || parseAddressBar(text) !== null) return 'interface';
  if (patterns.MEASURED_INGREDIENT.test(text)) return 'ingredient';
  const sentence = text.replace(patterns.BULLET, '').replace(patterns.STEP_NUMBER, '');
  return patterns.FIRST_STEP.test(text) || patterns.INSTRUCTION.test(sentence)
    ? 'instruction'
    : 'text';
}

/** Puts the ingredients above the steps when a wide page prints them side by side. */
function stackColumns(rows: TextLine[][]): TextLine[][] {
  const index = rows.findIndex((row) => row.length > 1 && getRole(row) === 'tabs');
  if (index === -1) return rows;
  const boundary = (rows[index][0].right + rows[index][1].left) / 2;
  const [leftColumn, rightColumn] = [false, true].map((isRight) =>
    rows.slice(index).map((row) => row.filter(({ left }) => left > boundary === isRight)),
  );
  const hasSteps = rightColumn.map(getRole).includes('instruction');
  return hasSteps ? [...leftColumn, ...rightColumn].filter(({ length }) => length > 0) : rows;
}

/** Splits a row of several ingredients, and "Method: Mash the beans." */
function splitRow(cells: TextLine[]): TextLine[][] {
  if (
    cells.filter(({ text }) => /^\S{1,5} [a-z\d]/i.test(text) && /^[\dl] |^\d\//.test(text))
      .length > 1
  ) {
    return cells.map((cell) => [cell]);
  }
  const parts = patterns.INLINE_HEADING.exec(cells[0].text)?.slice(1);
  return parts?.map((text) => [{ ...cells[0], text }]) ?? [cells];
}

/** Each returned line is a whole row, so a quantity or a number in its own cell is included. */
export function findRecipeSections(document: ScreenDocument): Record<Section, TextLine[]> {
  const rows = stackColumns(document.rows.map(({ lines }) => lines)).flatMap(splitRow);
  const roles = rows.map(getRole);
  const sections: Record<Section, TextLine[]> = { ingredients: [], steps: [], notes: [] };
  let section: Section | null = null;
  for (const [index, cells] of rows.entries()) {
    const [role, ...laterRoles] = roles.slice(index);
    const text = joinText(cells, ' ');
    if (role === 'ingredients' || role === 'steps' || role === 'notes') {
      // A title such as "How to make dal" also reads as a heading.
      if (role !== 'steps' || !laterRoles.includes('ingredients')) section = role;
      continue;
    }
    // Without a heading, a list starts at its first item.
    const isItem = role === 'tabs' || patterns.LIST_ITEM.test(text);
    const isItemNext = role === 'tabs' || patterns.LIST_ITEM.test(rows[index + 1]?.[0].text);
    const startsIngredients =
      role === 'ingredient' ||
      (isItem && laterRoles.slice(0, isItemNext ? 2 : 1).includes('ingredient'));
    const hasLines = sections.ingredients.length + sections.steps.length > 0;
    if (!laterRoles.includes('ingredients') && section !== 'notes') {
      if (role === 'instruction' && !laterRoles.includes('steps')) section = 'steps';
      else if (startsIngredients && !hasLines) section = 'ingredients';
    }
    const isAdvertised =
      role === 'text' &&
      patterns.ADVERTISEMENT.test(rows[index - 1]?.[0].text) &&
      !patterns.LIST_MARKER.test(text);
    if (section === null || role === 'tabs' || role === 'interface' || isAdvertised) continue;
    const [longest] = [...cells].sort((first, second) => second.text.length - first.text.length);
    sections[section].push({
      ...longest,
      text,
      left: cells[0].left,
      right: cells[cells.length - 1].right,
    });
  }
  return sections;
}
