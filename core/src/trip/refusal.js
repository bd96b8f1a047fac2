const MESSAGES = {
  not_found: 'This trip does not exist, or you are not in it.',
  not_leader: 'Only the leader of the trip can do this.',
  not_active: 'The trip has not started for you yet.',
  paused: 'You have paused this trip. Resume it first.',
  seat_taken: 'This trip is open on another phone.',
  trip_ended: 'This trip has ended.',
  trip_full: 'This trip is full. Ask the leader to make room.',
  invalid_code: 'No trip has this code. Check it with the leader: codes expire when a trip ends.',
  member_not_found: 'That driver is not in this trip.',
  member_not_active: 'That driver has not started yet, so cannot lead.',
  cannot_remove_self: 'To step out, leave the trip or end it.',
  stop_not_found: 'That stop is no longer in the itinerary.',
  stale_version: 'The itinerary has changed in the meantime. Reload it and try again.',
  position_needed: 'Send lat and lon: the route starts where the leader is.',
};

/** A rule of the trip says no. With `not_found`, `departure` tells a former member how and when they went. */
export class TripRefusal extends Error {
  constructor(code, departure) {
    super(MESSAGES[code]);
    this.code = code;
    this.departure = departure;
  }
}
