import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FRAME } from '../../e2e/support/radar.js';
import { HOUR, SLOT } from '../../src/services/weather/time.js';
import { CITIES } from '../weather/cities.js';
import { weatherModel } from '../weather/model.js';
import { sampleRadar } from './sample.js';

test('sample radar shows rain at a city when its sample forecast does', () => {
  for (const city of CITIES.filter(({ name }) => ['Seattle', 'Boulder', 'Oklahoma City'].includes(name))) {
    const seen = Array.from({ length: 60 }, (_, hour) => {
      const stamp = FRAME + hour * (HOUR + SLOT);
      const color = sampleRadar(stamp).painter('radar', stamp - SLOT / 2, () => city)(0, 0);
      assert.equal(color > 0, weatherModel(city).slot(stamp) >= 0.1, `${city.name} ${hour}`);
      return color > 0;
    });
    assert.ok(city.name === 'Boulder' || new Set(seen).size === 2);
  }
});
