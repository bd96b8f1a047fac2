/**
 * One trip's signals on this node, in memory. A member's outlasts their socket, since a car that has broken
 * down may lose its connection too. It is null once cleared, and absent until that member's phone has spoken.
 */
export function createSignals({ audience, tellOthers }) {
  const kinds = new Map();

  /** The sender is answered even when nothing changes, which is how it knows that it was heard. */
  function keep(userId, kind) {
    const isNews = kinds.get(userId) !== kind;
    kinds.set(userId, kind);
    if (isNews) audience.announce('signal', { userId, kind });
    else audience.tell(userId, 'signal', { userId, kind });
  }

  return {
    known: () => Object.fromEntries(kinds),
    hearOtherNode: ({ userId, kind }) => keep(userId, kind),

    set(userId, kind) {
      keep(userId, kind);
      tellOthers({ type: 'signal', userId, kind });
    },

    repeatToOthers() {
      for (const [userId, kind] of kinds) if (kind) tellOthers({ type: 'signal', userId, kind });
    },

    keepOnly(mayShare) {
      for (const userId of kinds.keys()) if (!mayShare(userId)) kinds.delete(userId);
    },
  };
}
