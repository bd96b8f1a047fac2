import { ApiError } from '../errors.js';

/** Also the answer for someone else's record. */
export const missing = (thing) => new ApiError(404, 'not_found', `There is no such ${thing}.`);

export const alreadyDeleted = (thing) => new ApiError(410, 'deleted', `This ${thing} has been deleted.`);

export const idTaken = () => new ApiError(409, 'id_taken', 'This id cannot be used. Make a new one.');

export const limitReached = (message) => new ApiError(409, 'limit_reached', message);
