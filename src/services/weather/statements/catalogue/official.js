// An agency's warning is only ever named, with its own times. Its text is on its own screen, unchanged.
/** @import { WarningSummary } from '../../../contract/warnings.js' */
/** @import { Scene } from '../scene.js' */
import { isDangerToLife } from '../../warnings.js';
import { hazard, statement } from '../types.js';

/**
 * @param {WarningSummary | undefined} warning
 * @param {Scene} scene
 */
const factsOf = (warning, { day }) => warning && { name: warning.name, when: { warning, within: day?.rest } };

/** For a text that has no banner above it. */
export const OFFICIAL = {
  officialWarning: hazard({
    topic: 'official',
    rank: 101,
    find: (scene) => factsOf(scene.warnings[0], scene),
    says: ['There is an official {name:text} {when:warned}.'],
  }),
};

/** Home's banner already names the warning and its time. */
export const OFFICIAL_ON_HOME = {
  officialDanger: hazard({
    topic: 'official',
    rank: 101,
    find: (scene) => factsOf(scene.warnings.find(isDangerToLife), scene),
    says: ['Act on the official {name:text} first.'],
  }),

  officialOnly: statement({
    topic: 'official',
    rank: 5,
    tone: 'bad',
    find: (scene) => factsOf(scene.warnings[0], scene),
    says: ['Read the official {name:text} before you go out.'],
  }),
};

/** The storm card is about storms alone. */
export const OFFICIAL_STORM = {
  officialStorm: hazard({
    topic: 'official',
    rank: 101,
    find: (scene) => factsOf(scene.storm.warning, scene),
    says: ['Trust the official {name:text} over our own forecast.'],
  }),
};
