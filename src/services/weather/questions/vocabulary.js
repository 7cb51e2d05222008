// The words that a question is read by. Each entry is a list of alternatives, as in a regular expression, that must
// match whole words. To teach the app a word, add it here.
/** @import { Activity } from '../../contract/plans.js' */
/** @import { Query, Topic } from '../../contract/questions.js' */

/** One wrong letter in any of these is put right. */
export const LONG_WORDS =
  'weather forecast temperature umbrella tomorrow tonight afternoon weekend wednesday thursday saturday thunderstorm humidity fahrenheit celsius'.split(
    ' ',
  );

/** Short forms and worse slips, after the word that they stand for. */
export const SPELLINGS = {
  tomorrow: 'tmrw tmr tmw tmrow tmoro tomoro tommorow 2moro 2morrow tomoz',
  today: 'todays 2day tday',
  tonight: 'tonite 2nite tnite',
  afternoon: 'arvo aft',
  morning: 'morn mornin mornings',
  evening: 'eve evenings evenin',
  weekend: 'wknd wkend',
  week: 'wk',
  weather: 'wheather waether wx',
  forecast: 'forecasted forecasting forcasted',
  temperature: 'temp temps tempature',
  umbrella: 'unbrella brolly',
  rain: 'rian rainn',
  celsius: 'centigrade',
  fahrenheit: 'farenheight',
  degrees: 'degree deg degs',
  hours: 'hour hr hrs',
  minutes: 'minute min mins',
  monday: 'mon mondays',
  tuesday: 'tue tues tuesdays',
  wednesday: 'wed weds wensday',
  thursday: 'thu thur thurs',
  friday: 'fri fridays',
  saturday: 'sat',
  sunday: 'sundays',
  coming: 'upcoming',
  in: 'ion',
  until: 'til till untill',
  to: 'thru through',
  ok: 'okay alright',
};

/**
 * The first that matches wins, so the longer phrase stands first. A question is about the weather if it has a `strong`
 * word. Any other can be meant otherwise, and counts only if nothing is left over.
 * @type {[Topic, words: string, strength?: 'strong'][]}
 */
export const TOPICS = [
  ['sure', 'how (sure|certain|confident|reliable|accurate)|you sure|can i trust'],
  ['changed', '(what |has |have |anything |it )+changed|any changes?'],
  ['sea', '(sea|water|ocean|lake) temperature|surf|swell|(?<!heat )waves|tides?|sea state|rip currents?'],
  [
    'warning',
    '((severe?|weather|flood|tornado|storm|fire|heat|wind) )*(warnings?|advisor(y|ies))|(weather|storm) alerts?',
    'strong',
  ],
  ['warning', '((severe?|flood|tornado|fire) )(weather|watch|alerts?|hazard)|any alerts?|severe?|watches'],
  [
    'cyclone',
    'tropical storms?|hurricanes?|typhoons?|cyclones?|tornado(e?s)?|flood(s|ing)?|monsoons?|twisters?|drought|(sand|dust) ?storms?|depression',
    'strong',
  ],
  ['ice', 'freezing (rain|drizzle)|sleet(ing)?|ice storm|black ice|icy', 'strong'],
  ['ice', 'ice|slick|slippery|slippy'],
  ['snow', 'snow ?storms?|snow(s|y|ing|ed|fall|ier|iest)?|blizzards?|flurries', 'strong'],
  ['snow', 'shovel(l?ing)?'],
  ['hail', 'hail(ing|storms?)?', 'strong'],
  ['thunder', 'thunder ?storms?|thunder(y|ing)?|lightning|storm(s|y|ing)?|tstorms?', 'strong'],
  ['umbrella', 'umbrella|rain ?(coats?|jacket|gear|boots)|poncho|waterproofs?|wellies', 'strong'],
  ['sunscreen', 'sun ?(screen|block|cream|glass(es)?)', 'strong'],
  ['rain', 'rain(s|y|ing|ed|fall|storms?|ier|iest)?|drizzl(e|ing|y)|showers|downpours?', 'strong'],
  ['wet', 'precipitation|precip', 'strong'],
  ['wet', 'wet|damp|sprinkl(es?|ing)|wetter|wettest|soaked|pour(ing)?'],
  ['dry', 'dry|drier|driest'],
  [
    'coat',
    '((winter|light|heavy|warm) )?(coats?|jackets?|sweaters?|sweatshirts?|jumpers?|hoodies?|gloves|mittens|ear ?muffs|scarf|scarves|hats?|fleece|parka|windbreaker|thermals)|bundle up|wrap up',
  ],
  [
    'layers',
    'layers?|shorts|pants|trousers|sandals|boots|sneakers|shoes|socks|jeans|flip flops|skirt|(long|short) sleeves?|sleeves|tank top|(swim|bathing) ?suit|bikini|clothes|clothing|outfit|t shirt|dress (warm(ly)?|for)|(?<=wear a )dress|(what|how) (should|do|shall|to)( i| we)? (wear|dress)',
  ],
  ['frost', 'frosty?|(below )?freezing', 'strong'],
  ['frost', 'freeze|scrape|plants in'],
  ['fog', 'fog(gy)?|misty?', 'strong'],
  ['sunrise', 'sun ?rise|sun (comes? up|rises)|(?<=when is |time is )dawn|get light', 'strong'],
  ['sunset', 'sun ?set|sun (go(es)? down|sets)|(?<=when is |time is )dusk|dusk time|(get|be) dark', 'strong'],
  ['moon', '(full |new )?moon( phase)?'],
  ['uv', 'uv( index)?|ultraviolet', 'strong'],
  ['uv', 'sunburn(t|ed)?|burn|tan'],
  ['sun', 'sunny|sunshine|sunnier|sunniest', 'strong'],
  ['sun', 'sun|blue sky|clear( up| sky| skies)?|bright'],
  ['cloud', 'cloud(y|s|ier|iest)|cloud cover(age)?|overcast|gloomy', 'strong'],
  ['cloud', 'cloud|gr[ae]y|dreary|haz[ey]'],
  ['temp', 'heat index|wind ?chill|temperature', 'strong'],
  ['wind', 'wind(s|y|ier|iest)?|gust(s|y|ing)?|breez[ey]|gales?', 'strong'],
  ['humidity', 'humid(ity)?|muggy|dew ?point', 'strong'],
  ['pollen', 'pollen( count)?|hay ?fever', 'strong'],
  ['air', 'air (quality|pollution)|aqi|smog', 'strong'],
  ['air', 'air|smok[ey]|pollution'],
  ['pressure', '(barometric |air )?pressure|barometer'],
  ['visibility', 'visibility'],
  ['warmer', 'warmer|hotter|milder|warm(ing)? up'],
  ['colder', 'colder|cooler|chillier|cool(ing)? (down|off)'],
  ['hot', 'hot|hottest|heat ?wave|heat|scorching|sweltering|boiling'],
  ['warm', 'warm|warmest|mild|temperate'],
  ['cold', 'cold( snap| spell)?|coldest|chilly|cool|coolest|nippy|frigid|chill|brisk'],
  [
    'temp',
    'degrees|feels? like|feels? (out(side)?)|max( and minutes)?|highs?|lows?|highest|lowest|maximum|minimum',
  ],
  ['weather', 'weather|forecast', 'strong'],
  [
    'weather',
    'outlook|conditions|(?<=(how|what).* )outside|(pleasant|beautiful|lovely|nasty)( out(side)?| day)?|(it|out|outside) (looking |look |going to be )?like|like out(side)?|nice( out(side)?| day)?|(?<=hows? (is |will )?)it( be)?( out(side)?| looking| (gonna|going to) be)',
  ],
];

