// An agency's warning is only ever named, with its own times. Its text is on its own screen, unchanged.
/** @import { WarningSummary } from '../../../contract/warnings.js' */
/** @import { Scene } from '../scene.js' */
import { statement } from '../types.js';

/**
 * @param {(scene: Scene) => WarningSummary | undefined} pick
 * @param {Record<string, { says: string[] }>} advice
 */
const official = (pick, advice) =>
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
    advice,
  });

export const OFFICIAL = {
  officialWarning: official(({ warnings }) => warnings[0], {
    readWarning: { says: ['read it and follow its advice', 'check what it tells you to do'] },
  }),
};

/** The storm card is about storms alone. */
export const OFFICIAL_STORM = {
  officialStorm: official(({ storm }) => storm.warning, {
    trustWarning: { says: ['go by it rather than by our forecast', 'trust it over our own outlook'] },
  }),
};
