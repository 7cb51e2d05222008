import { readFileSync } from 'node:fs';
import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';
import { nodesOf, renderOnIphone, shownWidgets } from '../../../e2e/phone/widgets';
import { IMPERIAL } from '../../../e2e/support/home.js';
import { RIDE, warningOf } from '../../../e2e/support/plans.js';
import { entriesFor } from '../../../e2e/support/widgets.js';
import { HOUR } from '../../services/weather/time.js';
import { timelineOf } from '../../services/weather/widgets/timeline.js';
import { layout } from './iphone';
import { showWidgets } from './show';

const NOW = Date.parse('2027-01-05T14:00Z');
const NAME = 'Llanfairpwllgwyngyll <b>&"${x}';
const column = (length, valueAt) => Array.from({ length }, (_, index) => valueAt(index));
const steady = (value) => column(48, () => value);

/** Constructed: 15° and overcast, with rain from 15:04 to 16:00. */
const snapshot = {
  ...{ fetchedAt: NOW, source: 'live', zone: { name: 'UTC', offsets: [[0, 0]] }, current: null, air: null },
  slots: { start: NOW + HOUR / 4, precip: column(32, (index) => (index >= 4 && index < 8 ? 0.4 : 0)) },
  hours: {
    ...{ start: NOW - 14 * HOUR, temp: steady(15), feels: steady(14), wind: steady(10), gust: steady(20) },
    ...{
      precip: steady(0),
      chance: steady(0),
      code: steady(3),
      windDir: [],
      wind80: [],
      uv: [],
      cape: [],
      lifted: [],
    },
    ...{ snow: [], humidity: [], pressure: [], visibility: [] },
  },
  days: {
    start: '2027-01-05',
    condition: ['overcast'],
    max: [],
    min: [],
    precip: [],
    chance: [],
    uv: [],
    sunrise: [],
    sunset: [],
  },
};

const entriesWith = (rest) =>
  entriesFor({
    snapshot,
    name: NAME,
    preferences: IMPERIAL,
    plans: [{ ...RIDE, name: 'See Dr Okafor' }],
    ...rest,
  });

const isIphone = Platform.OS === 'ios';

async function shown(entry) {
  await showWidgets([entry]);
  return shownWidgets(entry.time);
}

test('each size shows its part, with a long name and a 12-hour clock', async () => {
  const [small, medium, plan, ...lockScreen] = await shown(entriesWith()[0]);
  expect(small.texts).toEqual([
    NAME,
    '59°',
    'High 59° · Tonight 59°',
    'Rain from 3:04 PM to 4 PM',
    'Then dry',
    'Updated 2:00 PM',
  ]);
  expect(medium.texts).toEqual(expect.arrayContaining([...small.texts, '3 PM', '8 PM']));
  expect(plan.texts).toEqual([
    'See Dr Okafor',
    'Today 5 PM–5:45 PM',
    'Good',
    NAME,
    'Dry. Feels like 57°, gusts to 12 mph.',
    'Updated 2:00 PM',
  ]);
  expect([small.link, plan.link]).toEqual(['aiweather://place/home', 'aiweather://plans?planId=plan-0']);
  expect(lockScreen.map(({ texts }) => texts)).toEqual(
    isIphone
      ? [
          ['59° Rain from 3:04 PM'],
          ['59°', '2:00 PM'],
          ['59° Overcast', '2:00 PM', 'Rain from 3:04 PM to 4 PM', 'Ride 5 PM · Good'],
        ]
      : [],
  );
  expect(JSON.stringify(lockScreen)).not.toContain('Okafor');
});

/** The kinds of view that the native side can draw, read from its source. */
const drawable = () =>
  readFileSync(
    isIphone
      ? 'node_modules/expo-widgets/ios/Widgets/DynamicView.swift'
      : 'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/builder/WidgetFactory.java',
    'utf8',
  ).match(/(?<=case ")\w+/g);

test('every state draws in every size, with views that the phone has', async () => {
  const warnings = [warningOf(NOW, NOW + 13 * HOUR, { id: 'urn:a&b=c' })];
  const unknown = { ...snapshot, hours: { ...snapshot.hours, temp: [], code: [], precip: [] } };
  const states = [
    ...timelineOf(null, NOW),
    ...entriesWith(),
    ...entriesWith({ warnings, plans: [] }),
    ...entriesWith({ snapshot: unknown }),
    ...entriesWith({ snapshot: undefined, zone: snapshot.zone, now: NOW, warnings }),
  ];
  const known = drawable();
  for (const entry of states)
    for (const [index, { tree, texts, label, link }] of (await shown(entry)).entries()) {
      expect(known).toEqual(expect.arrayContaining(nodesOf(tree).map(({ type }) => type)));
      expect(texts.length).toBeGreaterThan(0);
      expect([...texts, label, link].join()).not.toMatch(/undefined|null|NaN|false/);
      if (entry.weather.story?.warning && index !== 2) {
        expect(label).toContain('Tornado Warning until');
        expect(new URL(link).searchParams.get('id')).toBe('urn:a&b=c');
      }
    }
});

if (isIphone)
  test('an iPhone replays the timeline by itself, before there is one too, and in one tint', async () => {
    await showWidgets(entriesWith());
    expect(shownWidgets(NOW + 1.5 * HOUR)[0].texts).toContain('Rain until about 4 PM');
    expect(shownWidgets(NOW + 12 * HOUR)[0].texts).toEqual([NAME, 'Out of date. Tap to update.']);
    expect(renderOnIphone(layout, {}, { widgetFamily: 'systemSmall' }).props.text).toBe('Open the app');

    const kindsIn = (environment) =>
      nodesOf(shownWidgets(NOW, environment)[2].tree).flatMap(({ props }) =>
        props.modifiers?.map(({ $type }) => $type),
      );
    expect(kindsIn({ widgetContentMargins: {} })).toEqual(
      expect.arrayContaining(['containerBackground', 'background']),
    );
    expect(kindsIn({ widgetContentMargins: {}, widgetRenderingMode: 'accented' })).not.toContain(
      'background',
    );
    expect(kindsIn({})).not.toContain('containerBackground');
  });
