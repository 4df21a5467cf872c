import { DARK_PALETTE, LIGHT_PALETTE, selectVariant, type Sample } from '@/dev/samples/sample';
import {
  drawBarcode,
  drawButton,
  drawColumns,
  drawNavigationBar,
} from '@/dev/samples/screen-blocks';

const NOTES = [
  [
    'Gift ideas for Mum',
    'Pottery class for two',
    'The blue scarf from the market',
    'A framed photo of the lake',
  ],
  [
    'Questions for the landlord',
    'Who services the boiler?',
    'Can we paint the hallway?',
    'Is there room for bikes?',
  ],
  [
    'Balcony plants',
    'Rosemary likes the sunny corner',
    'Keep the mint in its own pot',
    'Ask Theo for a fig cutting',
  ],
];

const NETWORKS = [
  { name: 'Juniper Guest', password: 'warmbread47' },
  { name: 'Harbour House', password: 'seabreeze93' },
];

export const PLAIN_NOTE: Sample = {
  name: 'Plain note',
  palette: { ...LIGHT_PALETTE, accent: '#C99700' },
  paintScreen(painter, context) {
    const [title, ...paragraphs] = selectVariant(NOTES, context);
    drawNavigationBar(painter, 'Notes');
    painter.drawParagraph(title, { size: 26, isBold: true }, 12);
    for (const paragraph of paragraphs) painter.drawParagraph(paragraph, { size: 17 });
  },
};

export const WIFI_DETAILS: Sample = {
  name: 'Wi-Fi details',
  palette: LIGHT_PALETTE,
  paintScreen(painter, context) {
    const { name, password } = selectVariant(NETWORKS, context);
    drawNavigationBar(painter, 'Share Wi-Fi');
    painter.drawCard(() => {
      painter.drawParagraph('Scan to join', { size: 20, isBold: true, align: 'center' }, 14);
      drawBarcode(painter, 'QRCode', `WIFI:T:WPA;S:${name};P:${password};;`);
      drawColumns(painter, { Network: name });
      drawColumns(painter, { Password: password });
    });
  },
};

export const CARD_DETAILS: Sample = {
  name: 'Card details',
  palette: { ...DARK_PALETTE, background: '#101418', surface: '#1F4A44', accent: '#7FE0C8' },
  paintScreen(painter, { today, variantIndex }) {
    const expiryYear = Number(today.slice(2, 4)) + 3;
    drawNavigationBar(painter, 'Alder Bank');
    painter.drawCard(() => {
      painter.drawParagraph('Everyday debit card', { size: 20, isBold: true }, 24);
      // The card networks' published test number.
      drawColumns(painter, { 'Card number': '4242 4242 4242 4242' });
      drawColumns(painter, {
        Expiry: `09/${expiryYear}`,
        'Security code': `${364 + variantIndex}`,
      });
      drawColumns(painter, { Cardholder: 'Alex Rivera' });
    });
    drawButton(painter, 'Freeze card');
  },
};
