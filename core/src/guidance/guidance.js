// Turn-by-turn as `(state, fix) → state`. The network, the voice and the clock stay outside.
// A `plan` is `{route, line, stops, doneStopIds, avoid}`, with `route` and `line` null where there is no shared
// line. Its via points are kept apart in `vias`, since they only shape a route.
import { bearingDeg, distanceM } from '../geo/distance.js';
import { isSpike } from '../order/own-fix.js';
import { trackProgress } from '../route/progress.js';
import { estimateAlongM, FIX_IS_OLD_MS } from './estimate.js';
import { etasTo } from './eta.js';
import { nextManeuver, nextPrompt, NOTHING_TOLD, stepsToTell } from './maneuvers.js';
import {
  isFollowing,
  isWorthReplacing,
  ownRouteOf,
  serves,
  stopsToRoute,
  viasAhead,
  wayBack,
} from './own-route.js';
import {
  approachTo,
  canTurnOffFor,
  haltAt,
  hasDrivenPast,
  stayedAt,
  stopReached,
  stopsToDo,
  wasAddedBehind,
} from './stops.js';

/**
 * The view. `back`, `leftOut` and `direct` are `{bearingDeg, distanceM}` in a straight line: to the route, to the
 * next stop that no road leads to, and to the next stop while there is no route. `estimated` marks a `maneuver`
 * that is counted down without a fix, and `toCar` is the car that the turns lead to, if any.
 */
export const NO_GUIDANCE = {
  mode: 'idle',
  maneuver: null,
  back: null,
  leftOut: null,
  direct: null,
  estimated: false,
  drivingSide: 'right',
  ownLine: null,
  nextStopId: null,
  nextEtaS: null,
  destinationEtaS: null,
  destinationM: null,
  etaKind: 'typical',
  stopEtasS: {},
  skippableStopId: null,
  toCar: null,
};

export const startGuidance = () => ({
  plan: null,
  fix: null,
  fixAt: undefined,
  progress: null,
  startedAt: undefined,
  halt: null,
  reachedIds: [],
  approach: null,
  own: null,
  spoken: { line: null, steps: [], stopsKey: '', told: NOTHING_TOLD },
});

export function withPlan(state, { route, line, stops: points, doneStopIds, avoid }) {
  const shared = route && line ? { ...route, stopsM: route.stopsM ?? {} } : null;
  const sameLine = shared?.line === state.plan?.route?.line;
  const plan = {
    route: shared,
    line: shared && (sameLine ? state.plan.line : line),
    stops: points.filter(({ via }) => !via),
    vias: points.filter(({ via }) => via),
    doneStopIds,
    avoid,
  };
  if (sameLine) return { ...state, plan };
  // The new ETA shows at once, without waiting for the next fix.
  return { ...state, plan, progress: shared && state.fix && trackProgress(line, null, state.fix) };
}

const placeOf = ({ plan, progress }) => ({
  stopsM: plan.route?.stopsM ?? {},
  alongM: progress && !progress.offRoute ? progress.alongRouteM : null,
});

const doneIdsOf = (state) => [...state.plan.doneStopIds, ...state.reachedIds];

/** Gives `{state, arrivedAt}`, where `arrivedAt` is the stop that this fix reaches, once, or null. */
export function withFix(previous, fix, progress, now) {
  const { plan, own } = previous;
  const state = {
    ...previous,
    fix,
    fixAt: now,
    progress: plan?.line ? (progress ?? trackProgress(plan.line, previous.progress, fix)) : null,
    startedAt: stayedAt(previous.startedAt, fix),
    halt: haltAt(previous.halt, fix),
    own: own && { ...own, progress: trackProgress(own.line, own.progress, fix) },
  };
  const courses = [plan?.route && { ...plan, progress: state.progress }, state.own].filter(Boolean);
  const { startedAt, halt } = state;
  const visit = plan && { stops: plan.stops, doneStopIds: doneIdsOf(state), fix, startedAt, halt, courses };
  // An arrival cannot be taken back, so one that the car could not have made waits for the next fix.
  const arrivedAt = visit && !isSpike(previous.fix, fix) ? stopReached(visit, placeOf(state)) : null;
  return {
    state: arrivedAt ? { ...state, reachedIds: [...state.reachedIds, arrivedAt.id] } : state,
    arrivedAt,
  };
}

/** Takes the server's answer to a `request` that `advise` made. */
export const withOwnRoute = (state, route, request) => ({
  ...state,
  own: ownRouteOf(route, request, state.fix),
});

/** Takes back a route that was saved before a restart, for the plan's stops. */
export const withSavedRoute = (state, { route, from }) => ({
  ...state,
  own: ownRouteOf(route, { from, vias: [], stops: state.plan.stops }, from),
  startedAt: from,
});

