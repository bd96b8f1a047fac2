import { drivingTogether } from '@convoy/core/order/overview';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { aimAhead, aimAtAll, differs, easeView, viewOfAim } from './camera';
import { placePointers } from './edge-pointers';
import { glideTo, spotAt } from './glide';
import { overlaps, placeLabels, squareAround } from './label-layout';
import { labelSize, markSizes, STOP_SIZE } from './mark-sizes';
import { createMarkerBudget } from './marker-budget';
import { metresPerPixel, shortestTurnDeg, toScreen } from './viewport';

const FRAME_MS = 30;
const LONGEST_STEP_MS = 250;
const TIDY_EVERY_MS = 400;
const TURN_STEP_DEG = 10;
/** The paler part of the route ends under my marker, so it may lag by less than the marker's radius. */
const DRIVEN_STEP_PX = 8;

const keepSame = (next, last) =>
  Object.fromEntries(
    Object.entries(next).map(([id, value]) => [id, shallow(value, last[id]) ? last[id] : value]),
  );

/**
 * Works out each frame of a driving map: where the markers have glided to, the camera, the labels' places,
 * and the pointers to cars that are out of sight.
 * It asks for frames only while something moves and `active` is set. Each marker reads its own part of `store`.
 * `focus` is `{kind: 'convoy' | 'me' | 'free'}` or `{kind: 'car', userId}`.
 */
