import { useCallback, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { convoy } from '../services/convoy';
import useLoaded from './useLoaded';

const PAGE_SIZE = 30;

/** The newest drives under `filter`. `showMore` lengthens the list, and any change reloads it. */
export default function useDrivePages(filter) {
  const revision = useStore(convoy.drives.store, (drives) => drives.revision);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const loaded = useRef({ key: null, drives: [] });

  const pages = useLoaded(
    useCallback(async () => {
      const key = `${filter} ${revision}`;
      const kept = loaded.current.key === key ? loaded.current.drives : [];
      const more = await convoy.drives.page({ filter, before: kept.at(-1), limit: limit - kept.length });
      loaded.current = { key, drives: [...kept, ...more] };
      return loaded.current.drives;
    }, [filter, revision, limit]),
  );

  const showMore = () => pages.data?.length === limit && setLimit(limit + PAGE_SIZE);
  return { ...pages, showMore };
}
