import { createPhrasePattern } from '@/extraction/lexicon/lexicon';

const NAVIGATION_LABELS = `back, done, edit, cancel, close, share, save, next, skip, menu, search, inbox,
  all inboxes, select, more, notes, messages, chats, help`;
const TAB_LABELS = `home, search, explore, discover, profile, account, settings, more, library, inbox,
  chats, calls, saved, browse, cart, basket, favourites, favorites, you, me, feed, activity,
  notifications, menu, help`;

export const NAVIGATION_LABEL = createPhrasePattern(NAVIGATION_LABELS);
export const TAB_LABEL = createPhrasePattern(TAB_LABELS);
/** Social apps print these beside or under an account's name. */
export const ACCOUNT_CAPTION = createPhrasePattern(
  'follow, following, ad, sponsored, promoted, original audio, suggested for you',
);
export const MESSAGE_RECEIPT = createPhrasePattern('delivered, read, seen, sent, edited, sms');
export const CONVERSATIONAL_WORD = createPhrasePattern(`
  i, we, u, me, let's, lets, ok, okay, yes, yeah, yep, yup, nah, sure, lol, haha, hey, thanks, sorry,
  cool, perfect, sounds, see you, wanna, can't, omg, guys, works`);

/** Buttons, tabs and section headings, which name nothing in particular. */
export const CONTROL_LABELS = `${NAVIGATION_LABELS}, ${TAB_LABELS}, detail(s), overview, about, info,
  information, description, summary, review(s), photo(s), video(s), post(s), reel(s), story, comment(s),
  like(s), reply, reply all, forward, follow, following, subscribe, ad, advertisement, sponsored,
  sign/log in/up/out, directions, get directions/info/started, map(s), legal, website, call, contact,
  copy, open, add, view, show, delete, remove, send, submit, continue, confirm, apply, install, join,
  register, register now/here, rsvp, reserve, going, interested, maybe, attend, invite, upcoming, past,
  all, new, live, free, today, event(s), ticket(s), schedule, agenda, calendar, location, venue, date, time,
  imessage, message, text/send message, delivered, notify/remind me, link in bio, learn more,
  see/view/show/read all/more/less, add to calendar/cart/bag/basket/wallet/list, add to apple/google wallet,
  buy/book/shop/order/apply/join now, get/buy/book/find/my/your/available ticket(s)/seat(s),
  order, product, item, booking(s), reservation(s), appointment(s), invitation(s),
  recipe(s), manage, modify, change, download, track,
  preview, find, refund, policy, terms, faq, highlights, gallery, organizer, organiser, attendees, lineup,
  my, your, the, this, and, to, of, on`;

/** These end a name in running text, where capital letters cannot be relied on. */
export const FUNCTION_WORDS: ReadonlySet<string> = new Set(
  `a an at on in for to from by with near around after before until till til about off over out up or but
  so if then because cos as than that this these those which where when what who how i i'm i'll i've i'd
  im we we're we'll we've you you're you'll u he she they they're it it's its me us them him my our your
  their his her is are was were be been has have had will would can can't could should shall may do does
  did don't won't isn't not no yes yeah yep ok okay please pls thanks again instead too also just only
  still now here there tho though maybe anyone everyone all any some next last every starts starting start
  opens moved moves cancelled closes shuts ends sounds looks thinking located called named confirmed booked
  correct right what's that's there's here's who's where's how's when's reply see let's lets yet hi hey
  lol haha later early late sharp tonight today tomorrow through during`.split(/\s+/),
);