export function createScene(budget = createMarkerBudget()) {
  const store = createStore(() => ({
    firstView: null,
    poses: {},
    labels: {},
    pointers: {},
    sizes: null,
    drivenM: 0,
  }));
  const cars = new Map();
  const labelWidths = {};
  const markedIds = new Set();
  let togetherIds = [];
  let setting = { active: false };
  let aim = null;
  let view = null;
  let shownView = null;
  let lastFrameMs = -Infinity;
  let tidiedMs = -Infinity;
  let request = null;

  const myRow = () => [...cars.values()].find(({ row }) => row.isMe)?.row;

  function chooseAim(spots) {
    const { focus, frame, fallback } = setting;
    const me = myRow();
    if (focus.kind === 'free') return null;
    if (focus.kind === 'me' && me) return aimAhead(spots[me.userId], me.speedKmh, frame, aim);
    const points = (spots[focus.userId] ? [focus.userId] : togetherIds).map((id) => spots[id]);
    return aimAtAll(points.length > 0 ? points : fallback, frame, aim);
  }

  /** Gives whether the camera has further to go. */
  function moveCamera(spots, elapsedMs) {
    const { frame, still, showView } = setting;
    aim = chooseAim(spots);
    if (!aim) return false;
    const goal = viewOfAim(aim, frame.size);
    view = view && !still ? easeView(view, aim, frame.size, elapsedMs) : goal;
    if (!shownView || differs(view, shownView, frame.size)) showView((shownView = view));
    return differs(view, goal, frame.size);
  }

  function poseOf({ lat, lon, headingDeg }) {
    const turnDeg = Math.round(shortestTurnDeg(headingDeg - view.bearingDeg) / TURN_STEP_DEG) * TURN_STEP_DEG;
    return { lat, lon, turnDeg: headingDeg === null ? null : turnDeg };
  }

  function moveMarkers(spots, shown, elapsedMs) {
    const { frame, focus } = setting;
    const screen = { x: 0, y: 0, ...frame.size };
    return budget.choose({
      shown,
      wanted: Object.fromEntries(Object.entries(spots).map(([id, spot]) => [id, poseOf(spot)])),
      // The camera follows this car, so any lag of its marker would show as a shake.
      smoothId: spots[focus.userId] ? focus.userId : myRow()?.userId,
      elapsedMs,
      metresPerPx: metresPerPixel(view),
      isOnScreen: (point) => overlaps(squareAround(toScreen(view, frame.size, point), STOP_SIZE), screen),
    });
  }

  /** Each car's `{id, x, y}` on screen. When there is not room for all, the first keep their labels and pointers. */
  function dotsByImportance(poses) {
    const myPlace = myRow()?.place ?? 0;
    function rank({ userId, isMe, place }) {
      if (userId === setting.focus.userId) return -3;
      if (isMe) return -2;
      return markedIds.has(userId) ? -1 : Math.abs((place ?? cars.size) - myPlace);
    }
    return [...cars.values()]
      .map(({ row }) => row)
      .sort((a, b) => rank(a) - rank(b))
      .map(({ userId: id }) => ({ id, ...toScreen(view, setting.frame.size, poses[id]) }));
  }

  /** Points to the cars out of sight that are marked, or that drive apart from the rest. */
  function layOutPointers(dots, { dot }) {
    const { area, buttons, credit } = setting.frame;
    const boxOf = (car) => squareAround(car, dot / 2);
    const isWanted = ({ id }) => id !== myRow()?.userId && (markedIds.has(id) || !togetherIds.includes(id));
    return placePointers({
      cars: dots.filter((car) => isWanted(car) && !overlaps(boxOf(car), area)),
      area,
      obstacles: [...buttons, credit, ...dots.map(boxOf)],
      previous: store.getState().pointers,
    });
  }

  function layOutLabels(dots, pointers, sizes, hurried) {
    const { frame, places } = setting;
    const { dot, tight } = sizes;
    const onScreen = (point) => toScreen(view, frame.size, point);
    const marks = dots.map((car) => {
      const { width, height } = labelSize(sizes, markedIds.has(car.id));
      return { ...car, radius: dot / 2, height, width: Math.min(width, labelWidths[car.id] ?? Infinity) };
    });
    const stops = tight ? [] : places.map((place) => squareAround(onScreen(place), STOP_SIZE / 2));
    const obstacles = [...frame.buttons, frame.credit, ...Object.values(pointers), ...stops];
    return placeLabels({ marks, area: frame.area, obstacles, previous: store.getState().labels, hurried });
  }

  function drivenMetres(spots, lastM) {
    const me = myRow();
    const alongM = me && (spots[me.userId].alongM ?? me.alongRouteM);
    if (alongM == null) return lastM;
    return Math.abs(alongM - lastM) > DRIVEN_STEP_PX * metresPerPixel(view) ? alongM : lastM;
  }

  function draw() {
    request = null;
    const nowMs = performance.now();
    if (nowMs - lastFrameMs < FRAME_MS) return wake();
    const elapsedMs = Math.min(LONGEST_STEP_MS, nowMs - lastFrameMs);
    lastFrameMs = nowMs;

    const last = store.getState();
    const spots = Object.fromEntries([...cars].map(([id, { glide }]) => [id, spotAt(glide, nowMs)]));
    const cameraMoves = moveCamera(spots, elapsedMs);
    const { poses, behind } = moveMarkers(spots, last.poses, elapsedMs);
    const moving = cameraMoves || behind || [...cars.values()].some(({ glide }) => glide.endMs > nowMs);
    const hurried = moving && nowMs - tidiedMs < TIDY_EVERY_MS;
    if (!hurried) tidiedMs = nowMs;
    // A marked car's label is about twice as wide.
    const sizes = markSizes(cars.size + markedIds.size, setting.frame.area);
    const dots = dotsByImportance(poses);
    const pointers = hurried ? last.pointers : keepSame(layOutPointers(dots, sizes), last.pointers);
    const labels = keepSame(layOutLabels(dots, pointers, sizes, hurried), last.labels);
    budget.payForLabels(Object.keys(poses).filter((id) => labels[id] !== last.labels[id]).length);
    store.setState({
      firstView: last.firstView ?? view,
      poses,
      labels,
      pointers,
      sizes,
      drivenM: drivenMetres(spots, last.drivenM),
    });
    if (moving) wake();
  }

  function wake() {
    if (setting.active && request === null) request = requestAnimationFrame(draw);
  }

  return {
    store,

    /** Takes `{active, still, frame, focus, places, fallback, showView}`. `fallback` is shown while no car has a position. */
    direct(next) {
      if (next.focus !== setting.focus) aim = null;
      setting = next;
      cancelAnimationFrame(request);
      request = null;
      wake();
    },

    setCars(rows, line) {
      const placed = rows.filter(({ lat }) => lat != null);
      const ids = new Set(placed.map(({ userId }) => userId));
      togetherIds = drivingTogether(placed, togetherIds).together;
      for (const id of cars.keys()) if (!ids.has(id)) cars.delete(id);
      for (const row of placed) {
        const known = cars.get(row.userId);
        if (known?.row === row && known.glide.measuredOn === line) continue;
        const glide = glideTo(known?.glide, row, { line, nowMs: performance.now(), still: setting.still });
        cars.set(row.userId, { row, glide });
      }
      wake();
    },

    setUserView(next) {
      [view, shownView] = [next, next];
      wake();
    },

    setMarked(id, isMarked) {
      if (isMarked) markedIds.add(id);
      else markedIds.delete(id);
      wake();
    },

    setLabelWidth(id, width) {
      labelWidths[id] = width;
      wake();
    },
  };
}
