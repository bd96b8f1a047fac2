import { changesAnswer, changesQuery } from '../schemas/changes.js';
import { readChanges } from '../services/changes.js';

const schema = {
  tags: ['Sync'],
  summary: 'Read my vehicles, fuel entries and drives that changed since a revision',
  querystring: changesQuery,
  response: { 200: changesAnswer },
};

export default async function changeRoutes(app) {
  app.get('/changes', { schema }, ({ user, query }) => readChanges(app.db, user.id, query));
}
