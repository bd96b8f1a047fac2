import { middleOf, shortestTurnDeg, shotFitting, shrink, toScreen, viewShowing } from './viewport';

// An aim is a shot, `{lat, lon, zoom, bearingDeg}`, with the screen's `x` and `y` at which its point is drawn.
const CLOSEST_ZOOM = 15;
const TOWN = { speedKmh: 30, zoom: 15.6 };
const MOTORWAY = { speedKmh: 120, zoom: 13.8 };
const FIT_MARGIN = { x: 44, y: 32 };
/** My car sits this far down the map, which leaves the rest for the road ahead. */
const FOLLOW_DOWN = 0.68;
/** A convoy stretches and bunches all the time. The zoom moves only when it has outgrown this slack. */
const ZOOM_SLACK = 0.3;
const EASE_MS = { place: 280, zoom: 500, bearing: 900 };
const TOO_FAR_TO_PAN_PX = 4000;
const UNSEEN_PX = 0.4;

/** The two largest boxes of the open map that no button stands in. */
function clearBoxes({ area, buttons }) {
  const { x: middleX } = middleOf(area);
  const top = Math.min(area.y + area.height, ...buttons.map(({ y }) => y));
  const left = Math.max(area.x, ...buttons.filter(({ x }) => x < middleX).map(({ x, width }) => x + width));
  const right = Math.min(area.x + area.width, ...buttons.filter(({ x }) => x >= middleX).map(({ x }) => x));
  return [
    shrink({ ...area, height: top - area.y }, FIT_MARGIN.x, FIT_MARGIN.y),
    shrink({ ...area, x: left, width: right - left }, FIT_MARGIN.y),
  ];
}

export function aimAtAll(points, frame, lastAim) {
  const [above, between] = clearBoxes(frame).map((box) => ({
    ...shotFitting(points, box, CLOSEST_ZOOM + ZOOM_SLACK),
    ...middleOf(box),
    roomy: box.height > FIT_MARGIN.y,
  }));
  const { roomy, ...aim } = above.roomy && above.zoom > between.zoom - 2 * ZOOM_SLACK ? above : between;
  const stillFits = lastAim && lastAim.zoom <= aim.zoom && lastAim.zoom > aim.zoom - 2 * ZOOM_SLACK;
  return { ...aim, zoom: stillFits ? lastAim.zoom : aim.zoom - ZOOM_SLACK };
}

/** Heading up, and further out the faster I drive. */
export function aimAhead({ lat, lon, headingDeg }, speedKmh, { area }, lastAim) {
  const pace = Math.max(
    0,
    Math.min(1, ((speedKmh ?? 0) - TOWN.speedKmh) / (MOTORWAY.speedKmh - TOWN.speedKmh)),
  );
  const zoom = TOWN.zoom + (MOTORWAY.zoom - TOWN.zoom) * pace;
  return {
    lat,
    lon,
    zoom: lastAim && Math.abs(lastAim.zoom - zoom) < ZOOM_SLACK ? lastAim.zoom : zoom,
    bearingDeg: headingDeg ?? 0,
    x: middleOf(area).x,
    y: area.y + area.height * FOLLOW_DOWN,
  };
}

export const viewOfAim = (aim, size) => viewShowing(aim, size, aim);

/** Whether a change between two views would move anything on screen. */
export function differs(view, other, size) {
  const { x, y } = toScreen(view, size, other);
  const reachPx = Math.hypot(size.width, size.height) / 2;
  const movedPx =
    Math.hypot(x - size.width / 2, y - size.height / 2) +
    reachPx * Math.abs(view.zoom - other.zoom) * Math.LN2 +
    (reachPx * Math.abs(shortestTurnDeg(view.bearingDeg - other.bearingDeg)) * Math.PI) / 180;
  return movedPx > UNSEEN_PX;
}

/** The view `elapsedMs` later, on its way to `aim`. It turns and zooms about the aim's point. */
export function easeView(view, aim, size, elapsedMs) {
  const at = toScreen(view, size, aim);
  if (Math.hypot(at.x - aim.x, at.y - aim.y) > TOO_FAR_TO_PAN_PX) return viewOfAim(aim, size);
  const step = (gap, kind) => gap * (1 - Math.exp(-elapsedMs / EASE_MS[kind]));
  const shot = {
    ...aim,
    zoom: view.zoom + step(aim.zoom - view.zoom, 'zoom'),
    bearingDeg: view.bearingDeg + step(shortestTurnDeg(aim.bearingDeg - view.bearingDeg), 'bearing'),
  };
  return viewShowing(shot, size, {
    x: at.x + step(aim.x - at.x, 'place'),
    y: at.y + step(aim.y - at.y, 'place'),
  });
}
