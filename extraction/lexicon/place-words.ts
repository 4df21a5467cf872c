import { createLexicon } from '@/extraction/lexicon/lexicon';

const PLACE_TYPES = `restaurant, ristorante, restaurante, cafe, caffe, coffee, espresso, bar, pub, bistro,
  brasserie, trattoria, osteria, pizzeria, taqueria, diner, deli, bakery, creamery, brewery, winery, grill,
  kitchen, tavern, lounge, club, house, hotel, inn, resort, hostel, museum, gallery, theatre, theater, cinema,
  library, park, garden(s), beach, lake, falls, trail, temple, church, cathedral, mosque, castle, palace, fort,
  tower, bridge, market, mall, shop, store, salon(s), spa, studio, gym, clinic, hospital, pharmacy, zoo,
  centre, center, station, university`;
const DESCRIPTIONS = `italian, french, mexican, chinese, japanese, korean, thai, vietnamese, indian, asian, greek,
  american, mediterranean, seafood, fast food, tourist attraction, landmark, hair, nail, beauty, cocktail,
  wine, ice cream, grocery, art, shopping, gas, business, historical, breakfast, brunch, pizza, sushi, tea`;
const MENU_SECTIONS = `starter(s), appetisers, appetizers, small/large plates, mains, main course(s), entrees,
  sides, dessert(s), puddings, drinks, beverages, cocktails, antipasti, primi, secondi, dolci, salads, soups,
  sandwiches, curries, snacks, specials, dinner/lunch/brunch/breakfast/our/food/view menu`;

export const PLACE_TITLE_WORDS = createLexicon({
  name: PLACE_TYPES,
  nonName: `${MENU_SECTIONS}, hours, opening times, timings, open, opens, closed, closes, address, location(s),
    contact, directions, find/visit/about us, liked by, plan your visit, search, # reviews/ratings, # min/km/mi,
    restaurant/place/store/business detail(s)/info, edit place, route, nearby, google, you, we're, am, pm,
    offnungszeiten, horaires, horario, orari`,
  caption: `${PLACE_TYPES}, ${DESCRIPTIONS}, review(s), rating(s), directions, open, closed, # km/mi/min`,
});

export const MENU_WORDS = createLexicon({
  section: `${MENU_SECTIONS}, menu`,
  dish: `burger(s), pizza(s), pasta, salad, soup, sandwich, fries, chips, taco(s), burrito, curry, masala, paneer,
    dosa, biryani, naan, ramen, noodles, dumplings, sushi, chicken, beef, pork, lamb, fish, prawns, steak,
    grilled, fried, roasted, espresso, latte, cappuccino, americano, croissant, cheesecake`,
  // Food diaries, baskets and receipts also list dishes beside numbers.
  otherList: 'calories, total, subtotal, checkout, expenses, spent, balance',
});
