import { lastAtOrBelow } from '../route/sorted.js';
import { spokenDistance } from '../units/format.js';

const SHOWN_PAST_M = { roundabout: 40, other: 8 };
const AT_STOP_M = 30;
const IMMINENT = { leastM: 50, seconds: 7 };
const FOLLOWS_AT_ONCE = { leastM: 45, seconds: 4 };
const HEADS_UP = { leastM: 400, seconds: 55 };
/** A heads-up has to be over before the turn itself is called. */
const HEADS_UP_TAKES_S = 8;
const TURNED_BACK_M = 200;

export const NOTHING_TOLD = { calledUpTo: -1, headsUpFor: -1 };

/** A route's steps less those that say nothing: setting off, and arriving at a stop that is done. Arrivals name their stop. */
export const stepsToTell = (route, stopsToDo) =>
  route.steps.flatMap((step) => {
    if (step.turn !== 'arrive') return step.turn === 'depart' ? [] : step;
    const stop = stopsToDo.find(({ id }) => Math.abs(route.stopsM[id] - step.atM) <= AT_STOP_M);
    return stop ? { ...step, instruction: `Arrive at ${stop.label}` } : [];
  });

function firstAhead(steps, alongM) {
  if (steps.length === 0) return 0;
  const i = lastAtOrBelow(steps.length, (index) => steps[index].atM, alongM);
  return steps[i].atM > alongM ? i : i + 1;
}

/** The maneuver to show. One just passed stays a moment, for GPS error and to count a roundabout's exits. */
export function nextManeuver(steps, alongM) {
  const i = firstAhead(steps, alongM);
  const [passed, ahead] = [steps[i - 1], steps[i]];
  const lingerM =
    passed &&
    Math.min(SHOWN_PAST_M[passed.turn] ?? SHOWN_PAST_M.other, ((ahead?.atM ?? Infinity) - passed.atM) / 2);
  const step = passed && alongM - passed.atM < lingerM ? passed : ahead;
  if (!step) return null;
  return {
    turn: step.turn,
    exit: step.exit,
    ...('exitDeg' in step && { exitDeg: step.exitDeg }),
    instruction: step.instruction,
    distanceM: Math.max(0, step.atM - alongM),
  };
}

const lowerFirst = (text) => text.charAt(0).toLowerCase() + text.slice(1);

/**
 * What to say now, if anything: `{told, prompt}`, with `prompt` as `{text, imminent, steps}` or null.
 * Each turn is called once, together with those that follow too closely to be called on their own.
 * A heads-up further out waits for `mayChat`, so that its distance is right when it is heard.
 */
export function nextPrompt(told, steps, { alongM, speedKmh, units, mayChat }) {
  const i = firstAhead(steps, alongM);
  const step = steps[i];
  if (!step) return { told, prompt: null };
  const turnedBack = told.calledAtM - alongM > TURNED_BACK_M;
  const soFar = turnedBack ? NOTHING_TOLD : told;
  if (step.atM <= soFar.calledUpTo) return { told: soFar, prompt: null };

  const speed = (speedKmh ?? 0) / 3.6;
  const reachM = ({ leastM, seconds }) => Math.max(leastM, seconds * speed);
  const awayM = step.atM - alongM;
  if (awayM <= reachM(IMMINENT)) {
    let end = i + 1;
    while (steps[end] && steps[end].atM - steps[end - 1].atM <= reachM(FOLLOWS_AT_ONCE)) end++;
    const called = steps.slice(i, end);
    const text = called
      .map(({ instruction }, n) => (n ? lowerFirst(instruction) : instruction))
      .join(', then ');
    return {
      told: { ...soFar, calledUpTo: steps[end - 1].atM, calledAtM: alongM },
      prompt: { text, imminent: true, steps: called },
    };
  }
  const hasTime = awayM > reachM(IMMINENT) + Math.max(100, HEADS_UP_TAKES_S * speed);
  if (!mayChat || !hasTime || awayM > reachM(HEADS_UP) || step.atM <= soFar.headsUpFor) {
    return { told: soFar, prompt: null };
  }
  const text = `In ${spokenDistance(awayM, units)}, ${lowerFirst(step.instruction)}`;
  return { told: { ...soFar, headsUpFor: step.atM }, prompt: { text, imminent: false, steps: [step] } };
}
