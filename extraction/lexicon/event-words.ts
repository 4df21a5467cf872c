import { createWordSet } from '@/domain/pattern';
import { createLexicon, createPhrasePattern } from '@/extraction/lexicon/lexicon';

const MORNING_ACTIVITIES = `breakfast, brekkie, brunch, coffee, run, park/fun run, jog, hike, swim,
  surf, golf, farmers market, marathon, yoga, pilates, appointment, appt, check up, dentist, consultation,
  eye/blood/driving test, vaccination, physio, haircut, interview, meeting, stand up, exam, viewing,
  inspection, conference, summit, workshop(s), seminar, lecture(s), funeral, graduation, puja, pooja,
  symposium, convention, congress, worship, assessment`;

const EVENING_ACTIVITIES = `dinner, supper, drinks, cocktails, pint(s), beer(s), happy hour, party,
  housewarming, movie(s), film, gig, concert(s), comedy, karaoke, quiz, trivia, poker, bowling,
  board/video games, musical, opera, ballet, screening, premiere, gala, fireworks, sleepover, sangeet,
  date/game(s)/movie/quiz/trivia/comedy/poker/karaoke/club/ladies/paint/opening night, open mic, rave,
  disco, cabaret, prom, mixer, soiree, afterparty, konzert, concierto, concerto, fiesta, festa`;

const OTHER_ACTIVITIES = `wedding, birthday, bday, anniversary, baby/bridal shower, engagement,
  christening, reunion, lunch, luncheon, picnic, bbq, barbecue, cookout, potluck, festival, fest, webinar,
  meet up, hackathon, expo, exhibition, fundraiser, ceremony, reception, rehearsal, recital, lesson(s),
  class, masterclass, book club, climbing, bouldering, tennis, padel, pickleball, badminton, squash,
  football, footy, five a side, soccer, cricket, basketball, netball, volleyball, softball, massage,
  tasting, parents evening, open house/day, tournament, camping, marriage, fete, retreat, offsite,
  yard/garage/bake/jumble/plant sale, design/sprint/annual review, camp, bootcamp, fair, carnival,
  parade, celebration, showcase, book/album launch, grand opening, gathering, rally, networking, panel,
  info session, town hall meeting, examination, physiotherapy, championship(s), competition, contest, pop up, night/christmas/flea market,
  bash, jam, cleanup, orientation, vigil, banquet, auction, bingo, feria, blood/food/donation drive, agm,
  colloquium, keynote, conclave, crusade, revival, auditions, tryouts, derby, regatta, triathlon, walkathon,
  storytime, story time, homecoming, farewell, send off, iftar, nativity, pantomime, ceilidh, exhibit,
  fundraising, meet and greet, office hours, open studio(s), clothes/plant/book swap, matchday, mela, fayre,
  social, clean up, working bee, listening/watch/block party`;

export const ACTIVITIES = `${MORNING_ACTIVITIES}, ${EVENING_ACTIVITIES}, ${OTHER_ACTIVITIES}`;

/** These say what a plan is, but are also common outside plans. */
export const CASUAL_ACTIVITIES = `food, pizza, tapas, tacos, sushi, curry, ramen, burgers, roast, pub,
  cinema, gym, walk, call, catch up, game, match, show, tea, chai, practice, training, cleaning,
  session(s), visit, tour, play date`;

