import { ApiError } from '../errors.js';

export const offMap = () =>
  new ApiError(422, 'off_map', 'That place is outside this server’s map, or more than 1 km from any road.');

export const noRoute = () => new ApiError(422, 'no_route', 'No open road connects those places.');

export const isUnroutable = ({ code }) => code === 'off_map' || code === 'no_route';

export const mapBusy = () => new ApiError(503, 'map_busy', 'The server is busy. Try again in a moment.');
