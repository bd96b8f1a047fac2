import { departureOf, findMember, whyNotSharing } from '@convoy/core/trip/members';
import { TripRefusal } from '@convoy/core/trip/refusal';
import { endView } from '@convoy/core/trip/view';
import { createRoom } from './room.js';

const SUPERSEDED = { code: 'superseded', message: 'A later join or leave took the place of this join.' };

export const leaveRoom = (socket) => socket.data.place?.room.remove(socket);

function refusal(code, trip, userId) {
  const departure = departureOf(trip && findMember(trip, userId));
  const error = { code, message: new TripRefusal(code).message, ...departure };
  return { error: code === 'trip_ended' ? { ...error, ...endView(trip) } : error };
}

/** The rooms that have a socket on this node. A room, and all it holds, goes with its last socket. */
export function createRooms({ io, cluster, clock, store, connections }) {
  const entries = new Map();

  function closeIfUnused(tripId) {
    const entry = entries.get(tripId);
    if (!entry || entry.joining > 0 || !entry.room.isEmpty()) return;
    entries.delete(tripId);
    entry.room.close();
  }

  function open(tripId) {
    if (!entries.has(tripId)) {
      const room = createRoom(tripId, { io, cluster, clock, onVacated: () => closeIfUnused(tripId) });
      entries.set(tripId, { room, joining: 0 });
    }
    return entries.get(tripId);
  }

  async function reload(room) {
    const trip = await store.read(room.tripId);
    if (trip) room.update(trip);
    else if (room.trip()) room.update({ ...room.trip(), members: [] });
  }

  const loaded = () => [...entries.values()].map(({ room }) => room).filter((room) => room.trip());

  return {
    async join(socket, { tripId, seat, routeVersion }, answer) {
      const { userId } = socket.data;
      const entry = open(tripId);
      const { room } = entry;
      entry.joining += 1;
      socket.data.wantsTripId = tripId;
      try {
        // Listening starts before reading, so no change falls between the two.
        await room.ready;
        await reload(room);
        if (!socket.connected) return;
        const code = whyNotSharing(room.trip(), userId, seat);
        if (code) return answer(refusal(code, room.trip(), userId));
        if (socket.data.wantsTripId !== tripId) return answer({ error: SUPERSEDED });
        if (socket.data.place?.room !== room) leaveRoom(socket);
        connections.makeCurrent(socket, seat);
        room.admit(socket, { seat, routeVersion }, answer);
      } finally {
        entry.joining -= 1;
        closeIfUnused(tripId);
      }
      await store.markConnected([tripId]);
    },

    /** Applies the changes whose message this node missed. */
    async catchUp() {
      const rooms = loaded();
      const revisions = await store.revisionsOf(rooms.map((room) => room.tripId));
      for (const room of rooms) if (!(revisions.get(room.tripId) <= room.trip().revision)) await reload(room);
    },

    async reloadThoseWith(userId) {
      for (const room of loaded()) if (findMember(room.trip(), userId)) await reload(room);
    },

    occupiedTripIds: () => [...entries.keys()].filter((tripId) => !entries.get(tripId).room.isEmpty()),
    count: () => entries.size,
  };
}
