import { useCallback, useEffect, useState } from 'react';

import { convoy } from '../services/convoy';
import useLoaded from './useLoaded';

const TYPING_PAUSE_MS = 200;
const SHORTEST_QUERY = 2;

/** `data` is the list of places for what is typed, or null while there is too little to search for. */
export default function usePlaceSearch(text, near) {
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return useLoaded(
    useCallback(
      async () => (query.length < SHORTEST_QUERY ? null : convoy.places.search(query, near)),
      [query, near],
    ),
  );
}
