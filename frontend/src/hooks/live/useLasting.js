import { useEffect, useState } from 'react';

/** Whether `condition` has held for `forMs`, so that something which is over at once never flashes up. */
export default function useLasting(condition, forMs) {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(setLasted, forMs, true);
    return () => {
      clearTimeout(timer);
      setLasted(false);
    };
  }, [condition, forMs]);
  return condition && lasted;
}
