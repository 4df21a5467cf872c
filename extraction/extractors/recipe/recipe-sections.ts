import { getVerticalGap } from '@/extraction/layout/box';
import { findLineAbove, findLineBelow } from '@/extraction/layout/neighbors';
import { parseAddressBar } from '@/extraction/layout/page-link';
import { joinText } from '@/extraction/layout/rows';
import type { ScreenDocument, TextLine } from '@/extraction/layout/screen-document';
import { findTerms, removeTerms, tokenizeText } from '@/extraction/lexicon/lexicon';
import { QUANTITY_WORDS, RECIPE_WORDS } from '@/extraction/lexicon/recipe-words';

const MIN_GRID_COLUMN_COUNT = 3;
const SECTIONS = ['ingredients', 'steps', 'notes'] as const;
/** Recognition reads a bullet or a checkbox as some symbol, or as "o" or "e" before a quantity. */
export const BULLET = /^(?:\[ ?\] ?|[^\w\s("'$£€#★☆¼-¾⅐-⅞À-ɏ]{1,3} ?|[oe0] (?=[\d¼-¾⅐-⅞]))/iu;
export const QUANTITY = /^(?:[\d¼-¾⅐-⅞]|(?:an?|l|one|two|three|four|half|pinch|handful|dash) )/i;
const HEADING_DETAILS =
  /^(?: ?\(.{1,30}\)| (?:f[oü]r|pour|para|per|serves|makes|\W?\d).{0,20})?[^\w.]{0,4}$/i;
const INLINE_HEADING = /^(ingredients|method|directions|instructions): (.{8,})$/i;
const PROSE = /^(?=.*(?: the |[a-z]{3}\.(?: |$)))(?:\S+ ){6}/i;
const FIRST_STEP = /^(?:step ?\d|1[.)] (?:[^\s\d]+ ){4})/i;

type Section = (typeof SECTIONS)[number];
/** A heading's role is the section that it starts. */
type Role =
  | Section
  | 'advertisement'
  | 'interface'
  | 'ingredient'
  | 'instruction'
  | 'item'
  | 'prose'
  | 'text';

export function getRowRole(text: string): Role {
  const tokens = tokenizeText(text.replace(/[¼-¾⅐-⅞]/g, '1')).slice(
    /^\d\d?[.)] /.test(text) ? 1 : 0,
  );
  const terms = findTerms(RECIPE_WORDS, tokens);
  const { categories = [], endIndex = 0 } =
    terms.find(({ index }) => !/[a-z]{2}/i.test(text.slice(0, index))) ?? {};
  const section = SECTIONS.find((name) => categories.includes(name));
  if (section && !/^\d/.test(text) && HEADING_DETAILS.test(text.slice(endIndex))) return section;
  if (categories.includes('advertisement'))
    return tokens.length > 1 ? 'interface' : 'advertisement';
  const hasOnlyButtons =
    terms.every((term) => term.categories.includes('button')) &&
    !text.endsWith('.') &&
    !removeTerms(RECIPE_WORDS, tokens).length;
  const isLinkOrTag = /^[#@][a-z]/i.test(text) || parseAddressBar(text) !== null;
  if (categories.includes('control') || hasOnlyButtons || isLinkOrTag) return 'interface';
  if (categories.includes('measure')) return 'ingredient';
  const isSentence =
    /(?:\S+ ){3}|\.$| (?:the|each|and|with|well|warm|hot)\b/i.test(text) &&
    !/^ of\b/i.test(text.slice(endIndex));
  const actionCount = terms.filter((term) => term.categories.includes('action')).length;
  const isAction = categories.includes('action') || (actionCount > 2 && !QUANTITY.test(text));
  if (FIRST_STEP.test(text) || (isAction && isSentence)) return 'instruction';
  const endsWithMeasure = terms.at(-1)?.categories.includes('measure');
  if (endsWithMeasure && /^\D{3,24}[\d¼-¾/. ]+[a-z]+$/i.test(text)) return 'ingredient';
  if ((BULLET.test(text) || QUANTITY.test(text)) && hasName(text)) return 'item';
  return PROSE.test(text) ? 'prose' : 'text';
}

function hasBothLists(cells: TextLine[]): boolean {
  const roles = cells.slice(0, 2).map(({ text }) => getRowRole(text));
  const hasSteps = roles.includes('steps') || roles[1] === 'instruction' || roles[1] === 'prose';
  return hasSteps && (roles.includes('ingredients') || roles[0] === 'ingredient');
}

/** Puts one list above the other when a wide page prints them side by side. */
function stackColumns(rows: TextLine[][]): TextLine[][] {
  const index = rows.findIndex(hasBothLists);
  if (index === -1) return rows;
  const [leftCell, rightCell] = rows[index];
  // Under two tabs, a line spans both of them.
  const isInRightColumn = ({ left, right }: TextLine): boolean =>
    left > leftCell.right && right > rightCell.left;
  const endIndex = rows.findIndex(([{ text }]) => getRowRole(text) === 'notes');
  const listRows = rows.slice(index, endIndex > index ? endIndex : undefined);
  const leftColumn = listRows.map((row) => row.filter((cell) => !isInRightColumn(cell)));
  const rightColumn = listRows.map((row) => row.filter(isInRightColumn));
  if (!rightColumn.some((cells) => getRowRole(joinText(cells, ' ')) === 'instruction')) return rows;
  const rowsAbove = getRowRole(leftCell.text) === 'ingredient' ? rows.slice(0, index) : [];
  return [...rowsAbove, ...leftColumn, ...rightColumn].filter(({ length }) => length > 0);
}

/** False for a quantity alone, such as "2 cups" or "to taste". */
export function hasName(text: string): boolean {
  return removeTerms(QUANTITY_WORDS, tokenizeText(text)).some(({ key }) => key.length > 2);
}

function addStackedQuantity(document: ScreenDocument, name: TextLine): TextLine {
  const [quantity] = [findLineBelow(document, name), findLineAbove(document, name)]
    .flatMap((line) => (line && !hasName(line.text) ? line : []))
    .sort((first, second) => getVerticalGap(first, name) - getVerticalGap(second, name));
  return quantity ? { ...name, text: `${quantity.text} ${name.text}` } : name;
}

/** Joins a quantity or a number with its item, but keeps a heading and the items of a grid apart. */
function joinCells(document: ScreenDocument, cells: TextLine[]): TextLine[] {
  const roles = cells.map(({ text }) => getRowRole(text));
  // Of two tabs, that of the ingredients applies until an instruction follows.
  const section = SECTIONS.find((name) => roles.includes(name));
  if (section) return [cells[roles.indexOf(section)]];
  const names = cells.filter(({ text }, index) => hasName(text) && roles[index] !== 'interface');
  const items = names.filter(({ text }) => QUANTITY.test(text) || BULLET.test(text));
  // Beside a whole item is a second column of them, or a sidebar.
  if (items.length > 1 || (names.length > 1 && names[0] === items[0] && / .+ /.test(names[0].text)))
    return items;
  const tiles = names.map((name) => addStackedQuantity(document, name));
  const isGrid =
    cells.length > 1 && names.length !== 1 && !tiles.some((tile) => names.includes(tile));
  if (isGrid || names.length >= MIN_GRID_COLUMN_COUNT) return tiles;
  const text = joinText(cells, ' ');
  const row = {
    ...(names[0] ?? cells[0]),
    left: cells[0].left,
    right: cells[cells.length - 1].right,
  };
  return (INLINE_HEADING.exec(text)?.slice(1) ?? [text]).map((part) => ({ ...row, text: part }));
}

export function findRecipeSections(document: ScreenDocument): Record<Section, TextLine[]> {
  const lines = stackColumns(document.rows.map((row) => row.lines)).flatMap((cells) =>
    joinCells(document, cells),
  );
  const roles = lines.map(({ text }) => getRowRole(text));
  const isItem = (role: Role): boolean => role === 'ingredient' || role === 'item';
  const sections: Record<Section, TextLine[]> = { ingredients: [], steps: [], notes: [] };
  let section: Section | undefined;
  // Above a heading for the ingredients, a description can read like either list.
  for (let index = Math.max(0, roles.indexOf('ingredients')); index < lines.length; index++) {
    const role = roles[index];
    // Above the lists, "Notes" or "Reviews" is a button.
    if (role === 'notes' && section === undefined) continue;
    // Without a heading, a list starts at its first item.
    const rolesToMeasure = roles.slice(index, Math.max(index + 2, roles.indexOf('ingredient')));
    const startsIngredients = role === 'ingredient' || rolesToMeasure.every(isItem);
    const startsSteps =
      role === 'instruction' || (role === 'prose' && sections.ingredients.length > 0);
    if (startsIngredients && sections.steps.length === 0 && section !== 'notes') {
      section = role === 'ingredient' ? 'ingredients' : (section ?? 'ingredients');
    }
    const isListEnd = roles[index + 1] !== 'ingredient' && !roles.includes('steps', index);
    if (startsSteps && isListEnd && section !== 'notes') section = 'steps';
    section = SECTIONS.find((name) => name === role) ?? section;
    const isAdvertised =
      roles[index - 1] === 'advertisement' &&
      role !== 'ingredient' &&
      role !== 'instruction' &&
      !BULLET.test(lines[index].text);
    const isContent = role !== section && role !== 'interface' && role !== 'advertisement';
    if (section && isContent && !isAdvertised) sections[section].push(lines[index]);
  }
  return sections;
}
