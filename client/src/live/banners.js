const URGENT = new Set(['destination', 'alert']);
const SHOWN_FOR_MS = { urgent: 15_000, other: 5_000 };

const isUrgent = (banner) => URGENT.has(banner.kind);

/**
 * One banner at a time in `store.banner`. A newer one replaces its own kind, an urgent one goes first,
 * and time counts only while the app is in front.
 */
export function createBanners({ device, store }) {
  let queue = [];
  let lastId = 0;
  let shownAt = 0;

  function setQueue(next) {
    queue = next;
    const banner = queue[0] ?? null;
    if (banner === store.getState().banner) return;
    shownAt = device.clock.monotonic();
    store.setState({ banner });
  }

  const dismiss = () => setQueue(queue.slice(1));

  return {
    dismiss,
    clear: () => setQueue([]),
    show({ kind, text }) {
      const banner = { id: ++lastId, kind, text };
      // Every join is announced: in front by a banner each, and in the background by a notification.
      const waitsItsTurn = kind === 'member' && device.appState.isActive();
      const others = queue.filter((other) => waitsItsTurn || other.kind !== kind);
      const ahead = isUrgent(banner) ? [] : others.filter((other) => waitsItsTurn || isUrgent(other));
      setQueue([...ahead, banner, ...others.filter((other) => !ahead.includes(other))]);
    },
    tick() {
      const now = device.clock.monotonic();
      if (!device.appState.isActive()) shownAt = now;
      if (queue[0] && now - shownAt >= SHOWN_FOR_MS[isUrgent(queue[0]) ? 'urgent' : 'other']) dismiss();
    },
  };
}