export const VENUE_TYPES = `hall, theatre(s), theater(s), cinema(s), cineplex, playhouse, arena, stadium,
  auditorium, amphitheatre, amphitheater, ballroom, pavilion, centre, center, park, garden(s), ground(s),
  field, oval, square, estate, manor, barn, farm, winery, vineyard, brewery, brewing, taproom, distillery,
  club, nightclub, clubhouse, lounge, bar, pub, inn, arms, tavern, saloon, cafe, restaurant, bistro,
  brasserie, grill, kitchen, hotel, resort, lodge, church, cathedral, chapel, temple, mosque, synagogue,
  parish, abbey, museum, gallery, library, institute, academy, university, college, school, campus,
  clinic, hospital, surgery, dental, salon, spa, studio(s), stage, room(s), rm, rooftop, terrace, house,
  palace, castle, beach, lanes, green, common(s), plaza, pier, wharf, marina, lake, zoo, aquarium, mall,
  gym, gymnasium, showground(s), fairground(s), racecourse, speedway, elementary, warehouse, factory,
  forum, bookshop, bookstore, diner, steakhouse, trattoria, pizzeria, boardroom, cellar, basement, loft,
  lab, court(s), courtyard, lawn, quad, atrium, lobby, building, bldg, tower, complex, hub, hq,
  dome, bowl, coliseum, conservatory, observatory, ranch, yard, place, ymca, bhavan, maidan, teatro,
  sala, salle, saal, halle, kirche, eglise, iglesia, chiesa, centro, palais, palazzo, palacio, museo,
  grandstand, planetarium, ballpark, rink, velodrome, casino, bandstand, cafeteria,
  classroom, annex, tabernacle, sanctuary, basilica, masjid, mandir, gurdwara, bhawan, mandapam, lawns,
  mansion, villa, bakery, roastery, coffeehouse, cantina, osteria, boathouse, greenhouse, waterfront,
  promenade, trailhead, makerspace, coworking, headquarters, student(s) union, galerie, food bank, armory, nature reserve, falls, taqueria, barbers, barbershop, eatery, brewpub, alehouse, izakaya,
  musee, estadio, stade, stadion, parque, parc, biblioteca, auditorio, zaal, kerk`;

/** Ends a compound name such as "Stadthalle" or "Roundhouse". */
export const VENUE_SUFFIX =
  /...(?:dome|drome|plex|house|hall|halle|haus|huis|keller|saal|zaal|theater|kirche|kerk|platz|garten|zentrum|torium)$/;

export const ONLINE_VENUES = `zoom, google meet, microsoft/ms teams, webex, facetime, skype, discord,
  online event, virtual event, youtube/facebook/instagram live`;

export const EVENT_WORDS = createLexicon({
  activity: ACTIVITIES,
  casualActivity: CASUAL_ACTIVITIES,
  morning: `${MORNING_ACTIVITIES}, morning(s), sunrise, before work`,
  evening: `${EVENING_ACTIVITIES}, tonight, night(s), evening(s), after work, doors, pub, pizza, tacos, tapas,
    sushi, curry`,
  greeting: 'good morning/evening/night, last night, hi, hello, hey, dear',
  dawn: 'sunrise, dawn, early start',
  venueType: VENUE_TYPES,
  organization: `society, association, department, dept, committee, council, foundation, ministry, ministries,
    faculty, chapter, board, federation, rotary, rotaract, promotions, productions, entertainment, ent,
    records, inc, ltd, llc`,
  onlineVenue: `${ONLINE_VENUES}, online`,
  webinar: 'webinar, webcast, live stream/session, web conferencing, virtual',
  tableBooking: 'a table, table for/at, your table, reservation, party of',
  calendarEntry:
    'all day, alert, repeat(s), does not repeat, no reminder, new/edit/delete event, invitees',
  /** Wording of a confirmation or an invitation, which any event can have. */
  boilerplate: `reserved, all set, confirmed, confirmation, complete(d), successful(ly), booked, reminder, important, thank(s), you're, you've,
    you are, see you, your ticket(s)/order/booking/reservation/appointment/table/visit/event/seat/spot,
    upcoming, save the date, join us, invite(s) you, together with, booking id/ref/details/summary,
    order number/details/summary, order #, table for, party of, admit one, general admission, e ticket,
    cordially, invited, all day, updated, rescheduled, scheduled, sold out, coming soon, don't miss, all welcome, link in bio,
    eventbrite, ticketmaster, opentable, resy, thefork, sevenrooms, quandoo, zomato, yelp,
    live nation, bookmyshow, partiful, evite, whatsapp, instagram,
    facebook`,
  /** Words of a line about admission, people or actions. */
  detail: `ground/first/dance/main floor, dining room, main dining room, seating,
    ticket(s), entrada(s), billet(s), biglietto, eintritt, erwachsene, tix, free, entry, admission, price, fee, paid, adv, vip, seat(s), row/section #,
    doors, rsvp, register, registration, order, book, buy, reserve, bring, dress code, attire, required,
    recommended, ages, guest(s), people, going, interested, attending, members, followers, likes, comments,
    spots, tables, left, available, view all/more/details/on, add, share, scan, visit, contact, email, info, details, map(s), directions,
    duration, min(s), minutes, hours, repeat(s), alert, calendar, description, prizes, refreshments,
    food, drinks, live music, standard/daylight time, takes/taking/take place, tba, tbc, tbd, total, amount, subtotal, qty, early bird, presale, terms, rules, parking, sponsor(s),
    replies, reposts, views, subscribers, liked by, per person/head, limited, capacity,
    join, get, start(s), end(s)`,
  performer: `hosted, organised, organized, presented, sponsored, honoring, featuring, feat, ft, dj(s), dr, prof, rev,
    special guest(s), v, vs, professor, mr, mrs, ms, pastor, pst, mc, b 2 b, speaker(s)`,
  presenter: 'presents, present, presenta, presente, prasentiert',
  seating:
    'seat(s), row, sec, section, admit one, general admission, ticket holder/id/number/no, e ticket',
  scanning: 'show/scan/present this, scan at, at the entrance, add to apple/google wallet',
});

