import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { aqiCategory, bandOf, SCALES, temperatureSpan } from './scales.js';
import { formatPercent, formatPrecip, formatTemp, formatWind, windDirection } from './units.js';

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
  assert.deepEqual(windDirection(270), { label: 'From W', arrow: 90, glyph: '→\ufe0e' });
  assert.equal(windDirection(360).label, 'From N');
  assert.equal(windDirection(350).label, 'From N');
});

test('index categories change at their published bounds', () => {
  assert.deepEqual([50, 51, 101, 151, 201, 301, 620].map(aqiCategory), [
    'Good',
    'Moderate',
    'Unhealthy for sensitive groups',
    'Unhealthy',
    'Very unhealthy',
    'Hazardous',
    'Hazardous',
  ]);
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
