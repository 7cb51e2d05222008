/** @import { Scene } from '../scene.js' */
import { lowest } from '../../outlook/runs.js';
import { sampleAt, samplesIn } from '../../outlook/span.js';
import { HOUR } from '../../time.js';
import { statement } from '../types.js';

/** A feels-like figure is worth saying when it is this many degrees off. */
const FELT = 3;

/**
 * The frost of the coming or present night. Where wet roads freeze, that statement names it.
 * @param {Scene} scene
 */
function frostTonight({ events, night }) {
  const frost = events('frost', night.end + 1).at(0);
  return frost && !events('icyRoads').length && { ...frost, at: frost.start, low: frost.value };
}

/**
 * From mid-afternoon on, there is still time to act on a frost.
 * @param {unknown} _facts
 * @param {Scene} scene
 */
const isFrostNear = (_facts, { hour }) => hour >= 15 || hour < 8;

const COVER_PLANTS = { says: ['cover any tender plants', 'bring tender plants in for the night'] };

/**
 * The coldest that it feels from 06:00 to 09:00 on the day that begins at that hour of today's clock.
 * @param {Scene} scene
 * @param {0 | 24} day
 */
function morningOf({ outlook, at, now }, day) {
  const samples = samplesIn(outlook, Math.max(now, at(day + 6)), at(day + 9));
  const coldest = lowest(samples, ({ temp, feels }) => (temp === null ? null : (feels ?? temp)));
  if (!coldest || coldest.temp === null) return null;
  const feels = coldest.feels ?? coldest.temp;
  return {
    at: at(day + 6),
    temp: coldest.temp,
    feels,
    felt: coldest.temp - feels >= FELT ? ' that feels like {feels:temp}' : '',
  };
}

