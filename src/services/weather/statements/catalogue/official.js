// An agency's warning is only ever named, with its own times. Its text is on its own screen, unchanged.
/** @import { WarningSummary } from '../../../contract/warnings.js' */
/** @import { Scene } from '../scene.js' */
import { statement } from '../types.js';

/** @param {(scene: Scene) => WarningSummary | undefined} pick */
const official = (pick) =>
  statement({
    topic: 'official',
    rank: 101,
    tone: 'bad',
    isHazard: true,
    leads: true,
    find(scene) {
      const warning = pick(scene);
      return (
        warning && { warning, name: warning.name, others: scene.warnings.length > 1 ? ', among others' : '' }
      );
    },
    says: [
      'an official {name:text} is in force {warning:warned}{others}',
      'there is an official {name:text} {warning:warned}{others}',
    ],
    advice: { readWarning: { says: ['read it and follow its advice', 'check what it tells you to do'] } },
  });

export const OFFICIAL = { officialWarning: official(({ warnings }) => warnings[0]) };

/** The storm card is about storms alone. */
export const OFFICIAL_STORM = { officialStorm: official(({ storm }) => storm.warning) };
