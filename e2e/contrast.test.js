import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BRAND_SKY, colors, PLAIN_SKY, shaded, skyGradient, TINTS } from '../src/components/theme.js';
import { CONDITIONS } from '../src/services/weather/conditions.js';

const channels = (color) =>
  color.startsWith('#')
    ? color.match(/\w\w/g).map((hex) => parseInt(hex, 16))
    : color.match(/[\d.]+/g).map(Number);
const blend = (under, over, share = over[3]) =>
  under.map((channel, index) => channel + (over[index] - channel) * share);

function luminance(color) {
  const [r, g, b] = color.map((channel) =>
    channel / 255 <= 0.04045 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function assertReadable(tone, background, where) {
  const [dark, light] = [luminance(channels(colors[tone])), luminance(background)].sort((a, b) => a - b);
  const ratio = (light + 0.05) / (dark + 0.05);
  assert.ok(ratio >= 4.5, `${tone} on ${where} is ${ratio.toFixed(2)}:1`);
}

const groups = [null, ...new Set(Object.values(CONDITIONS).map(({ group }) => group))];
const skies = groups.flatMap((group) =>
  [true, false].flatMap((isDay) =>
    ['dawn', 'day', 'dusk', 'night'].map((band) => skyGradient(group, isDay, band)),
  ),
);

test('text has a contrast of 4.5:1 all along every gradient, and on the cards over it', () => {
  for (const [top, bottom] of [...skies, BRAND_SKY, PLAIN_SKY, [colors.surface, colors.surface]]) {
    for (const share of [0, 0.25, 0.5, 0.75, 1]) {
      const sky = blend(channels(top), channels(bottom), share);
      for (const tone of ['text', 'muted']) assertReadable(tone, sky, `${top} to ${bottom}`);
      for (const tone of ['text', 'muted', 'water', 'alarm'])
        assertReadable(tone, blend(sky, channels(colors.card)), `a card over ${top} to ${bottom}`);
    }
  }
  for (const ground of skies.flatMap(shaded))
    for (const tone of ['water', 'alarm', 'sun'])
      assertReadable(tone, channels(ground), `a widget on ${ground}`);
  for (const { fill, tone } of Object.values(TINTS)) assertReadable(tone, channels(fill), fill);
});

test('each weather group has a sky of its own by day, by night, at dawn and at dusk', () => {
  assert.equal(new Set(skies.map(String)).size, (groups.length - 1) * 6);
});
