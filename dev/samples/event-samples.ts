import { SUNSET_PICTURE } from '@/dev/samples/pictures';
import {
  DARK_PALETTE,
  formatDayOffset,
  LIGHT_PALETTE,
  selectVariant,
  type Sample,
} from '@/dev/samples/sample';
import {
  drawButton,
  drawMessage,
  drawNavigationBar,
  drawPicture,
} from '@/dev/samples/screen-blocks';

const DINNERS = [
  { friend: 'Maya', occasion: 'Dinner', venue: 'Casa Oliva', dayOffset: 1 },
  { friend: 'Theo', occasion: 'Drinks', venue: 'The Copper Fox', dayOffset: 0 },
  { friend: 'Priya', occasion: 'Karaoke', venue: 'Neon Room', dayOffset: 3 },
  { friend: 'Jonas', occasion: 'Dinner', venue: 'Little Saffron', dayOffset: 5 },
  { friend: 'Amara', occasion: 'Quiz night', venue: 'The Anchor', dayOffset: 4 },
];

const FESTIVALS = [
  { name: 'Lantern Music Festival', venue: 'Riverside Park' },
  { name: 'Harbour Jazz Festival', venue: 'Pier Nine Pavilion' },
  { name: 'Open Air Folk Festival', venue: 'Meadow Gardens' },
];

export const DINNER_CHAT: Sample = {
  name: 'Dinner chat',
  palette: LIGHT_PALETTE,
  paintScreen(painter, context) {
    const { friend, occasion, venue, dayOffset } = selectVariant(DINNERS, context);
    const day = dayOffset === 0 ? 'tonight' : formatDayOffset(context, dayOffset, 'weekday');
    drawNavigationBar(painter, friend);
    drawMessage(painter, 'sent', 'It has been far too long!');
    drawMessage(painter, 'received', `${occasion} at ${venue} ${day} 7:30?`);
    drawMessage(painter, 'sent', 'Yes please');
    drawMessage(painter, 'received', 'Actually make it 8, I finish late');
    drawMessage(painter, 'sent', 'Perfect, see you there');
  },
};

export const FESTIVAL_POSTER: Sample = {
  name: 'Festival poster',
  palette: { ...DARK_PALETTE, background: '#2B1B4D', accent: '#FFD27A' },
  paintScreen(painter, context) {
    const { name, venue } = selectVariant(FESTIVALS, context);
    const dayOffset = 16 + 11 * context.variantIndex;
    const [firstDay, lastDay] = [dayOffset, dayOffset + 2].map((offset) =>
      formatDayOffset(context, offset, 'dayAndMonth'),
    );
    const { accent, muted } = painter.palette;
    drawPicture(painter, SUNSET_PICTURE);
    painter.top += 24;
    painter.drawParagraph(name, { size: 40, isBold: true, align: 'center' }, 24);
    painter.drawParagraph(`${firstDay} - ${lastDay}`, {
      size: 22,
      isBold: true,
      color: accent,
      align: 'center',
    });
    painter.drawParagraph(venue, { size: 20, align: 'center' }, 48);
    for (const performer of ['The Tin Herons', 'Nora Vale', 'Slow Comet']) {
      painter.drawParagraph(performer, { size: 18, color: muted, align: 'center' });
    }
    painter.top += 48;
    drawButton(painter, 'Get tickets');
  },
};
