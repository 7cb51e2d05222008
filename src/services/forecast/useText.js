/** @import { InsightReply, Kind } from '../contract/insights.js' */
/** @import { Place } from '../contract/places.js' */
/** @import { Outlook } from '../weather/outlook/types.js' */
/** @import { Preferences } from '../weather/types.js' */
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../account/useAccount';
import { queryClient } from '../queryClient';
import { keys } from '../storedQueries';
import { isFresh } from '../weather/age.js';
import { KINDS } from '../weather/statements/kinds.js';
import { offerKey, offerOf } from '../weather/statements/offer.js';
import { isCurrentText, presentText } from '../weather/statements/present.js';
import { requestAbout } from './useForecast';

/**
 * The last reply, with the offer and the note that it was asked for.
 * @typedef {{ offer: string, note: string | null, fetchedAt: number, reply: InsightReply }} Asked
 */

/**
 * The text to show now: the model's composition for as long as it is true, and code's own until there is one.
 * @param {Kind} kind
 * @param {{ place: Place, outlook: Outlook, preferences: Preferences, isOnScreen: boolean }} view
 */
export function useText(kind, { place, outlook, preferences, isOnScreen }) {
  const { now } = outlook;
  const offer = useMemo(() => offerOf(kind, outlook), [kind, outlook]);
  const { hasModel = false, note = null } = useAccount() ?? {};
  const queryKey = keys.insight(place, kind);

  /**
   * A composition that was chosen by another note is not this reader's any more.
   * @param {Asked | undefined} asked
   */
  const forThisNote = (asked) => (asked?.note === note ? asked : undefined);

  const { data, refetch } = useQuery({
    queryKey,
    /** @returns {Promise<Asked>} */
    async queryFn() {
      /** @type {InsightReply} */
      const reply = await requestAbout('POST', place, `insights/${kind}`);
      const written = reply.written ?? forThisNote(queryClient.getQueryData(queryKey))?.reply.written ?? null;
      return { offer: offerKey(offer), note, fetchedAt: now, reply: { ...reply, written } };
    },
    enabled: false,
  });
  const asked = forThisNote(data);

  const hasJustAsked = asked?.offer === offerKey(offer) && isFresh(asked, now);
  // An old forecast is about to be replaced, or cannot be; either way there is nothing to ask yet.
  const mayAsk = isOnScreen && hasModel && isFresh(outlook, now) && KINDS[kind].isWorthAsking(offer.scene);
  const isDue = mayAsk && !hasJustAsked && !isCurrentText(asked?.reply.written, offer);
  useEffect(() => {
    if (isDue) refetch({ cancelRefetch: false });
  }, [isDue, data, offer, refetch]);

  return useMemo(() => presentText(offer, asked?.reply, preferences), [offer, asked, preferences]);
}
