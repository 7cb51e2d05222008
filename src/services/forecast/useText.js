/** @import { InsightReply, Kind, Report } from '../contract/insights.js' */
/** @import { Place } from '../contract/places.js' */
/** @import { Outlook } from '../weather/outlook/types.js' */
/** @import { Preferences } from '../weather/types.js' */
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useAccount } from '../account/useAccount';
import { kindOf, messageOf, request } from '../api';
import { say, unsay } from '../messages';
import { queryClient } from '../queryClient';
import { keys, replaceData } from '../storedQueries';
import { isFresh } from '../weather/age.js';
import { KINDS } from '../weather/statements/kinds.js';
import { offerKey, offerOf } from '../weather/statements/offer.js';
import { isCurrentText, presentText } from '../weather/statements/present.js';
import { requestAbout } from './useForecast';

/**
 * The last reply, with the offer and the note that it was asked for.
 * @typedef {{ offer: string, note: string | null, fetchedAt: number, reply: InsightReply }} Asked
 */

/** The topic of a regeneration's failure. */
export const REGENERATE = 'regenerate';
const REPORT = 'report';

/**
 * The text to show now: the model's composition for as long as it is true, and code's own until there is one.
 * @param {Kind} kind
 * @param {{ place: Place, outlook: Outlook, preferences: Preferences }} view
 * @param {import('../weather/statements/scene.js').Subject} [subject]
 */
export function useText(kind, { place, outlook, preferences }, { date, plans } = {}) {
  const isOnScreen = useIsFocused();
  const { now } = outlook;
  const offer = useMemo(() => offerOf(kind, outlook, { date, plans }), [kind, outlook, date, plans]);
  const { hasModel = false, note = null } = useAccount() ?? {};
  const [rewording, setRewording] = useState(0);
  const [isRegenerating, setRegenerating] = useState(false);
  const queryKey = date ? keys.dayNote(place, date) : keys.insight(place, kind);
  const isWorthAsking = hasModel && KINDS[kind].isWorthAsking(offer.scene);

  /**
   * A composition that was chosen by another note is not this reader's any more.
   * @param {Asked | undefined} asked
   */
  const forThisNote = (asked) => (asked?.note === note ? asked : undefined);

  /**
   * @param {{ regenerate?: boolean }} query
   * @returns {Promise<Asked>}
   */
  async function ask(query) {
    /** @type {InsightReply} */
    const reply = await requestAbout('POST', place, `insights/${kind}`, {
      date,
      radar: outlook.radar ? true : undefined,
      ...query,
    });
    const written = reply.written ?? forThisNote(queryClient.getQueryData(queryKey))?.reply.written ?? null;
    return { offer: offerKey(offer), note, fetchedAt: now, reply: { ...reply, written } };
  }

  const { data, refetch } = useQuery({ queryKey, queryFn: () => ask({}), enabled: false });
  const asked = forThisNote(data);

  const hasJustAsked = asked?.offer === offerKey(offer) && isFresh(asked, now);
  // An old forecast is about to be replaced, or cannot be; either way there is nothing to ask yet.
  const mayAsk = isOnScreen && isWorthAsking && isFresh(outlook, now);
  const isDue = mayAsk && !hasJustAsked && !isCurrentText(asked?.reply.written, offer);
  useEffect(() => {
    if (isDue) refetch({ cancelRefetch: false });
  }, [isDue, data, offer, refetch]);

  /** Asks the model for another composition. Without one, code takes other words. */
  async function regenerate() {
    if (!isWorthAsking) return setRewording(rewording + 1);
    unsay(REGENERATE);
    setRegenerating(true);
    try {
      const answer = await ask({ regenerate: true });
      replaceData(queryKey, answer);
      if (answer.reply.status === 'failed')
        say({ topic: REGENERATE, text: 'The AI gave no new text, so this one stays.' });
    } catch (error) {
      if (kindOf(error) !== 'signedOut') say({ topic: REGENERATE, text: messageOf(error) });
    } finally {
      setRegenerating(false);
    }
  }

  /**
   * @param {string} text
   * @param {Report['reason']} reason
   */
  function report(text, reason) {
    request('POST', '/reports', { kind, reason, text }).then(
      () => say({ topic: REPORT, text: 'Thank you. Your report was sent.' }),
      (error) => {
        // A lost reply may follow a report that arrived. Sending it again does no harm.
        if (kindOf(error) !== 'signedOut')
          say({ topic: REPORT, text: `Report not confirmed. ${messageOf(error)}` });
      },
    );
  }

  const shown = useMemo(
    () => presentText(offer, asked?.reply, preferences, rewording),
    [offer, asked, preferences, rewording],
  );
  return { ...shown, regenerate, isRegenerating, report };
}