export const COLD = {
  bitterCold: statement({
    topic: 'cold',
    rank: 87,
    tone: 'bad',
    isHazard: true,
    find({ events }) {
      const cold = lowest(events('cold'), ({ value }) => value);
      return cold && { at: cold.start, feels: cold.value, peakAt: cold.peakAt };
    },
    says: [
      'the cold is dangerous {peakAt:part}, down to what feels like {feels:temp}',
      'it feels as bitterly cold as {feels:temp} {peakAt:part}',
    ],
    advice: {
      wrapUp: {
        says: [
          'cover all bare skin and keep trips short',
          'keep time outside short, with hands and face covered',
        ],
      },
      pipes: {
        audience: 'homeowners',
        says: ['protect any pipes on outside walls', 'let a tap drip against frozen pipes'],
      },
      paws: { audience: 'pet owners', says: ['keep dog walks to a few minutes', 'keep pets indoors'] },
    },
  }),

  frost: statement({
    topic: 'frost',
    rank: 63,
    tone: 'bad',
    find(scene) {
      const facts = frostTonight(scene);
      return facts && !facts.isPossible && facts.at > scene.now && facts;
    },
    isRequired: isFrostNear,
    says: [
      'frost sets in about {at:time}',
      'there will be frost from about {at:time}',
      'a frost takes hold about {at:time}',
    ],
    advice: {
      scrape: {
        when: ({ end }, { night }) => end >= night.end - 2 * HOUR,
        says: ['leave time to scrape the car in the morning', 'allow a few minutes for an icy windscreen'],
      },
      coverPlants: COVER_PLANTS,
      outsideTap: {
        audience: 'gardeners',
        when: ({ low }) => low <= -4,
        says: ['drain the hose and the outside tap', 'wrap pots that could crack'],
      },
    },
  }),

  frostNow: statement({
    topic: 'frost',
    rank: 61,
    tone: 'bad',
    find(scene) {
      const facts = frostTonight(scene);
      return facts && !facts.isPossible && facts.at <= scene.now && facts;
    },
    isRequired: isFrostNear,
    says: ['a frost has set in', 'there is frost outside'],
    advice: { scrape: { says: ['leave time to scrape the car', 'watch for slippery steps'] } },
  }),

  groundFrost: statement({
    topic: 'frost',
    rank: 55,
    tone: 'bad',
    find(scene) {
      const facts = frostTonight(scene);
      return facts && facts.isPossible && facts;
    },
    isRequired: isFrostNear,
    says: ['frost is possible under a clear, calm night sky', 'frost is possible on grass and cars by dawn'],
    advice: { coverPlants: COVER_PLANTS },
  }),

  coldMorning: statement({
    topic: 'cold',
    rank: 67,
    tone: 'bad',
    find({ hour, present: { temp, feels }, events }) {
      if (hour < 4 || hour >= 10 || temp === null || (feels ?? temp) > 3 || events('cold').length)
        return null;
      return {
        temp,
        feels,
        felt: feels !== null && temp - feels >= FELT ? ' that feels like {feels:temp}' : '',
      };
    },
    isRequired: ({ temp, feels }) => (feels ?? temp) <= 0,
    says: ['it is a cold start at {temp:temp}{felt}', 'the day starts at a raw {temp:temp}{felt}'],
    advice: {
      wrapUp: { says: ['wear a hat and gloves', 'put on gloves and a warm coat'] },
      warmUp: { audience: 'runners', says: ['warm up indoors before you run', 'run in tights and gloves'] },
      scarf: {
        audience: 'people with asthma',
        says: ['breathe through a scarf', 'keep a scarf over your mouth and nose'],
      },
    },
  }),

  coldStartTomorrow: statement({
    topic: 'tomorrow morning',
    rank: 50,
    tone: 'bad',
    find(scene) {
      const morning = scene.hour >= 18 && morningOf(scene, 24);
      return morning && morning.feels <= 4 && morning;
    },
    says: ['tomorrow starts at a cold {temp:temp}{felt}', 'you wake to {temp:temp}{felt}'],
    advice: {
      wrapUp: { says: ['put the hat and gloves out tonight', 'plan on your warm coat'] },
      schoolRun: {
        audience: 'parents',
        says: ['wrap the children up for the school run', 'find the mittens tonight'],
      },
    },
  }),

  mildStartTomorrow: statement({
    topic: 'tomorrow morning',
    rank: 40,
    tone: 'good',
    find(scene) {
      const morning = scene.hour >= 18 && morningOf(scene, 24);
      return morning && morning.feels > 4 && scene.isInviting(scene.at(30), scene.at(33)) && morning;
    },
    says: ['tomorrow starts dry at {temp:temp}', 'you wake to a dry morning at {temp:temp}'],
    advice: {
      lightJacket: {
        when: ({ feels }) => feels < 13,
        says: ['plan on a jacket first thing', 'keep a jacket handy'],
      },
      earlyRun: {
        audience: 'runners',
        when: ({ feels }) => feels <= 22,
        invites: (_, { at }) => [at(30), at(33)],
        says: ['set the alarm for a run', 'make it an early run'],
      },
    },
  }),

  turningColder: statement({
    topic: 'trend',
    rank: 71,
    tone: 'bad',
    find({ outlook, now, at, hour, present: { temp } }) {
      if (hour < 5 || hour >= 14 || temp === null) return null;
      const samples = samplesIn(outlook, now, at(20));
      const end =
        samples.find((sample) => temp > 3 && sample.temp !== null && sample.temp < 0.5) ?? samples.at(-2);
      const staysDown = samples.every((sample) => sample.temp !== null && sample.temp <= temp + 1);
      return (
        end && end.temp !== null && staysDown && temp - end.temp >= 6 && { temp, low: end.temp, by: end.time }
      );
    },
    isRequired: () => true,
    says: [
      'it is {temp:temp} now but falling to {low:temp} by {by:time}',
      'the temperature slides from {temp:temp} now to {low:temp} by {by:time}',
    ],
    advice: { dressForLater: { says: ['dress for the way home', 'take a warmer layer than you need now'] } },
  }),

  windChill: statement({
    topic: 'cold',
    rank: 44,
    tone: 'bad',
    find({ outlook, hour, daytime }) {
      const raw = samplesIn(outlook, daytime.start, daytime.end).filter(
        ({ temp, feels }) => temp !== null && feels !== null && temp - feels >= 5,
      );
      const coldest = lowest(raw, ({ feels }) => feels);
      return (
        hour >= 10 &&
        hour < 18 &&
        coldest &&
        Number(coldest.feels) <= 5 && { at: coldest.time, feels: coldest.feels }
      );
    },
    says: [
      'it feels more like {feels:temp} {at:part}',
      'the chill makes it feel like {feels:temp} {at:part}',
    ],
    advice: {
      wrapUp: { says: ['wear one more layer than the figure suggests', 'add a windproof layer'] },
    },
  }),

  staysFrozen: statement({
    topic: 'trend',
    rank: 38,
    tone: 'bad',
    find: ({ daytime, hour }) =>
      daytime.hasTemperatures &&
      Number(daytime.high) < -0.5 && { at: daytime.start, when: hour < 18 ? 'today' : 'tomorrow' },
    says: ['it stays below freezing {when}', 'there is no thaw {when}'],
    advice: {
      wrapUp: { says: ['dress for full winter', 'wear your warmest coat'] },
      birdBath: {
        audience: 'gardeners',
        says: ['put out fresh water for the birds', 'keep off the frozen lawn'],
      },
    },
  }),

  coolEvening: statement({
    topic: 'trend',
    rank: 36,
    tone: 'plain',
    find({ outlook, hour, at, span, now }) {
      const [{ high }, { temp: low }] = [span(now, at(18)), sampleAt(outlook, at(21))];
      return (
        hour >= 10 &&
        hour < 18 &&
        high !== null &&
        low !== null &&
        high - low >= 5 &&
        low < 17 && { at: at(21), low }
      );
    },
    says: ['it is down to {low:temp} by {at:time}', 'the evening cools to {low:temp} by {at:time}'],
    advice: {
      eveningLayer: { says: ['take a layer if you are out late', 'bring something warm for after dark'] },
    },
  }),
};