/**
 * Beside a word about the weather, these ask for something that the app does not know.
 * @type {[Topic, string][]}
 */
export const UNKNOWNS = [
  [
    'climate',
    'average|averages|normally|usually|typical(ly)?|climate|annual|yearly|seasonal|record|prone|often|ever|last time',
  ],
  [
    'roads',
    'road conditions|traffic|roads? (open|closed?)|flights?|airport closed|schools? (be )?(closed?|suspended)|ploughed|plowed',
  ],
  [
    'other',
    'fronts?|meteor shower|earthquakes?|aurora|northern lights|indoors|inside|thermostat|oven|fridge',
  ],
];

/** @type {Record<Activity, string>} */
export const ACTIVITY_WORDS = {
  run: 'run(ning)?|jog(ging)?',
  ride: 'rid(e|ing)|cycl(e|ing)|bik(e|ing)( ride)?|bicycle',
  commute: 'commut(e|ing)|driv(e|ing)|school run',
  walk: 'walk(ing)?( the dog)?(?! distance)|dog walk|hik(e|ing)|stroll',
  event: 'picnic(king)?|bbq|barbecue|party|wedding|camping|festival|outing|(?<=day .*the )(beach|pool)',
  garden: 'gardening|mow(ing)?( the (lawn|grass))?|planting',
  ski: 'ski(ing)?|snowboard(ing)?',
  field: '(play )?(football|soccer|rugby|cricket|baseball|softball|golf|tennis)|game|match',
  sail: 'sail(ing)?|windsurf(ing)?',
};

/** @type {Record<NonNullable<Query['unit']>, string>} */
export const UNIT_WORDS = {
  c: 'celsius|c',
  f: 'fahrenheit|f',
  kmh: 'km ?/? ?h|kph|kilomet(er|re)s (per|an) hours',
  mph: 'mph|miles (per|an) hours',
  ms: 'm ?/? ?s|met(er|re)s (per|a) second',
  kn: 'knots?|kts?|kn',
  bft: 'beaufort|bft|force',
  mm: 'mm|millimet(er|re)s?',
  cm: 'cm|centimet(er|re)s?',
  in: 'inch(es)?',
  hpa: 'hpa|millibars?|mb',
  inhg: 'inhg',
};

