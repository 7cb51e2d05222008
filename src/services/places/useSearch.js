/** @import { Found } from '../contract/places.js' */
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { request } from '../api';
import { MIN_SEARCH_LENGTH } from '../contract/limits.js';
import { MINUTE } from '../weather/time.js';

const DEBOUNCE = 300;

/**
 * Each text is a query of its own, so only results for the text in the field are ever shown.
 * @param {string} typed
 */
export function useSearch(typed) {
  const text = typed.trim();
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), DEBOUNCE);
    return () => clearTimeout(timer);
  }, [text]);

  const isLongEnough = text.length >= MIN_SEARCH_LENGTH;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['search', text],
    queryFn: () => /** @type {Promise<Found>} */ (request('POST', '/search', { query: text })),
    enabled: isLongEnough && settled === text,
    staleTime: 5 * MINUTE,
    gcTime: 5 * MINUTE,
  });

  return {
    results: data?.results ?? [],
    source: data?.source,
    unmatched: data?.unmatched,
    error,
    isSearching: isLongEnough && !data && (settled !== text || isFetching),
    // The provider matches two letters only against whole names.
    needsMore: text.length <= MIN_SEARCH_LENGTH,
    retry: () => refetch(),
  };
}
