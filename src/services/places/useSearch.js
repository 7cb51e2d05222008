/** @import { FoundPlace, Source } from '../weather/types.js' */
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { request } from '../api';
import { MIN_SEARCH_LENGTH } from '../weather/limits.js';
import { MINUTE } from '../weather/time.js';

const DEBOUNCE = 300;

/** Each text is a query of its own, so a late reply to an older text never shows. @param {string} typed */
export function useSearch(typed) {
  const text = typed.trim();
  const [query, setQuery] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text), DEBOUNCE);
    return () => clearTimeout(timer);
  }, [text]);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['search', query],
    queryFn: () =>
      /** @type {Promise<{ source: Source, results: FoundPlace[] }>} */ (
        request('POST', '/search', { query })
      ),
    enabled: query.length >= MIN_SEARCH_LENGTH,
    placeholderData: query.length >= MIN_SEARCH_LENGTH ? keepPreviousData : undefined,
    staleTime: 5 * MINUTE,
    gcTime: 5 * MINUTE,
  });

  const isLongEnough = text.length >= MIN_SEARCH_LENGTH;
  const isSearching = isLongEnough && (query !== text || isFetching);
  return {
    results: (isLongEnough && data?.results) || [],
    source: data?.source,
    error: isLongEnough && !isSearching ? error : null,
    isSearching,
    // The provider matches two letters only against whole names.
    needsMore: text.length <= MIN_SEARCH_LENGTH,
    retry: () => refetch(),
  };
}
