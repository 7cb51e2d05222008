// The weather, the warnings and the people of a story, and the seeded turns that they take.
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

export const TOWNS = {
  Denver: { lat: 39.74, lon: -104.98 },
  Aurora: { lat: 39.7, lon: -104.8 },
  Tulsa: { lat: 36.15, lon: -95.99 },
  Chicago: { lat: 41.88, lon: -87.63 },
};

const AREAS = [['Denver', 'Aurora'], ['Denver', 'Aurora'], ['Tulsa'], ['Chicago']];
const WARNINGS = ['Tornado Warning', 'Severe Thunderstorm Warning', 'Flood Warning', 'Wind Advisory'];

/** Each saves some towns, and the phone of some moves between others. */
export const PEOPLE = [
  { name: 'ada', saved: ['Denver', 'Aurora'] },
  { name: 'bob', saved: ['Aurora', 'Denver', 'Tulsa'] },
  { name: 'cy', saved: [], visits: ['Tulsa', 'Chicago', 'Denver'] },
  { name: 'dee', saved: ['Denver'], visits: ['Denver', 'Chicago'] },
];

export function createWorld(random, clock) {
  const world = { hazards: [], warnings: [], isFcmDown: false };
  let serial = 0;
  const whole = (low, high) => Math.floor(random.between(low, high + 1));
  const coming = () => world.hazards.filter(({ end }) => end > clock());
  const inForce = () => world.warnings.filter(({ end, isCancelled }) => end > clock() && !isCancelled);

  /** `reach` is all the time that the forecast has ever given it. Hazards of a kind keep 3 hours apart. */
  function place(hazard, start, end) {
    const reach = {
      start: Math.min(start, hazard.reach?.start ?? start),
      end: Math.max(end, hazard.reach?.end ?? end),
    };
    const isInTheWay = (other) =>
      other !== hazard &&
      other.town === hazard.town &&
      other.kind === hazard.kind &&
      Math.max(other.reach.start - reach.end, reach.start - other.reach.end) < 3 * HOUR;
    return !world.hazards.some(isInTheWay) && Object.assign(hazard, { start, end, reach });
  }

  function forecast(
    town = random.pick(Object.keys(TOWNS)),
    lead = whole(0, 9),
    kind = random.pick(['gale', 'storm']),
  ) {
    const start = clock() - (clock() % HOUR) + lead * HOUR;
    const hazard = {
      serial: ++serial,
      town,
      kind,
      gust: whole(95, 105),
      isSure: kind === 'gale' || random() < 0.5,
    };
    if (place(hazard, start, start + whole(2, 8) * HOUR)) world.hazards.push(hazard);
  }

  const toHazard = (change) => () => coming().length > 0 && change(random.pick(coming()));
  const toWarning = (change) => () => {
    const warning = random.pick(inForce());
    if (warning) Object.assign(warning, change(warning), { changedAt: clock() });
  };

  const weatherTurns = [
    forecast,
    forecast,
    toHazard((hazard) => (hazard.gust = Math.max(91, hazard.gust + whole(-6, 6)))),
    toHazard((hazard) => hazard.start > clock() && (hazard.isHidden = !hazard.isHidden)),
    toHazard((hazard) => {
      const shift = random.pick([-HOUR, HOUR]);
      if (hazard.start > clock() + HOUR) place(hazard, hazard.start + shift, hazard.end + shift);
    }),
    toHazard((hazard) => Object.assign(hazard, { gust: hazard.gust + 30, isSure: true })),
    toHazard((hazard) => {
      const { start, end } = hazard;
      if (end - start < 6 * HOUR || start <= clock()) return;
      const [first, second] = [
        { start, end: start + HOUR },
        { start: start + 4 * HOUR, end },
      ];
      world.hazards.push({ ...hazard, serial: ++serial, ...second, reach: second });
      Object.assign(hazard, first, { reach: first });
    }),
  ];

  const warningTurns = [
    toWarning(({ name }) => ({ isRaised: name === 'Tornado Warning' })),
    toWarning(({ towns }) => ({ towns: towns.slice(-1) })),
    toWarning(({ end }) => ({ end: end + 40 * MINUTE })),
    toWarning(({ end }) => ({ end: end + 40 * MINUTE })),
    toWarning(() => ({ isCancelled: true })),
  ];

  return Object.assign(world, {
    turnWeather: () => random.pick(weatherTurns)(),
    turnWarning: () => random.pick(warningTurns)(),

    /** Some come with a long gale, as they do. */
    issueWarning() {
      const [name, towns, start] = [random.pick(WARNINGS), random.pick(AREAS), clock()];
      const end = start + random.pick([6, 6, 20, 45, 240]) * MINUTE;
      world.warnings.push({ serial: ++serial, name, towns, start, end, isRaised: false, changedAt: start });
      if (random() < 0.4) forecast(towns[0], 0, 'gale');
    },
  });
}
