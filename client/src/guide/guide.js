import { crossingsOf } from '@convoy/core/drives/crossings';
import {
  advise,
  NO_GUIDANCE,
  startGuidance,
  withFix,
  withOwnRoute,
  withPlan,
} from '@convoy/core/guidance/guidance';
import { NO_TRAFFIC, observeTraffic } from '@convoy/core/traffic/cars-ahead';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createRouteAsker } from './route-asker.js';
import { createVoice } from './voice.js';

/** Turn-by-turn for a trip or a solo drive: runs core's guidance, and does its speaking and asking. */
export function createGuide({ device, api, settings, account, talk, onCrossings = () => {} }) {
  const store = createStore(() => NO_GUIDANCE);
  const voice = createVoice({ device, settings, talk });
  const asker = createRouteAsker({ device, api }, (route, request) =>
    update(withOwnRoute(state, route, request)),
  );
  let state = startGuidance();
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
    const advice = advise(next, { traffic, units, mayChat: voice.isFree() }, device.clock.monotonic());
    state = advice.state;
    tellOfCrossings();
    if (advice.prompt) voice.say(advice.prompt.text, { imminent: advice.prompt.imminent });
    asker.want(advice.request);
    show(advice.view);
  }

  const announce = (text) => voice.say(text, { repeatable: true });

  return {
    store,
    announce,
    follow(plan) {
      const next = withPlan(state, plan);
      if (next.plan.line !== state.plan?.line) traffic = NO_TRAFFIC;
      update(next);
    },
    onFix(fix, progress) {
      const { state: next, arrivedAt } = withFix(state, fix, progress);
      if (arrivedAt) announce(`You have reached ${arrivedAt.label}.`);
      update(next);
      return { arrivedStopId: arrivedAt?.id ?? null };
    },
    onTraffic(rows) {
      traffic = observeTraffic(traffic, rows, device.clock.monotonic());
      update(state);
    },
    stop() {
      voice.hush();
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
