import { id } from '@convoy/core/schemas/common';
import * as forms from '@convoy/core/schemas/trip';
import { TripRefusal } from '@convoy/core/trip/refusal';
import { routeHead } from '@convoy/core/wire/route';
import { z } from 'zod';
import { ApiError } from '../errors.js';
import { noContent } from '../schemas/common.js';
import {
  arrivalAnswer,
  linePieceAnswer,
  linePieceQuery,
  lineVersion,
  previewAnswer,
  routePreviewAnswer,
  tripAnswer,
  tripsAnswer,
} from '../schemas/trip.js';

const STATUS_OF_REFUSAL = {
  position_needed: 400,
  not_leader: 403,
  not_found: 404,
  invalid_code: 404,
  member_not_found: 404,
  stop_not_found: 404,
};
const CONFLICT = 409;

const params = z.object({ id });

export default async function tripRoutes(app) {
  const { trips } = app;

  // What is thrown here goes on to the app's own error handler.
  app.setErrorHandler((error) => {
    if (!(error instanceof TripRefusal)) throw error;
    throw new ApiError(STATUS_OF_REFUSAL[error.code] ?? CONFLICT, error.code, error.message, error.departure);
  });

  const withoutLine = (trip) => (trip.route ? { ...trip, route: routeHead(trip.route) } : trip);

  // The app fetches each line once, by itself, and says so by naming its protocol.
  app.addHook('preSerialization', async ({ headers }, reply, answer) =>
    headers['convoy-protocol'] ? withoutLine(answer) : answer,
  );

  const options = (summary, answer, schema) => ({
    schema: { tags: ['Trips'], summary, response: answer ? { 200: answer } : noContent, ...schema },
  });
  const callerOf = (request) => ({ userId: request.user.id, network: request.network });

  app.get('/trips', options('List my open trips, without their lines', tripsAnswer), async (request) => ({
    trips: (await trips.list(request.user.id)).map(withoutLine),
  }));

  app.post(
    '/trips',
    options('Create a trip, as a draft', tripAnswer, { body: forms.newTripForm }),
    (request) => trips.create(request.user.id, request.body),
  );

  app.post(
    '/trips/preview',
    options('See which trip an invite code is for', previewAnswer, { body: forms.previewForm }),
    (request) => trips.preview(callerOf(request), request.body),
  );

  app.post('/trips/join', options('Join by invite code', tripAnswer, { body: forms.joinForm }), (request) =>
    trips.join(callerOf(request), request.body),
  );

  app.get('/trips/:id', options('Read a trip that I am in', tripAnswer, { params }), (request) =>
    trips.get(request.params.id, request.user.id),
  );

  app.patch(
    '/trips/:id',
    options('Rename a trip', tripAnswer, { params, body: forms.renameForm }),
    (request) => trips.rename(request.params.id, request.user.id, request.body),
  );

  app.get(
    '/trips/:id/lines/:version',
    {
      ...options('A piece of my trip’s line, for a weak link', linePieceAnswer, {
        params: params.extend({ version: lineVersion }),
        querystring: linePieceQuery,
      }),
      // A page's security headers would be a third of a small piece.
      helmet: false,
    },
    ({ params: { id, version }, user, query }) => trips.linePiece(id, user.id, { version, ...query }),
  );

  function onTrip(method, action, summary, body, answer, act) {
    app[method](
      `/trips/:id/${action}`,
      options(summary, answer, { params, body }),
      async (request, reply) => {
        const result = await act(request.params.id, request.user.id, request.body ?? {});
        return reply.code(answer ? 200 : 204).send(result);
      },
    );
  }

  const late = forms.lateCallForm.nullish();
  onTrip('post', 'start', 'Start or resume sharing', forms.startForm.nullish(), tripAnswer, trips.start);
  onTrip('put', 'itinerary', 'Replace the stops', forms.itineraryForm, tripAnswer, trips.saveItinerary);
  onTrip(
    'post',
    'itinerary/preview',
    'See the route that new stops would give a running trip',
    forms.itineraryPreviewForm,
    routePreviewAnswer,
    trips.previewItinerary,
  );
  onTrip(
    'put',
    'vehicle',
    'Choose the vehicle that I drive',
    forms.vehicleChoiceForm,
    tripAnswer,
    trips.chooseVehicle,
  );
  onTrip('post', 'arrivals', 'Record that I reached a stop', forms.arrivalForm, arrivalAnswer, trips.arrive);
  onTrip('post', 'leader', 'Hand over the lead', forms.memberForm, tripAnswer, trips.transferLead);
  onTrip(
    'post',
    'remove',
    'Remove a member and replace the code',
    forms.memberForm,
    tripAnswer,
    trips.removeMember,
  );
  onTrip('post', 'pause', 'Stop sharing but stay in the trip', late, null, trips.pause);
  onTrip('post', 'leave', 'Leave the trip', late, null, trips.leave);
  onTrip('post', 'end', 'End the trip for everyone', late, null, trips.end);
}
