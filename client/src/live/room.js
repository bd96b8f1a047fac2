import { createLink } from './link.js';
import { withArrival, withItinerary, withLeaderId, withMemberChange, withServerState } from './trip-copy.js';

const EXIT_BY_CHANGE = { left: 'left', removed: 'removed', deleted: 'paused', paused: 'paused' };
const EXIT_BY_REFUSAL = { trip_ended: 'ended', not_found: 'removed', not_active: 'left', paused: 'paused' };

/** The phone's stay in a trip's room: what the server says goes to the trip, the cars and the voice channel. */
export function enterRoom({ device, api, settings, account, store, talk, held, outbox, myId, exit }, cars) {
  const tripId = store.getState().trip.id;
  const changeWith = (update) => (message) => held.change(tripId, (trip) => update(trip, message));

  function credentials() {
    const signedIn = account.store.getState().status === 'signedIn' && api.token();
    // A resume made offline has to arrive first, or the room would refuse us as paused.
    if (!signedIn || !device.network.isOnline() || outbox.lastMove(tripId)) return null;
    return { serverUrl: settings.store.getState().serverUrl, token: api.token() };
  }

  function setDown(connection) {
    cars.apply({ type: 'disconnected' });
    talk.offline();
    store.setState({ connection });
  }

  function onMember(event) {
    const reason = event.member.userId === myId() && EXIT_BY_CHANGE[event.change];
    if (reason) exit({ reason });
    else changeWith(withMemberChange)(event);
  }

  const link = createLink({
    device,
    tripId,
    credentials,
    events: {
      position(payload) {
        cars.apply({ type: 'batch', payload });
        cars.show({ reportedOnly: true });
      },
      route: changeWith(withItinerary),
      arrival: changeWith(withArrival),
      leader: changeWith(withLeaderId),
      member: onMember,
      ended: ({ endedAt }) => exit({ reason: 'ended', at: endedAt }),
    },
    on: {
      joined({ speakerId, serverTime, ...state }, socket) {
        held.change(tripId, (trip) => withServerState(trip, state, myId()));
        talk.attach({ socket, userId: myId(), speakerId, serverTime });
        store.setState({ connection: 'online' });
        cars.apply({ type: 'connected' });
        outbox.nudge();
      },
      lost: () => setDown('offline'),
      replaced() {
        setDown('replaced');
        if (!device.appState.isActive())
          held.notify('Another device is now sharing your location in this trip.');
      },
      refused: ({ code, endedAt }) => exit({ reason: EXIT_BY_REFUSAL[code], at: endedAt }),
      tokenRefused: api.reportRefused,
    },
  });

  const unsubscribes = [
    device.network.onChange((online) => (online ? link.hurry() : link.drop())),
    device.appState.onChange((active) => active && link.hurry()),
    outbox.store.subscribe(link.hurry),
  ];

  talk.offline();
  store.setState({ connection: device.network.isOnline() ? 'connecting' : 'offline' });
  link.tick();

  return {
    publish: link.publish,
    tick() {
      link.tick();
      if (store.getState().connection === 'connecting' && link.isWaiting()) setDown('offline');
    },
    close() {
      link.close();
      unsubscribes.forEach((off) => off());
    },
  };
}
