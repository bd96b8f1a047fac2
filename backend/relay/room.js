import { memberEvent, tripEvents } from '@convoy/core/trip/events';
import { findMember, holdsSeat, whyNotSharing } from '@convoy/core/trip/members';
import { endView, tripView } from '@convoy/core/trip/view';
import { FIRST_PROTOCOL } from '@convoy/core/wire/protocol';
import { routeHead } from '@convoy/core/wire/route';
import { tripTopic } from '../services/trip-store.js';
import { createAudience } from './audience.js';
import { createFloor } from './floor.js';
import { MAX_HOP_MS } from './limits.js';
import { createPositionFeed } from './position-feed.js';
import { createSignals } from './signals.js';

/** From protocol 2 on, a line is fetched apart from the socket, where it would hold up positions and voice. */
const inProtocol = (message, protocol) =>
  message.route && protocol !== FIRST_PROTOCOL ? { ...message, route: routeHead(message.route) } : message;

/** The trip as `userId` sees it, less the itinerary if their phone holds that version already. */
function stateFor(trip, userId, heldVersion) {
  const whole = tripView(trip, userId);
  const { stops, destinationStopId, avoid, route, routeProblem, ...rest } = whole;
  return heldVersion === trip.routeVersion ? rest : whole;
}

/**
 * One trip on one node. It holds the trip's latest state, and lets through only what that state allows,
 * whether a message comes from a phone or from another node. A socket that is in the room has
 * `data.place`: `{room, userId, slot, seat}`, where `seat` is the number that its join named, if any.
 */
export function createRoom(tripId, { io, cluster, clock, onVacated }) {
  const topic = tripTopic(tripId);
  const tellOthers = (message) => cluster.tellOthers(topic, { ...message, sentAt: clock.now() });
  const audience = createAudience(io, `trip:${tripId}`);
  const positions = createPositionFeed({ audience, clock, tellOthers });
  const floor = createFloor({ leaseKey: `floor:${tripId}`, audience, cluster, clock, tellOthers });
  const signals = createSignals({ audience, tellOthers });
  const subscription = cluster.subscribe(topic, hear);
  let trip = null;

  const mayShare = (userId) => whyNotSharing(trip, userId) === null;
  const isCurrent = ({ userId, slot }) => mayShare(userId) && findMember(trip, userId).slot === slot;

  function hear(message) {
    if (message.type === 'state') return update(message.trip);
    if (clock.now() - message.sentAt > MAX_HOP_MS) return;
    switch (message.type) {
      case 'positions':
        return positions.hearOtherNode({ ...message, positions: message.positions.filter(isCurrent) });
      case 'newcomer':
        floor.repeatToOthers();
        signals.repeatToOthers();
        return positions.passOnMissed(message.userId);
      case 'signal':
        return mayShare(message.userId) && signals.hearOtherNode(message);
      case 'talk:start':
        return mayShare(message.userId) && floor.hearOtherNode(message);
      default:
        return floor.hearOtherNode(message);
    }
  }

  function remove(socket, reason) {
    const { place } = socket.data;
    socket.data.place = null;
    audience.remove(place.userId);
    positions.forget(place);
    floor.takeFrom(place.userId, reason);
  }

  function end() {
    positions.close();
    floor.close('ended');
    audience.announce('ended', endView(trip));
    for (const socket of audience.sockets()) remove(socket);
  }

  /** Those who may no longer share hear only why, and in particular not the new invite code. */
  function showOut(before, isOut) {
    for (const socket of audience.sockets()) {
      const { userId } = socket.data;
      if (!isOut(socket.data.place)) continue;
      remove(socket, 'left');
      socket.emit('member', { ...memberEvent(before, trip, userId), inviteCode: null });
    }
  }

  function dismissThoseWithoutSeat() {
    for (const socket of audience.sockets()) {
      const { userId, seat } = socket.data.place;
      if (holdsSeat(findMember(trip, userId), seat)) continue;
      remove(socket, 'disconnected');
      socket.emit('replaced');
      socket.disconnect(true);
    }
  }

  function update(next) {
    if (trip && next.revision < trip.revision) return;
    const before = trip;
    trip = next;
    if (before?.status !== 'active') return;

    if (trip.status === 'ended') {
      showOut(before, ({ userId }) => whyNotSharing(trip, userId) === 'not_found');
      end();
    } else {
      showOut(before, (place) => !isCurrent(place));
      dismissThoseWithoutSeat();
      signals.keepOnly(mayShare);
      const speakerId = floor.speakerId();
      if (speakerId && !mayShare(speakerId)) floor.takeFrom(speakerId, 'left');
      for (const [event, payload] of tripEvents(before, trip)) audience.announce(event, payload, inProtocol);
    }
    onVacated();
  }

  const room = {
    tripId,
    ready: subscription.ready,
    positions,
    floor,
    signals,
    update,
    trip: () => trip,
    isEmpty: audience.isEmpty,

    /** `answer` gets the state before any event that follows from it. */
    admit(socket, { seat, routeVersion }, answer) {
      const { userId, protocol } = socket.data;
      if (!socket.data.place) audience.add(userId, socket);
      socket.data.place = { room, userId, slot: findMember(trip, userId).slot, seat };
      socket.data.hasJoined = true;
      const state = inProtocol(stateFor(trip, userId, routeVersion), protocol);
      answer({ state: { ...state, ...floor.state(), signals: signals.known() } });
      positions.sendMissed(userId);
      tellOthers({ type: 'newcomer', userId });
    },

    remove(socket) {
      remove(socket, 'disconnected');
      onVacated();
    },

    close() {
      subscription.cancel();
      positions.close();
      floor.close('disconnected');
    },
  };
  return room;
}
