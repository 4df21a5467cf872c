import {
  composePattern,
  createGlobalPattern,
  createWordPattern,
  createWordSet,
} from '@/domain/pattern';

export const MORNING_ACTIVITY = createWordPattern(`
  breakfast, brekkie, brunch, coffee, (?:park ?|fun )?run, jog, hike, swim, surf, golf,
  farmers'? market, marathon,
  yoga, pilates, appointment, appt, check-?up, dentist, consultation, (?:eye|blood|driving) test,
  vaccination, physio, haircut, interview, meeting(?! notes| minutes), stand-?up, exam, viewing,
  inspection, conference, summit, workshop, seminar, lecture, funeral, graduation, p[ou]o?ja`);

export const EVENING_ACTIVITY = createWordPattern(`
  dinner, supper, drinks, cocktails, pints?, beers?, happy hour, party, housewarming, movies?,
  film, gig, concert, comedy, karaoke, quiz, trivia, poker, bowling, (?:board|video) games,
  musical, opera, ballet, screening, premiere, gala, fireworks, (?:date|games?) night, sleepover,
  sangeet, open mic`);

/** Says what a plan is, but only in a conversation: elsewhere these words are too common. */
export const CASUAL_ACTIVITY = createWordPattern(`
  food, pizza, tapas, tacos, sushi, curry, ramen, burgers, roast, pub, cinema, gym, walk, call, catch[ -]?up,
  game, match, show, tea, chai, practice, training, cleaning, session, visit, tour, play ?date`);

const OTHER_ACTIVITY = createWordPattern(`
  wedding, (?<!happy )(?:birthday|bday|anniversary), (?:baby|bridal) shower, engagement,
  christening, reunion, lunch, picnic, bbq, barbecue, barbie, potluck, festival, webinar, meet-?up,
  hackathon, expo, exhibition, fundraiser, ceremony, reception, rehearsal, recital, lesson,
  (?:master)?class, book club, climbing, bouldering, tennis, padel, pickleball, badminton, squash,
  football, footy, five-a-side, soccer, cricket, basketball, netball, volleyball, massage, tasting,
  parents'? evening, open (?:house|day), tournament, camping, marriage, f[eê]te, (?:yard|garage|bake|jumble) sale,
  (?:design|sprint|annual) review, retreat, offsite, (?:boot)?camp, (?<=the |book |craft |school )fair`);

export const ACTIVITY = composePattern`${OTHER_ACTIVITY}|${EVENING_ACTIVITY}|${MORNING_ACTIVITY}`;

export const ANY_ACTIVITY = composePattern`${ACTIVITY}|${CASUAL_ACTIVITY}`;

const COMMITMENT_CUE = /\b(?:stuck|in a|after|before|my|(?<!you )(?:have|got) an?|i have|i've got)/;
const OTHER_COMMITMENT = createGlobalPattern(
  composePattern`${COMMITMENT_CUE} ${ANY_ACTIVITY}|\b\w+(?= (?:un)?till? \d)`,
);

/** Removes the activities that a plan must fit around: "I have yoga until 6", "after lunch". */
export function removeOtherCommitments(text: string): string {
  return text.replace(OTHER_COMMITMENT, '');
}

export const TABLE_BOOKING = createWordPattern('tables?, reservation, party of');

export const VENUE_TYPE = createWordPattern(`
  hall, theat(?:re|er)s?, cinemas?, cineplex, playhouse, arena, stadium, auditorium,
  amphitheat(?:re|er), ballroom, pavilion, cent(?:re|er), park, gardens?, grounds?, field, oval,
  square, estate, manor, barn, farm, winery, brewery, taproom, club, lounge, bar, pub, inn, arms,
  tavern, caf[eé], restaurant, bistro, brasserie, grill, kitchen, hotel, resort, church, cathedral,
  chapel, temple, museum, gallery, library, institute, academy, university, college, school,
  campus, clinic, hospital, surgery, dental, practice, salon, spa, studios?, stage, rooms?,
  rooftop, house, palace, beach, lanes, green, common, plaza, pier, lake, zoo, mall, gym,
  showgrounds?, racecourse, elementary, warehouse, forum, bookshop, bookstore, diner, steakhouse,
  trattoria, pizzeria, boardroom, cellar, lab, courts?, bhavan, maidan`);

export const ONLINE_VENUE = createWordPattern(
  'zoom, google meet, (?:microsoft|ms) teams, webex, facetime, skype',
);

/** Words that end a name in running text. Capital letters cannot be relied on for that. */
export const FUNCTION_WORDS = createWordSet(`
  a an at on in for to from by with near around after before until till til about off over out up
  and or but so if then because cos as than that this these those which where when what who how
  i i'm i'll i've i'd im we we're we'll we've you you're you'll u he she they they're it it's its me us them him
  my our your their his her is are was were be been has have had will would can can't could should shall may
  do does did don't won't isn't not no yes yeah yep ok okay please pls thanks again instead too also
  just only still now here there tho though maybe anyone everyone all any some next last first
  starts starting start opens moved moves cancelled closes shuts ends sounds looks thinking located called named confirmed booked correct right
  what's that's there's here's who's where's how's when's
  reply see let's lets yet hi hey lol haha later early late sharp tonight today tomorrow`);
