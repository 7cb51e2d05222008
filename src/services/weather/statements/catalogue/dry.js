import { RAIN_WINDOW } from '../../outlook/pieces.js';
import { UNSETTLED } from '../../outlook/week.js';
import { statement } from '../types.js';

export const DRY = {
  dryCommute: statement({
    topic: 'commute',
    rank: 20,
    tone: 'good',
    audience: 'commuters',
    find: ({ hour, at, isInviting }) =>
      hour < 8 && isInviting(at(7), at(9)) && isInviting(at(16), at(19)) && {},
    says: ['both rush hours look dry', 'you should stay dry to work and back'],
  }),

  dryAfterwards: statement({
    topic: 'dry',
    rank: 48,
    tone: 'good',
    find({ episodes: [first], now, at, hour, isInviting }) {
      const isSoonOver = first && !first.isOpen && first.start <= now + RAIN_WINDOW && first.end < at(18);
      return (
        isSoonOver &&
        hour >= 5 &&
        isInviting(first.end, at(24)) && { at: first.end, noun: first.family === 'snow' ? 'snow' : 'rain' }
      );
    },
    says: ['the rest of the day looks dry once the {noun} has passed', 'the day stays dry after the {noun}'],
  }),

  dryDay: statement({
    topic: 'dry',
    rank: 30,
    tone: 'good',
    find({ hour, at, now, span, present }) {
      const rest = span(now, at(24));
      return hour < 18 && rest.isDry && (rest.chance ?? 0) < UNSETTLED && !present.ending && {};
    },
    says: [
      'it stays dry for the rest of the day',
      'there is no rain on the way today',
      'the rest of today is dry',
    ],
    advice: {
      laundry: {
        audience: 'homeowners',
        when: (_, { hour, daytime, present }) =>
          hour >= 7 && hour < 12 && (daytime.low ?? 0) >= 10 && (present.humidity ?? 100) < 70,
        invites: (_, { now, at }) => [now, at(17)],
        says: ['hang the washing outside', 'use the day to dry laundry outdoors'],
      },
    },
  }),

  dryNight: statement({
    topic: 'dry',
    rank: 24,
    tone: 'good',
    find({ hour, now, at, span, present }) {
      const rest = span(now, at(33));
      return hour >= 18 && rest.isDry && (rest.chance ?? 0) < UNSETTLED && !present.ending && {};
    },
    says: ['it stays dry through the night', 'the night ahead is a dry one'],
  }),
};
