import assert from 'node:assert/strict';
import { test } from 'node:test';
import { announce } from '../../src/live/banners.js';
import { reduceLive } from '../../src/live/reducer.js';
import { CLOSED } from '../../src/live/state.js';

function setUp() {
  const now = { wallMs: 0, monotonicMs: 0 };
  let state = { ...CLOSED, phase: 'live', trip: { arrivals: [] } };
  const dispatch = (event) => ({ state } = reduceLive(state, event, now));
  const show = (message) => ({ state } = announce(state, message, now));
  function shownAfter(seconds) {
    now.monotonicMs += seconds * 1000;
    dispatch({ type: 'secondPassed' });
    return state.banners[0]?.text;
  }
  return { dispatch, show, shownAfter };
}

test('a join waits behind a new destination, of which only the latest is shown', () => {
  const { show, shownAfter } = setUp();
  show({ kind: 'destination', text: 'Castle' });
  show({ kind: 'member', text: 'Camper joined' });
  show({ kind: 'destination', text: 'Harbour' });

  assert.equal(shownAfter(14), 'Harbour');
  assert.equal(shownAfter(1), 'Camper joined');
  assert.equal(shownAfter(5), undefined);
});

test('joins in quick succession are each shown', () => {
  const { show, shownAfter } = setUp();
  show({ kind: 'member', text: 'Camper joined' });
  show({ kind: 'member', text: 'Red van joined' });

  assert.deepEqual([shownAfter(1), shownAfter(4)], ['Camper joined', 'Red van joined']);
});

test('a banner is still there when a locked phone is picked up', () => {
  const { dispatch, show, shownAfter } = setUp();
  dispatch({ type: 'appStateChanged', inFront: false });
  show({ kind: 'destination', text: 'Castle' });
  shownAfter(600);
  dispatch({ type: 'appStateChanged', inFront: true });

  assert.equal(shownAfter(1), 'Castle');
});

test("a signal replaces its own car's last one, and another car's waits behind it", () => {
  const { show, shownAfter } = setUp();
  show({ kind: 'signal', userId: 'van', signal: 'stop', text: 'Van needs a stop' });
  show({ kind: 'signal', userId: 'camper', signal: 'fuel', text: 'Camper needs fuel' });
  show({ kind: 'signal', userId: 'camper', signal: 'brokenDown', text: 'Camper has broken down' });

  assert.deepEqual(
    [shownAfter(14), shownAfter(1), shownAfter(15)],
    ['Camper has broken down', 'Van needs a stop', undefined],
  );
});
