/** @import { Query } from '../contract/questions.js' */
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../account/useAccount';
import { request } from '../api';
import { phonePutsMonthFirst } from '../device/locale';
import { usePlaces } from '../places/usePlaces';
import { usePlans } from '../plans/usePlans';
import { usePreferenceStore } from '../preferences';
import { readQuestion } from '../weather/questions/read.js';

/**
 * @typedef {object} Turn
 * @property {number} id
 * @property {string} text
 * @property {Query} query
 * @property {string[]} leftOver Words that were not understood. While there are any, it is not answered.
 * @property {'consent' | 'model' | null} waitsFor
 * @property {boolean} [isByModel]
 * @property {number} [town] Which of the search's results was chosen.
 */

/** Each turn answers again whenever its forecast changes, so only so many are kept. */
const KEPT = 12;

/** By then the screen has slid in. */
const SETTLED_AFTER = 400;

/** The questions of one visit to Ask. They are kept nowhere else. */
export function useConversation() {
  const [turns, setTurns] = useState(/** @type {Turn[]} */ ([]));
  const { places = [] } = usePlaces();
  const { coming = [] } = usePlans();
  const hasModel = useAccount()?.hasModel;
  const count = useRef(0);

  // The first reading compiles some two hundred patterns. That is done while the question is still being typed.
  useEffect(() => {
    const timer = setTimeout(() => readQuestion('will it rain in Leeds'), SETTLED_AFTER);
    return () => clearTimeout(timer);
  }, []);

  /**
   * @param {number} id
   * @param {(turn: Turn) => Partial<Turn>} changesOf
   */
  const update = (id, changesOf) =>
    setTurns((all) => all.map((turn) => (turn.id === id ? { ...turn, ...changesOf(turn) } : turn)));

  /** @param {Turn} turn */
  async function askModel({ id, text }) {
    /** @type {{ query: Query | null }} */
    const { query } = await request('POST', '/questions', { text }).catch(() => ({ query: null }));
    // Whoever has changed a chip meanwhile has settled the reading themselves.
    update(id, ({ waitsFor }) =>
      waitsFor && query ? { query, leftOver: [], isByModel: true, waitsFor: null } : { waitsFor: null },
    );
  }

  return {
    turns,

    /** @param {string} text */
    ask(text) {
      const { query, leftOver, isAboutWeather } = readQuestion(text, {
        placeNames: places.map(({ name }) => name),
        plans: coming.map(({ plan }) => plan),
        last: turns.findLast((turn) => turn.query.topic !== 'other')?.query,
        isMonthFirst: phonePutsMonthFirst(),
      });
      const { maySendQuestions } = usePreferenceStore.getState();
      const needsModel = hasModel && maySendQuestions !== false && (!isAboutWeather || leftOver.length > 0);
      /** @type {Turn} */
      const turn = {
        id: count.current++,
        text,
        query,
        leftOver,
        waitsFor: needsModel ? (maySendQuestions ? 'model' : 'consent') : null,
      };
      setTurns((all) => [...all, turn].slice(-KEPT));
      if (turn.waitsFor === 'model') askModel(turn);
      return turn;
    },

    /** @param {boolean} isGiven */
    consent(isGiven) {
      usePreferenceStore.setState({ maySendQuestions: isGiven });
      for (const turn of turns.filter(({ waitsFor }) => waitsFor === 'consent')) {
        update(turn.id, () => ({ waitsFor: isGiven ? 'model' : null }));
        if (isGiven) askModel(turn);
      }
    },

    /**
     * Settles a turn's reading, with any part of it changed.
     * @param {number} id
     * @param {Partial<Pick<Turn, 'query' | 'town'>>} changes
     */
    settle: (id, changes) => update(id, () => ({ ...changes, leftOver: [], waitsFor: null })),
  };
}
