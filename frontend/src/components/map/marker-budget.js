import { distanceM } from '@convoy/core/geo/distance';

import { shortestTurnDeg } from './viewport';

// A pose is `{lat, lon, turnDeg}`: where a marker stands, and its arrow's angle on screen, or null for no arrow.

/** A move costs one call to the native map, and a new picture a second. Changing label texts add about 12 a second. */
const UPDATES_PER_S = 100;
const MOST_SAVED_UPDATES = 4;
const UNSEEN_PX = 0.15;
/** How far the tip of an arrow moves as it turns. */
const PX_PER_DEG = 0.15;
const ARROW_PX = 10;
const OFF_SCREEN_WEIGHT = 0.05;

function lagPx(shown, wanted, metresPerPx) {
  const turnPx =
    (shown.turnDeg === null) === (wanted.turnDeg === null)
      ? Math.abs(shortestTurnDeg(wanted.turnDeg - shown.turnDeg)) * PX_PER_DEG
      : ARROW_PX;
  return distanceM(shown, wanted) / metresPerPx + turnPx;
}

/** Rations marker updates, which are what warms a phone. */
export function createMarkerBudget(updatesPerS = UPDATES_PER_S) {
  let credit = 0;

  return {
    /**
     * Takes poses by id and gives the `poses` to show now, and whether a marker is still `behind`.
     * The car `smoothId` moves on every frame. The others take turns, the one that lags most first.
     */
    choose({ shown, wanted, smoothId, elapsedMs, metresPerPx, isOnScreen }) {
      credit = Math.min(credit, MOST_SAVED_UPDATES) + (updatesPerS * elapsedMs) / 1000;
      const poses = {};
      const waiting = [];
      function move(id) {
        credit -= poses[id].turnDeg === wanted[id].turnDeg ? 1 : 2;
        poses[id] = wanted[id];
      }

      for (const [id, pose] of Object.entries(wanted)) {
        poses[id] = shown[id] ?? pose;
        const px = lagPx(poses[id], pose, metresPerPx);
        if (px < UNSEEN_PX) continue;
        const isSeen = isOnScreen(pose) || isOnScreen(poses[id]);
        if (id === smoothId) move(id);
        else waiting.push({ id, urgency: isSeen ? px : px * OFF_SCREEN_WEIGHT });
      }
      waiting.sort((a, b) => a.urgency - b.urgency);
      while (waiting.length > 0 && credit >= 1) move(waiting.pop().id);
      return { poses, behind: waiting.length > 0 };
    },

    /** A label that is in the way cannot wait its turn, so it is paid for afterwards. */
    payForLabels(count) {
      credit = Math.max(credit - 2 * count, -updatesPerS / 2);
    },
  };
}