/** These say what type of event or venue something is, and name no particular one. */
export const NAME_TYPES = createLexicon({
  type: `${ACTIVITIES}, ${CASUAL_ACTIVITIES}, ${VENUE_TYPES}, night, series, talk, arts/community/event(s) centre/center`,
});
/** The function words that can start a name. */
export const NAME_OPENINGS = createWordSet('a an our how what why where when');
export const NAME_QUALIFIERS = createWordSet(`
  a an st nd rd th annual weekly monthly first second guest public special distinguished invited department
  departmental national international level hour day free live spring fall autumn edition`);

/** These start a button's label or an instruction, and seldom a name. */
export const COMMAND_VERBS = createWordSet(`
  add apply ask bring browse buy cancel check choose click come contact copy create delete download edit
  email enjoy enter enroll find follow get grab invite join leave learn listen manage pay please post preview read
  register remove reply request reschedule reserve rsvp save scan search see select send set share sign
  submit subscribe swipe tap use view visit watch write`);

/** Words that introduce a name. */
export const NAME_CUES = createLexicon({
  at: 'at, outside, venue/location/place/name/restaurant/theatre/theater/salon/cinema is, is called, named, en, im, au, presso',
  in: 'in, inside, on',
  other: `parking/available/register/rsvp/info/apply/pay/afterparty/manager/engineer/professor/director at,
    sign up at, on sale at, tea/coffee/refreshments/reception in`,
  choice: `thinking, playing, how/what about, try, prefer, book(ed), booking, reserve, confirm, confirming,
    let's do, go/going to, visit, visiting, with, appointment with/for, reservation for`,
  title: `ticket(s) for/to, you're going/invited to, you are going/invited to, called, titled, call it,
    registered/registering/registration for, signed up for, launch of`,
});

export const OTHER_EVENTS_HEADING = createPhrasePattern(`
  you may/might like, you may/might also like, more like this, more events/from, people also viewed,
  similar/related/other/recommended/suggested/nearby/past events/shows/visits`);
export const SUBJECT_PREFIX_WORD = createPhrasePattern(`
  re, fw(d), subject, invitation, updated invitation, reminder, event, event name, title, topic, what,
  confirmed, confirmation, booking confirmed/confirmation, you're registered/invited/going/in,
  you're signed up, theme`);
export const ANNOUNCEMENT_VERB = createPhrasePattern(
  'is, are, returns, opens, starts, takes place, kicks off, comes to, will be/take',
);
export const ACTIVITY_QUALIFIER = createPhrasePattern(
  'team, choir, band, piano, guitar, dance, driving, swimming, family, work, pub, dental, hair, surprise, leaving, video',
);
export const MEETING_HOSTS = [
  'zoom.us',
  'meet.google.com',
  'teams.microsoft.com',
  'teams.live.com',
  'webex.com',
  'meet.jit.si',
  'whereby.com',
  'facetime.apple.com',
  'gotomeeting.com',
];

/** Before an activity, these make it one that the plan must fit around. */
export const COMMITMENT_CUE = createPhrasePattern(
  "stuck, in a, after, before, my, i have, i have a/an, i've got, got a/an",
);
/** A reply or a remark can consist of these alone, but a name cannot. */
export const NON_NAME_WORDS = createWordSet(
  `the and of home work table tables reservation booking appointment something least most once night time
  times moment end latest earliest door weekend week day same address event date one great cool perfect
  sure fine done sweet sorry actually oh well alright awesome brilliant nope reminder remember
  unfortunately otherwise anyway deal amazing busy open closed full nice good lovely usual other want wanna
  fancy need got go make bit love ugh hm better easier problem successfully meet works take takes place
  mornings evenings person onwards back rebooked daily prompt showings`,
);