/** Which route to guide along, if any, and whether one of its own has to be asked for. */
function chooseCourse({ plan, progress, own: held, fix }, toDo, needsOwnWay) {
  const shared = plan.route && { route: plan.route, line: plan.line, progress };
  const onLine = shared && isFollowing(progress);
  if (onLine && !needsOwnWay && plan.route.stopsM[toDo[0].id] !== undefined)
    return { mode: 'onLine', course: shared, own: null };

  const stops = stopsToRoute(toDo, plan.route);
  const own = held && serves(held, stops) ? held : null;
  const request =
    !own || isWorthReplacing(own, fix)
      ? { from: fix, vias: viasAhead(plan, progress, stops[0]), stops, avoid: plan.avoid }
      : null;
  if (own && isFollowing(own.progress)) return { mode: 'ownRoute', course: own, own };
  if (onLine) return { mode: 'onLine', course: shared, own, request };
  const lines = [shared, own].filter(Boolean);
  return lines.length
    ? { mode: 'backToLine', back: wayBack(lines, fix), own, request }
    : { mode: 'noRoute', own, request };
}

/** The steps of the course, kept until the course or its stops change, and what has been said of them. */
function scriptFor(spoken, { route, line }, toDo) {
  const stopsKey = toDo.map(({ id, label }) => [id, label]).join();
  if (spoken.line === line && spoken.stopsKey === stopsKey) return spoken;
  const steps = stepsToTell(route, toDo);
  return { line, stopsKey, steps, told: spoken.line === line ? spoken.told : NOTHING_TOLD };
}

const pointerTo = (stop, fix) =>
  stop ? { stopId: stop.id, bearingDeg: bearingDeg(fix, stop), distanceM: distanceM(fix, stop) } : null;

/**
 * What to show, say and ask for: `{state, view, prompt, request}`. `request` is `{from, vias, stops, avoid}` for
 * as long as the car needs a route of its own. `view.leftOut` points to the next stop that no road leads to.
 */
export function advise(state, { traffic, units, mayChat }, now) {
  const { plan, fix } = state;
  const idle = { state, view: NO_GUIDANCE, prompt: null, request: null };
  if (!plan?.stops.length) return idle;
  const place = placeOf(state);
  const remaining = stopsToDo(plan.stops, doneIdsOf(state), place);
  if (remaining.length === 0) return { ...idle, view: { ...NO_GUIDANCE, mode: 'arrived' } };
  const isLeftOut = ({ id }) => plan.route?.unrouted?.some(({ stopId }) => stopId === id);
  const toDo = remaining.filter((stop) => !isLeftOut(stop));
  const next = toDo[0] ?? remaining[0];
  if (!fix) return { ...idle, view: { ...NO_GUIDANCE, nextStopId: next.id } };
  const leftOut = pointerTo(remaining.find(isLeftOut), fix);
  if (toDo.length === 0)
    return {
      ...idle,
      view: { ...NO_GUIDANCE, mode: 'noRoute', nextStopId: next.id, leftOut, direct: leftOut },
    };

  const approach = approachTo(state.approach, next, fix);
  const needsOwnWay =
    wasAddedBehind(next, approach, place, plan.route) || canTurnOffFor(next, place, plan.route);
  const { mode, course, own, back = null, request = null } = chooseCourse(state, toDo, needsOwnWay);
  const destination = plan.stops[plan.stops.length - 1];
  const skippable = next !== destination && hasDrivenPast(next, approach, place, mode === 'onLine');
  const view = {
    ...NO_GUIDANCE,
    mode,
    back,
    leftOut,
    direct: mode === 'noRoute' ? pointerTo(next, fix) : null,
    drivingSide: (own?.route ?? plan.route ?? NO_GUIDANCE).drivingSide,
    ownLine: own?.line.points ?? null,
    nextStopId: next.id,
    skippableStopId: skippable ? next.id : null,
  };
  if (!course) return { state: { ...state, own, approach }, view, prompt: null, request };

  const { alongRouteM: fixM, strayFixes, wrongWaySteps } = course.progress;
  const script = scriptFor(state.spoken, course, toDo);
  const silentMs = now - state.fixAt;
  const estimated = silentMs > FIX_IS_OLD_MS;
  const knownM = estimated
    ? estimateAlongM(script.steps, { alongM: fixM, speedKmh: fix.speedKmh, silentMs })
    : fixM;
  const alongM = knownM ?? fixM;
  const { stopsAwayM, ...etas } = etasTo(
    toDo,
    { course: course.route, alongM, shared: plan.route, traffic },
    now,
  );
  // A car that may just have left the line is not told that line's next turn.
  const inDoubt = knownM === null || strayFixes > 0 || wrongWaySteps > 1;
  const { told, prompt } = inDoubt
    ? { told: script.told, prompt: null }
    : nextPrompt(script.told, script.steps, { alongM, speedKmh: fix.speedKmh, units, mayChat });
  return {
    state: { ...state, own, approach, spoken: { ...script, told } },
    view: {
      ...view,
      ...etas,
      maneuver: knownM === null ? null : nextManeuver(script.steps, alongM),
      estimated,
      nextEtaS: etas.stopEtasS[next.id] ?? null,
      destinationEtaS: etas.stopEtasS[toDo[toDo.length - 1].id] ?? null,
      destinationM: stopsAwayM[toDo[toDo.length - 1].id] ?? null,
    },
    prompt,
    request,
  };
}
