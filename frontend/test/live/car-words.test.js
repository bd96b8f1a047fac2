import { silenceBadge, troubleMark } from '../../src/components/live/car-marks';
import { markDetail, neighbourWords, nobodyWords, rowWords } from '../../src/components/live/car-words';

const row = (more) => ({
  place: 2,
  status: 'onRoute',
  speedKmh: 80,
  ageS: 1,
  gapM: 420,
  gapS: 19,
  fromMeM: 2100,
  trouble: null,
  ...more,
});
const NO_GAP = { gapM: null };

test('a car in trouble is marked while it is heard, and a silent one only as stale', () => {
  expect(troubleMark(row())).toBeUndefined();
  expect(troubleMark(row({ trouble: 'stopped' })).label).toBe('Stopped');
  expect(troubleMark(row({ status: 'offTrail' })).label).toBe('Off route');
  const silent = row({ trouble: 'stopped', stale: true });
  expect([troubleMark(silent), silenceBadge(silent).label]).toEqual([undefined, 'Stale']);
});

test('a car off the route keeps its gap and says how far it is from me', () => {
  expect(rowWords(row({ status: 'offRoute', fromMeStraight: true }), 'km')).toEqual({
    place: '2',
    detail: '~2.1 km away · 80 km/h',
    gap: '0.42 km',
    gapTime: '0:19 min',
  });
});

test('a neighbour on another road is not called ahead or behind', () => {
  expect(neighbourWords(NO_GAP, row({ status: 'offRoute', fromMeStraight: true }), row(), 'km')).toEqual({
    label: 'Off route',
    gap: '~2.1 km',
    detail: 'direct',
  });
});

test.each([
  ['paused', 'Paused'],
  ['notStarted', 'Not started'],
  ['waiting', 'No GPS'],
])('a %s car could be anywhere, so it is not called behind', (status, label) => {
  expect(neighbourWords(NO_GAP, row({ status }), row(), 'km')).toEqual({ label, gap: '—' });
});

test('until our trails meet, a car is not called behind, nor I the front', () => {
  const behind = { gapM: 250, gapS: null, straight: true };
  expect(neighbourWords(behind, row(), row(), 'km')).toEqual({
    label: 'Away',
    gap: '~250 m',
    detail: 'direct',
  });
  expect(nobodyWords('ahead', { ahead: null, behind }).name).toBe('Not known yet');
  expect(nobodyWords('ahead', { ahead: null, behind: { ...behind, straight: false } }).gap).toBe('Front');
});

test('with no fix, my old speed is shown nowhere', () => {
  const mine = row({ noFix: true, ageS: 12, fromMeM: null });
  expect([markDetail(mine, 'km'), rowWords(mine, 'km').detail]).toEqual(['no GPS', 'No GPS · 12 s ago']);
});
