import { BOWL_PICTURE, MAP_PICTURE, SUNSET_PICTURE } from '@/dev/samples/pictures';
import { LIGHT_PALETTE, selectVariant, type Sample } from '@/dev/samples/sample';
import {
  drawButton,
  drawDivider,
  drawNavigationBar,
  drawPicture,
  drawRow,
} from '@/dev/samples/screen-blocks';

const PLACES = [
  {
    name: 'Juniper Bakery',
    category: 'Bakery and cafe',
    street: '48 Bedford St',
    hours: '7 AM - 6 PM',
  },
  {
    name: 'Night Owl Ramen',
    category: 'Ramen restaurant',
    street: '236 Mott St',
    hours: '6 PM - 2 AM',
  },
  { name: 'Marlow Wine Bar', category: 'Wine bar', street: '93 Orchard St', hours: '4 PM - 11 PM' },
  {
    name: 'The Glasshouse',
    category: 'Garden cafe',
    street: '374 Hudson St',
    hours: '9 AM - 9 PM',
  },
];

const RECIPES = [
  { name: 'Lemon Butter Pasta', base: 'spaghetti', topping: 'lemon zest' },
  { name: 'Garlic Sesame Noodles', base: 'noodles', topping: 'sesame seeds' },
  { name: 'Sage Butter Gnocchi', base: 'gnocchi', topping: 'chopped sage' },
  { name: 'Green Herb Orzo', base: 'orzo', topping: 'chopped basil' },
];

const ARTICLES = [
  { title: 'Why Chameleons Really Change Colour', minutes: 6, path: 'chameleons' },
  { title: 'The Quiet Return of the Night Train', minutes: 14, path: 'night-train' },
  { title: 'What Old Maps Leave Out', minutes: 4, path: 'old-maps' },
];

export const PLACE_LISTING: Sample = {
  name: 'Place listing',
  palette: { ...LIGHT_PALETTE, accent: '#0B6E78' },
  paintScreen(painter, context) {
    const { name, category, street, hours } = selectVariant(PLACES, context);
    const captionStyle = { size: 15, color: painter.palette.muted };
    drawPicture(painter, MAP_PICTURE);
    painter.drawParagraph(name, { size: 26, isBold: true }, 2);
    painter.drawParagraph('4.6 (892 reviews)', captionStyle, 2);
    painter.drawParagraph(category, captionStyle, 14);
    drawButton(painter, 'Directions');
    painter.drawParagraph(`${street}, New York, NY 10014`);
    drawDivider(painter);
    painter.drawParagraph('(212) 555-0147');
    drawDivider(painter);
    painter.drawParagraph('Hours', { isBold: true });
    drawRow(painter, 'Monday', 'Closed');
    for (const day of ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday']) {
      drawRow(painter, day, hours);
    }
  },
};

export const RECIPE_PAGE: Sample = {
  name: 'Recipe page',
  palette: { ...LIGHT_PALETTE, background: '#FFFCF5' },
  paintScreen(painter, context) {
    const { name, base, topping } = selectVariant(RECIPES, context);
    drawNavigationBar(painter, 'recipes.example.com');
    drawPicture(painter, BOWL_PICTURE);
    painter.drawParagraph(name, { size: 26, isBold: true }, 2);
    painter.drawParagraph(
      'Serves 4. Ready in 20 minutes.',
      { size: 15, color: painter.palette.muted },
      16,
    );
    painter.drawParagraph('Ingredients', { size: 19, isBold: true });
    for (const ingredient of [
      `400 g ${base}`,
      '60 g butter',
      '3 cloves garlic',
      `2 tbsp ${topping}`,
    ]) {
      painter.drawParagraph(ingredient, {}, 6);
    }
    painter.top += 12;
    painter.drawParagraph('Method', { size: 19, isBold: true });
    painter.drawParagraph(`1. Boil the ${base} in salted water until just tender.`);
    painter.drawParagraph('2. Melt the butter and fry the garlic gently for 3 minutes.');
    painter.drawParagraph(`3. Toss everything with the ${topping} and serve hot.`);
  },
};

export const ARTICLE_PAGE: Sample = {
  name: 'Article page',
  palette: LIGHT_PALETTE,
  paintScreen(painter, context) {
    const { title, minutes, path } = selectVariant(ARTICLES, context);
    drawNavigationBar(painter, `news.example.com/${path}`);
    painter.drawParagraph(title, { size: 28, isBold: true });
    drawRow(painter, 'By Imogen Hart', `${minutes} min read`, {
      size: 15,
      color: painter.palette.muted,
    });
    drawPicture(painter, SUNSET_PICTURE);
    painter.drawParagraph(
      'Most of us learned one explanation at school and never thought to question it. The people who study the subject tell a stranger story.',
      { size: 17 },
      16,
    );
    painter.drawParagraph(
      'It begins in a small archive, with a box of notebooks that nobody had opened for half a century.',
      { size: 17 },
    );
  },
};