export const DIRECTIONS = 'north|north ?east|east|south ?east|south|south ?west|west|north ?west'.split('|');

/**
 * The first that matches wins. These only look, and take no word away.
 * @type {[Query['form'], string][]}
 */
export const FORMS = [
  ['eachDay', '(which|what) days'],
  ['bestDay', '(best|nicest|which|what) day|good day (to|for) .* (week|weekend)'],
  ['bestTime', '(best|good|better) (time|window|hours)|(when|what time) (can|should|could|shall) (i|we)'],
  [
    'stops',
    '(when|what time|how long) .*(stop|end|over|clear|ease|finish|let up|die down|drop|lift|last)(s|ping)?|how long',
  ],
  ['least', 'least|lowest|calmest|lightest'],
  ['most', 'peaks?|most|worst|strongest|heaviest|highest|[a-z]+iest|(hott|warm|cold|cool|wett)est'],
  ['starts', 'when|what time'],
  ['how', 'how|what|whats|hows|which|where|not|wont|isnt|dont|doesnt|never|or|too|enough|worse|better'],
  ['okay', 'ok|safe|fine|good|clean'],
  [
    'whether',
    'will|is|are|any|do|does|did|should|shall|can|could|would|may|might|am|was|has|need|gonna|if|whether|expected|likely',
  ],
];

export const HERE =
  '((my|this|the|our) )?(nearby )?current (location|place|position|spot|area)|(my|this|our) (area|location|place|town|city|neighbou?rhood)|' +
  'near me|where i am( at)?|here|locally|local';

/** Unless a saved place has such a name, these are all at the place on Home. */
export const EVERYDAY_SPOTS =
  '(on the way )?(at|to|for|in|on|from) (the |my )?(bus stop|train station|station|work|school|home|office|store|shops?|park|garden|yard|house)|(at|on) the beach';

export const EVERYWHERE = '(all|any|which)( of)? (my |the )?(saved )?places?|everywhere|anywhere|where';

/** Beside any word of the table of topics, these make a question one about the weather. */
export const ABOUT_THE_WEATHER =
  'outside|outdoors|wear(ing)?|(need|bring|take|pack|grab|carry)( to)?( a| an| my| our| some| the)?( \\w+)? (coat|jacket|sweat|scarf|hat|gloves|boots)\\w*|' +
  '(is|will|would|does) it (going to |gonna |supposed to )?(be |get |feel |stay )?(very |too |really )?(hot|cold|warm|cool|chill|nice|wet|dry|clear)\\w*|' +
  'how (hot|cold|warm|chilly)|(to|will|gonna) (be|get) (hot|cold|warm|cool|chill)\\w*';

export const ABOUT_THE_CLIMATE =
  '(normally|usually|typically|winters?|spring|summers?|autumn) like|climate|(will|is) (the |this )?(winter|spring|summer|autumn)(?! break| olympics)';

/** Beside an activity, these ask whether the weather suits it. */
export const ABOUT_GOING_OUT =
  '(can|could|should|shall) (i|we)|good|best|better|ok|safe|perfect|able to|^[^ ]+ (at|today|tonight|tomorrow|now)';

/** What a question about something else begins with. */
export const COMMANDS =
  '^((hey|ok|please|can you|could you|alexa|google|siri) )*(set|play|remind(?! me of the weather)|message|text|tweet|email|call|send|turn|book|order|add|delete|remove|' +
  'cancel|resume|start|open|create|post|buy|wake|put|spell|translate|define)';

/** These change nothing, or have been noted by one of the tables above. */
export const FILLERS =
  `a able about action s headed heading search downtown big recommend wish youre city county covered effect idea island necessary radar same state trip again ahead all also am amount an and anticipated any anything are area around as ask at away bad be
  because been before being best better between bring but by calmest can carry catch chance chances check close come comes coming condition confirm continue could count
  cover current currently day days describe did die distance distant do does doesnt doing dont down dress drop dropping drops due during ease else em end ends enough estimated even
  expect expected expecting fall fallen falling falls far faraway fast feel fell find fine finish first for from general get gets getting give go goes going gonna good got
  had happen happening has have having he heaviest heavy hello help hey hi hit how hows i id if ill im in index inform info information into is isnt it itll its just kind know
  last lasts later latest least leave let level levels lift light lightest like likelihood likely long look looking looks lot low many may me might more most much my near nearby need needed neighboring never
  next nice nicest not of off ok olly on once only or our out outdoors outside over overall pack peak peaks percent percentage photos please possibility possible predicted prediction predictions
  prepare probability rather read really region relative report right rise rises rising risk round safe see shall shaping should show so some soon speed start starts stay still stop stops stopping strong strongest
  supposed sure take talk tell than thanks that thats the then there theres they think this time to too true turn turns u up update us versus very vs want wanna was we wear wearing well
  were what whats when whens where whether which will window with within wonder wondering wont worse worst would yes yet you your clean sky skies roads road often possibly`.split(
    /\s+/,
  );
