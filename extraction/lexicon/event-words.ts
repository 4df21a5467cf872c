export const MORNING_ACTIVITIES = `breakfast, brekkie, brunch, coffee, run, park/fun run, jog, hike, swim,
  surf, golf, farmers market, marathon, yoga, pilates, appointment, appt, check up, dentist, consultation,
  eye/blood/driving test, vaccination, physio, haircut, interview, meeting, stand up, exam, viewing,
  inspection, conference, summit, workshop(s), seminar, lecture(s), funeral, graduation, puja, pooja,
  symposium, convention, congress, worship, assessment`;

export const EVENING_ACTIVITIES = `dinner, supper, drinks, cocktails, pint(s), beer(s), happy hour, party,
  housewarming, movie(s), film, gig, concert(s), comedy, karaoke, quiz, trivia, poker, bowling,
  board/video games, musical, opera, ballet, screening, premiere, gala, fireworks, sleepover, sangeet,
  date/game(s)/movie/quiz/trivia/comedy/poker/karaoke/club/ladies/paint/opening night, open mic, rave,
  disco, cabaret, prom, mixer, soiree, afterparty, konzert, concierto, concerto, fiesta, festa`;

export const OTHER_ACTIVITIES = `wedding, birthday, bday, anniversary, baby/bridal shower, engagement,
  christening, reunion, lunch, luncheon, picnic, bbq, barbecue, cookout, potluck, festival, fest, webinar,
  meet up, hackathon, expo, exhibition, fundraiser, ceremony, reception, rehearsal, recital, lesson(s),
  class, masterclass, book club, climbing, bouldering, tennis, padel, pickleball, badminton, squash,
  football, footy, five a side, soccer, cricket, basketball, netball, volleyball, softball, massage,
  tasting, parents evening, open house/day, tournament, camping, marriage, fete, retreat, offsite,
  yard/garage/bake/jumble/plant sale, design/sprint/annual review, camp, bootcamp, fair, carnival,
  parade, celebration, showcase, book/album launch, grand opening, gathering, rally, networking, panel,
  info session, town hall, championship(s), competition, contest, pop up, night/christmas/flea market,
  bash, jam, cleanup, orientation, vigil, banquet, auction, bingo, feria`;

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
  lab, court(s), courtyard, lawn, quad, atrium, lobby, building, bldg, tower, floor, complex, hub, hq,
  dome, bowl, coliseum, conservatory, observatory, ranch, yard, place, ymca, bhavan, maidan, teatro,
  sala, salle, saal, halle, kirche, eglise, iglesia, chiesa, centro, palais, palazzo, palacio, museo,
  musee, estadio, stade, stadion, parque, parc, biblioteca, auditorio, zaal, kerk`;

export const ONLINE_VENUES = `zoom, google meet, microsoft/ms teams, webex, facetime, skype, discord,
  online event, virtual event, youtube/facebook/instagram live`;
