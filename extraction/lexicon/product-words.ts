import { createLexicon } from '@/extraction/lexicon/lexicon';

const PURCHASE_BUTTONS = `add to cart/bag/basket/trolley/list/order, add to my/shopping cart/bag/basket, buy,
  buy now, buy it now, pre order, make offer, make an offer, message/contact/ask seller, place bid, book now,
  check availability, in den warenkorb, au panier, al carrito/carrello, in winkelwagen, comprar`;

export const PRICE_WORDS = createLexicon({
  current: `price, now, from, only, just, buy it now, down/reduced/dropped to, current bid, asking, prix, preis, precio,
    prezzo, jetzt, ahora, sale/discount/our/your/deal/offer/special/current/final/selling price`,
  former: `was, rrp, r r p, mrp, m r p, msrp, list, reg, regular(ly), orig, original(ly), typical, previously,
    list/reg/regular/original/typical/previous/usual/normal/retail/old/full/lowest/recent price, usually,
    compare(d) at/to, comp value, normally, retail, down/reduced from, instead of, don't pay, before, worth, paid,
    uvp, statt, au lieu de, antes, prima, adviesprijs`,
  /** These precede an amount that is not the price. */
  otherPrefix: `save, save up, saving(s), saved, discount, coupon, voucher, cashback, credit, gift card, rebate,
    earn, get, extra, shipping, delivery, postage, p p, fee(s), charge, cost, deposit, over, above, under,
    spend, order(s), up to, plan, warranty, protection, insurance, installation, assembly, trade in, used,
    # for, subtotal, balance, basket, versand, livraison, envio, payments/instalments/installments of, emi,
    emi starts/starting, as low as, # x, pay in #, or #`,
  otherSuffix: `mo, mth, month(ly), wk, week, fortnight, yr, year, pm, p m, a month/week/year, per, x #, kg, litre,
    lb, oz, fl oz, ounce, count, ct, sheet, wash, # g/ml, ex/exc/excl/excluding vat/gst, off, discount, instant,
    coupon, voucher, cash back, back, credit, gift card, saving(s), shipping, delivery, postage, p p, deposit,
    or more, minimum, orders, value, below`,
  neutral: `free/incl/inc/including shipping/delivery/postage, shipping/delivery/postage included/free/calculated`,
  purchase: `${PURCHASE_BUTTONS}, add`,
  recommendations: `may/might like, may/might also like, also bought/viewed, bought together, pairs well,
    complete the look, more like this, more from, similar/related/other/recommended/suggested items/products`,
});

export const PRODUCT_TITLE_WORDS = createLexicon({
  name: `men's, women's, mens, womens, kids, unisex, shirt, tee, dress, jacket, coat, hoodie, sweater, jumper,
    jeans, trousers, pants, shorts, skirt, kurta, saree, shoe(s), sneaker(s), trainers, boots, sandals, cap, hat,
    backpack, handbag, tote, wallet, sunglasses, ring, necklace, bracelet, earrings, headphone(s), earbuds,
    speaker, laptop, phone, iphone, ipad, macbook, galaxy, camera, tv, monitor, keyboard, charger, console,
    controller, wireless, chair, sofa, table, desk, lamp, shelf, rug, mattress, mug, bottle, kettle, blender,
    serum, cream, perfume, shampoo, cotton, leather, wool, linen, organic, pack, set, kit, edition, series,
    pro, max, mini, ultra, nike, adidas, puma, samsung, sony, apple, # gb/tb/ml/inch/mm/cm/oz`,
  nonName: `${PURCHASE_BUTTONS}, # reviews/ratings/sold/orders, in/out of stock, in stock, sold out/by, bought in,
    free shipping/delivery/returns, # off, select, choose, size guide/chart, colour(s), color(s), visit the,
    limited time, flash sale(s), time/items left, official store, on delivery,
    best seller, qty, quantity, inclusive of, search, price, add to, swipe, tap, learn more,
    more about, condition(s), specifications, notify me, find in/your store, write a review, payments, you,
    your, chat, inquiry, availability, similar, also like, category, listing, uk/us/eu #`,
  caption: `# review(s)/rating(s)/sold, sku, sold by, brand, select size/color/colour, in stock, condition,
    men's/women's running/road/trail/training/basketball/shoes/clothing, flash sale(s), time left`,
});
