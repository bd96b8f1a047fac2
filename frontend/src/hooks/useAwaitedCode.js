import { useStore } from 'zustand';

import { convoy } from '../services/convoy';

/** The one-time code that is on its way for `purpose`, if any. */
export default function useAwaitedCode(purpose) {
  return useStore(convoy.account.codes.store, ({ awaited }) =>
    awaited?.purpose === purpose ? awaited : null,
  );
}
