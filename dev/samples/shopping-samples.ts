import { GIFT_BOX_PICTURE } from '@/dev/samples/pictures';
import { formatDayOffset, LIGHT_PALETTE, selectVariant, type Sample } from '@/dev/samples/sample';
import {
  drawButton,
  drawColumns,
  drawNavigationBar,
  drawPicture,
} from '@/dev/samples/screen-blocks';

const PRODUCTS = [
  { name: 'Ridge Leather Boots', price: 149, path: 'boots' },
  { name: 'Cast Iron Casserole', price: 89.5, path: 'casserole' },
  { name: 'Merino Travel Blanket', price: 64, path: 'blanket' },
  { name: 'Walnut Desk Lamp', price: 118, path: 'lamp' },
];

const STORES = [
  { name: 'Fern & Field', code: 'FERN30', percentage: 30 },
  { name: 'Paper Moon Books', code: 'READ40', percentage: 40 },
  { name: 'Daybreak Coffee', code: 'BREW35', percentage: 35 },
];

export const PRODUCT_PAGE: Sample = {
  name: 'Product page',
  palette: { ...LIGHT_PALETTE, accent: '#24402E' },
  paintScreen(painter, context) {
    const { name, price, path } = selectVariant(PRODUCTS, context);
    const captionStyle = { size: 15, color: painter.palette.muted };
    drawNavigationBar(painter, `shop.example.com/${path}`);
    drawPicture(painter, GIFT_BOX_PICTURE);
    painter.drawParagraph(name, { size: 26, isBold: true }, 2);
    painter.drawParagraph('4.7 out of 5 (318 reviews)', captionStyle, 14);
    painter.drawParagraph(`$${price.toFixed(2)}`, { size: 24, isBold: true });
    painter.drawParagraph('In stock. Free shipping and returns.', captionStyle, 20);
    drawButton(painter, 'Add to cart');
    painter.drawParagraph('Product details', { size: 18, isBold: true });
    painter.drawParagraph('Made in small batches and repaired free of charge. Comes gift wrapped.');
  },
};

export const SHIPPING_EMAIL: Sample = {
  name: 'Shipping email',
  palette: { ...LIGHT_PALETTE, accent: '#7A4A1E' },
  paintScreen(painter, context) {
    drawNavigationBar(painter, 'Inbox');
    painter.drawParagraph(selectVariant(STORES, context).name, { isBold: true }, 20);
    painter.drawParagraph('Your order has shipped', { size: 26, isBold: true });
    painter.drawParagraph('Good news, Alex. Your package is on its way.', {}, 20);
    painter.drawCard(() => {
      drawColumns(painter, {
        'Estimated delivery': formatDayOffset(context, 3 + context.variantIndex, 'shortDate'),
      });
      drawColumns(painter, { Carrier: 'FedEx' });
      drawColumns(painter, { 'Tracking number': '7743 8265 9133' });
    });
    drawButton(painter, 'Track package');
  },
};

export const DISCOUNT_EMAIL: Sample = {
  name: 'Discount email',
  palette: { ...LIGHT_PALETTE, background: '#FFF4E8', surface: '#FFFFFF', accent: '#B23A1E' },
  paintScreen(painter, context) {
    const { name, code, percentage } = selectVariant(STORES, context);
    const expiryDate = formatDayOffset(context, 5 + 6 * context.variantIndex, 'shortDateAndYear');
    drawNavigationBar(painter, 'Inbox');
    painter.top += 40;
    painter.drawParagraph(name, { size: 22, isBold: true, align: 'center' }, 32);
    painter.drawParagraph(
      `${percentage}% off`,
      { size: 52, isBold: true, color: painter.palette.accent, align: 'center' },
      0,
    );
    painter.drawParagraph('your next order', { size: 20, align: 'center' }, 32);
    painter.drawCard(() => {
      painter.drawParagraph('Use code', { align: 'center' });
      painter.drawParagraph(code, { size: 30, isBold: true, align: 'center' });
    });
    painter.drawParagraph(`Expires ${expiryDate}`, { align: 'center' }, 32);
    drawButton(painter, 'Shop now');
  },
};

/** Returns a store page for each product sample, with its price multiplied by `priceRatio`. */
export function createStorePages(priceRatio: number): Record<string, string> {
  const entries = PRODUCTS.map(({ name, price, path }) => {
    const offers = {
      '@type': 'Offer',
      price: (price * priceRatio).toFixed(2),
      priceCurrency: 'USD',
    };
    const product = JSON.stringify({
      '@context': 'https://schema.org',
      '@type': 'Product',
      name,
      offers,
    });
    return [
      `https://shop.example.com/${path}`,
      `<script type="application/ld+json">${product}</script>`,
    ];
  });
  return Object.fromEntries(entries);
}
