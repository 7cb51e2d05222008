import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aqiCategory, bandOf, SCALES, temperatureSpan } from './scales.js';
import {
  formatDistance,
  formatPercent,
  formatPrecip,
  formatPressure,
  formatSnow,
  formatTemp,
  formatWind,
  windDirection,
} from './units.js';

const METRIC = { units: 'metric', windUnit: 'kmh' };
const IMPERIAL = { units: 'imperial', windUnit: 'mph' };

const uvCategory = (uv) => bandOf(SCALES.uv, uv).word;

test('−0.3 °C is 0°, never −0°', () => {
  assert.equal(formatTemp(-0.3, METRIC), '0°');
  assert.equal(formatTemp(-17.9, IMPERIAL), '0°');
  assert.equal(formatTemp(-1.4, METRIC), '−1°');
});

test('an unknown value is a dash, and a real 0 stays 0', () => {
  for (const format of [formatTemp, formatWind, formatPrecip, formatPercent]) {
    assert.equal(format(null, METRIC), '—');
    assert.equal(format(null, IMPERIAL), '—');
  }
  assert.deepEqual(
    [formatTemp(0, METRIC), formatTemp(0, IMPERIAL), formatWind(0, METRIC), formatPercent(0)],
    ['0°', '32°', '0 km/h', '0%'],
  );
});

test('an unknown temperature is left out of the shared scale', () => {
  const unknown = { low: null, high: null };
  assert.deepEqual(temperatureSpan([{ low: 8, high: 18 }, unknown, { low: 11, high: null }]), {
    low: 8,
    high: 18,
  });
  assert.equal(temperatureSpan([unknown]), null);
});

test('a gust of 95 km/h is 59 mph or 26 m/s', () => {
  assert.equal(formatWind(95, IMPERIAL), '59 mph');
  assert.equal(formatWind(95, { windUnit: 'ms' }), '26 m/s');
});

test('a trace of rain is never 0 inches', () => {
  assert.deepEqual(
    [0.1, 2, 25.4].map((mm) => formatPrecip(mm, IMPERIAL)),
    ['<0.01 in', '0.08 in', '1 in'],
  );
});

test('wind from 270° is "From W", with its arrow pointing east', () => {
  assert.deepEqual(windDirection(270), { label: 'From W', arrow: 90 });
  assert.equal(windDirection(360).label, 'From N');
  assert.equal(windDirection(350).label, 'From N');
  assert.equal(windDirection(250).label, 'From WSW');
});

test('index categories change at their published bounds', () => {
  assert.deepEqual(
    [50, 51, 101, 151, 201, 301, 620].map((aqi) => aqiCategory(aqi)),
    [
      'Good',
      'Moderate',
      'Unhealthy for sensitive groups',
      'Unhealthy',
      'Very unhealthy',
      'Hazardous',
      'Hazardous',
    ],
  );
  assert.deepEqual([0, 2.4, 2.75, 6, 8, 11].map(uvCategory), [
    'Low',
    'Low',
    'Moderate',
    'High',
    'Very high',
    'Extreme',
  ]);
});

test('property: a temperature is a whole number within half a degree, with no minus zero', () => {
  fc.assert(
    fc.property(
      fc.double({ min: -90, max: 60, noNaN: true }),
      fc.constantFrom(METRIC, IMPERIAL),
      (celsius, preferences) => {
        const text = formatTemp(celsius, preferences);
        assert.match(text, /^(0|−?[1-9]\d*)°$/);
        const exact = preferences === METRIC ? celsius : (celsius * 9) / 5 + 32;
        assert.ok(Math.abs(parseInt(text.replace('−', '-'), 10) - exact) <= 0.5 + 1e-9);
      },
    ),
    { seed: 21, numRuns: 1000 },
  );
});

test('knots, and Beaufort at the bounds of its forces', () => {
  assert.equal(formatWind(37, { windUnit: 'kn' }), '20 kn');
  const forces = [0.2, 0.3, 5.4, 5.5, 17.1, 17.2, 32.7, 60].map((ms) =>
    formatWind(ms * 3.6, { windUnit: 'bft' }),
  );
  assert.deepEqual(
    forces,
    [0, 1, 3, 4, 7, 8, 12, 12].map((force) => `${force} Bft`),
  );
});

test('rain and pressure go with the temperature until they have units of their own', () => {
  const all = (settings) => [
    formatPrecip(12.7, settings),
    formatSnow(10, settings),
    formatPressure(1013.2, settings),
  ];
  assert.deepEqual(all(METRIC), ['13 mm', '10 cm', '1013 hPa']);
  assert.deepEqual(all({ ...IMPERIAL, rainUnit: null }), ['0.5 in', '4 in', '29.92 inHg']);
  assert.deepEqual(all({ ...IMPERIAL, rainUnit: 'mm', pressureUnit: 'mmhg' }), [
    '13 mm',
    '10 cm',
    '760 mmHg',
  ]);
  assert.deepEqual(all({ ...METRIC, rainUnit: 'in' }), ['0.5 in', '4 in', '1013 hPa']);
});

test('visibility is in miles where the roads are', () => {
  const shown = [METRIC, { ...METRIC, windUnit: 'mph' }].map((units) =>
    [24_140, 800, 20].map((metres) => formatDistance(metres, units)),
  );
  assert.deepEqual(shown, [
    ['24 km', '0.8 km', '<0.1 km'],
    ['15 mi', '0.5 mi', '<0.1 mi'],
  ]);
});
