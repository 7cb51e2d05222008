/** @import { Composition, Kind } from '../../contract/insights.js' */
/** @import { Outlook } from '../outlook/types.js' */
/** @import { Offer, Offered } from './types.js' */
import { isDangerToLife } from '../warnings.js';
import { KINDS } from './kinds.js';
import { sceneOf } from './scene.js';

/**
 * Lists what is true now, and the advice that follows from it.
 * @param {Kind} kind
 * @param {Outlook} outlook
 * @param {import('./scene.js').Subject} [subject]
 * @returns {Offer}
 */
export function offerOf(kind, outlook, subject) {
  const scene = sceneOf(outlook, KINDS[kind].reach, subject);
  // Only the agency says what to do then. Our "stay indoors" could contradict its order to leave.
  const mayAdvise = !scene.warnings.some(isDangerToLife);
  /** @type {Offered[]} */
  const statements = [];
  for (const [id, statement] of Object.entries(KINDS[kind].statements)) {
    const facts = statement.find(scene);
    if (!facts || (statement.doubtsStorms && scene.storm.warning?.level === 'warning')) continue;
    const advice = Object.entries(statement.advice ?? {})
      .filter(([, { when }]) => mayAdvise && (!when || when(facts, scene)))
      .map(([name]) => name);
    const isRequired = Boolean(statement.isHazard || statement.leads || statement.isRequired?.(facts, scene));
    statements.push({ id, statement, facts, isRequired, advice });
  }
  statements.sort((a, b) => b.statement.rank - a.statement.rank);

  const hasHazard = statements.some(({ statement }) => statement.isHazard);
  // A hazard later on must not crowd out what is falling on the reader now.
  for (const each of statements)
    if (hasHazard && each.statement.topic === 'falling now') each.isRequired = true;
  const warnings = kind === 'storm' ? [scene.storm.warning].flatMap((each) => each ?? []) : scene.warnings;
  const isDanger = warnings.some(isDangerToLife);

  /** @param {Offered} offered */
  function isUndercut({ statement: { tone, topic }, isRequired }) {
    if (topic === 'figures') return false;
    // An agency knows what our forecast does not. Beside a danger to life, even a mere nuisance would make light of it.
    if (warnings.length > 0) return tone !== 'bad' || (isDanger && !isRequired);
    return hasHazard && !isRequired && (tone === 'good' || topic === 'sky');
  }
  // A week has other days to speak of.
  const offered = kind === 'weekly' ? statements : statements.filter((each) => !isUndercut(each));
  // So that no composition is empty.
  const first = offered.find(({ statement }) => !statement.audience);
  if (first && !offered.some(({ isRequired }) => isRequired)) first.isRequired = true;
  return { kind, scene, statements: offered };
}

/**
 * The same for any user or place that is offered the same choices.
 * @param {Offer} offer
 */
export const offerKey = ({ kind, statements }) =>
  [kind, ...statements.map(({ id, isRequired, advice }) => `${id}${isRequired ? '!' : ''}(${advice})`)].join(
    ' ',
  );

/**
 * Whether all that a composition says is on offer, and nothing that is required is missing from it. Ids that this
 * version does not know, as from a later server, are simply not on offer.
 * @param {Composition} composition
 * @param {Offer} offer
 */
export function isTrue(composition, { statements }) {
  const isOffered = composition.every(({ id, wording, advice }) => {
    const offered = statements.find((each) => each.id === id);
    if (!offered?.statement.says[wording]) return false;
    return !advice || offered.advice.includes(advice.id);
  });
  return (
    isOffered &&
    statements.every(({ id, isRequired }) => !isRequired || composition.some((line) => line.id === id))
  );
}
