import { crossingsOf } from '@convoy/core/drives/crossings';
import {
  advise,
  NO_GUIDANCE,
  startGuidance,
  withFix,
  withOwnRoute,
  withPlan,
  withSavedRoute,
} from '@convoy/core/guidance/guidance';
import { toCarState, toCarView } from '@convoy/core/guidance/to-car';
import { NO_TRAFFIC, observeTraffic } from '@convoy/core/traffic/cars-ahead';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createRouteAsker } from './route-asker.js';
import { createVoice } from './voice.js';

/** Turn-by-turn for a trip or a solo drive: runs core's guidance, and does its speaking and asking. */
export function createGuide({ device, api, settings, account, talk, onCrossings = () => {} }) {
  const store = createStore(() => NO_GUIDANCE);
  const voice = createVoice({ device, settings, talk });
  const asker = createRouteAsker({ device, api }, (route, request) => {
    if (toCar) toCar = withOwnRoute(toCar, route, request);
    update(toCar ? state : withOwnRoute(state, route, request));
  });
  let state = startGuidance();
  let toCar = null;
  let traffic = NO_TRAFFIC;

  function show(view) {
    const shown = store.getState();
    const keep = (name) => (shallow(shown[name], view[name]) ? shown[name] : view[name]);
    const next = { ...view, maneuver: keep('maneuver'), back: keep('back'), stopEtasS: keep('stopEtasS') };
    if (!shallow(shown, next)) store.setState(next, true);
  }

  function tellOfCrossings() {
    const courses = [state.plan, state.own].filter((course) => course?.route);
    const crossings = courses.flatMap(({ route, line }) => crossingsOf(route, line));
    if (crossings.length) onCrossings(crossings);
  }

  function update(next) {
    voice.carryOn();
    const units = account.store.getState().user?.units ?? 'km';
    const adviceOn = (guided) =>
      advise(guided, { traffic, units, mayChat: voice.isFree() }, device.clock.monotonic());
    const [forTrip, forCar] = [adviceOn(next), toCar && adviceOn(toCar)];
    [state, toCar] = [forTrip.state, forCar && forCar.state];
    tellOfCrossings();
    const { prompt, request } = forCar ?? forTrip;
    if (prompt) voice.say(prompt.text, { imminent: prompt.imminent });
    asker.want(request);
    show(forCar ? toCarView(forTrip.view, forCar.view, toCar.plan.stops[0]) : forTrip.view);
  }

  const announce = (text) => voice.say(text, { repeatable: true });

  return {
    store,
    announce,
    /** `saved` is what `ownRoute` gave before a restart. */
    follow(plan, saved) {
      const next = saved ? withSavedRoute(withPlan(state, plan), saved) : withPlan(state, plan);
      if (next.plan.line !== state.plan?.line) traffic = NO_TRAFFIC;
      update(next);
    },
    ownRoute: () => state.own && { route: state.own.route, from: state.own.from },
    /** Guides to another `car` instead, until it is reached or this is called with null. */
    divert(car) {
      const before = toCar;
      toCar = car && toCarState(toCar, car, state);
      if (toCar !== before) update(state);
    },
    onFix(fix, progress) {
      const now = device.clock.monotonic();
      const { state: next, arrivedAt } = withFix(state, fix, progress, now);
      const forCar = toCar && withFix(toCar, fix, null, now);
      toCar = forCar && !forCar.arrivedAt ? forCar.state : null;
      for (const reached of [arrivedAt, forCar?.arrivedAt])
        if (reached) announce(`You have reached ${reached.label}.`);
      update(next);
      return { arrivedStopId: arrivedAt?.id ?? null };
    },
    tick: () => update(state),
    onTraffic(rows) {
      traffic = observeTraffic(traffic, rows, device.clock.monotonic());
      update(state);
    },
    stop() {
      voice.hush();
      toCar = null;
      traffic = NO_TRAFFIC;
      update(startGuidance());
    },
    dispose() {
      voice.hush();
      voice.dispose();
      asker.dispose();
    },
  };
}
