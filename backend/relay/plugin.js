import fp from 'fastify-plugin';
import { Server } from 'socket.io';
import { createTripStore } from '../services/trip-store.js';
import { createTrips } from '../services/trips.js';
import { cutOff } from './audience.js';
import { createConnections } from './connections.js';
import { HANDSHAKE_WITHIN_MS, MAX_MESSAGE_BYTES } from './limits.js';
import { createMessageListener } from './messages.js';
import { repeat } from './repeat.js';
import { createRooms } from './rooms.js';

export const DEADLINES_EVERY_MS = 15_000;
const TRIPS_CATCH_UP_MS = 1000;
const SESSIONS_CATCH_UP_MS = { shared: 5000, alone: 60_000 };

/** Every node keeps the deadlines, since they are stored with the trips and ending one twice is harmless. */
function startUpkeep(app, { store, rooms, connections }) {
  const { isShared } = app.cluster;
  const deadlines = repeat(app, 'end the trips whose time is up', DEADLINES_EVERY_MS, async () => {
    await store.markConnected(rooms.occupiedTripIds());
    await store.endThoseDue();
  });
  const sessionsEveryMs = SESSIONS_CATCH_UP_MS[isShared ? 'shared' : 'alone'];
  const jobs = [deadlines, repeat(app, 'check the sockets’ sessions', sessionsEveryMs, connections.catchUp)];
  if (isShared) jobs.push(repeat(app, 'check the rooms’ trips', TRIPS_CATCH_UP_MS, rooms.catchUp));

  app.addHook('onReady', async () => void (await deadlines.run()));
  app.addHook('onClose', async () => void (await Promise.all(jobs.map((job) => job.stop()))));
}

/** Trips on the server: `app.trips` for the REST routes, and the Socket.IO relay. */
export default fp(async (app) => {
  const { cluster, clock, log } = app;
  await cluster.ready;

  let isClosing = false;
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    perMessageDeflate: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    connectTimeout: HANDSHAKE_WITHIN_MS,
    allowRequest: (request, decide) => decide('The server is shutting down.', !isClosing),
  });
  const store = createTripStore(app);
  const connections = createConnections(app);
  const rooms = createRooms({ io, cluster, clock, store, connections });
  const listenTo = createMessageListener({ rooms, clock, log });

  io.use(connections.authenticate);
  io.on('connection', (socket) => {
    connections.add(socket);
    listenTo(socket);
  });
  cluster.subscribe('user.renamed', ({ userId }) => rooms.reloadThoseWith(userId));
  startUpkeep(app, { store, rooms, connections });

  app.decorate('trips', createTrips(app, store));
  app.decorate('relay', { io, countRooms: rooms.count, countConnections: connections.count });

  // Dropping the transports, instead of disconnecting the sockets, makes the phones reconnect.
  app.addHook('preClose', async () => {
    isClosing = true;
    Object.values(io.engine.clients).forEach(cutOff);
    io.engine.close();
  });
});
