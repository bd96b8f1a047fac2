// Makes running-order scenarios, with their true positions, on any route.
import { movePoint } from '@convoy/core/geo/distance';
import { decodePolyline } from '@convoy/core/geo/polyline';
import { nearestOnLine, pointAlong, prepareLine } from '@convoy/core/route/line';
import { BRAKING_MS2, speedProfile } from '../../src/speed-profile.js';

const TUNNEL_MS = 20_000;
const IN_FLIGHT_MS = 5000;
const TICKS_PER_S = 10;
const CAR_LENGTH_M = 7;
const DETOUR = { lengthM: 1800, wideM: 550 };
const GPS_MEMORY = 0.94;

const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));

/** Cars that follow each other, wait at red lights, overtake now and then, and may pull over for a while. */
function driveCars(route, line, random, { cars: count, fromM, durationS, lights }) {
  const speedAt = speedProfile(route, line);
  const reds = times(lights, () => ({
    atM: random.between(500, line.lengthM),
    phaseS: random.between(0, 70),
  }));
  let startM = fromM;
  const cars = times(count, (i) => ({
    alongM: (startM += random.between(30, 220)),
    speed: random.chance(0.5) ? 0 : 0.8 * speedAt(startM),
    pace: random.between(0.85, 1.1),
    overtakesFromS: random.chance(0.4) ? random.between(20, durationS) : Infinity,
    parksFromS: i === 2 ? random.between(60, durationS) : Infinity,
    path: [],
  }));
  for (let tick = 0; tick <= (durationS + 1) * TICKS_PER_S; tick++) {
    const s = tick / TICKS_PER_S;
    const isParked = (car) => s >= car.parksFromS && s < car.parksFromS + 50;
    for (const car of cars) {
      const overtaking = s >= car.overtakesFromS && s < car.overtakesFromS + 40;
      const ahead = cars.filter((other) => !overtaking && other.alongM > car.alongM && !isParked(other));
      const roomM = Math.min(
        line.lengthM - car.alongM,
        ...ahead.map(
          (other) =>
            other.alongM - car.alongM - CAR_LENGTH_M - car.speed + other.speed ** 2 / (2 * BRAKING_MS2),
        ),
        ...reds
          .filter((red) => red.atM > car.alongM && (s + red.phaseS) % 70 < 28)
          .map((red) => red.atM - 2 - car.alongM),
      );
      const cruise = isParked(car) ? 0 : speedAt(car.alongM) * (overtaking ? 1.25 : car.pace);
      const wanted = Math.min(cruise, Math.sqrt(2 * BRAKING_MS2 * Math.max(0, roomM)));
      car.speed += Math.max(-4 / TICKS_PER_S, Math.min(1.8 / TICKS_PER_S, wanted - car.speed));
      car.alongM = Math.min(line.lengthM, car.alongM + car.speed / TICKS_PER_S);
      car.path.push({ alongM: car.alongM, speed: car.speed });
    }
  }
  return cars.map((car) => car.path);
}

function placeOf(line, alongM, detourFromM) {
  const share = (alongM - detourFromM) / DETOUR.lengthM;
  const point = pointAlong(line, alongM);
  if (!(share > 0 && share < 1)) return point;
  const sideDeg = pointAlong(line, detourFromM).headingDeg + 90;
  return {
    ...movePoint(point, sideDeg, DETOUR.wideM * Math.sin(Math.PI * share)),
    headingDeg: null,
    detoured: true,
  };
}

/** One phone's fixes: slowly wandering error, the odd wild point, and nothing in a tunnel. */
function receive(path, place, random, { durationS, errorM, tunnelM, kind }) {
  const error = { north: errorM * random.normal(), east: errorM * random.normal() };
  const phaseTicks = Math.floor(random.between(0, TICKS_PER_S));
  return times(durationS, (s) => {
    for (const axis of ['north', 'east']) {
      error[axis] = GPS_MEMORY * error[axis] + errorM * Math.sqrt(1 - GPS_MEMORY ** 2) * random.normal();
    }
    const tick = s * TICKS_PER_S + phaseTicks;
    const { alongM, speed } = path[tick];
    if (tunnelM && alongM > tunnelM[0] && alongM < tunnelM[1]) return null;
    const ms = (tick * 1000) / TICKS_PER_S;
    const truth = place(alongM);
    const point = movePoint(movePoint(truth, 0, error.north), 90, error.east);
    if (random.chance(0.005)) {
      const wild = movePoint(point, random.between(0, 360), random.between(60, 600));
      return [ms, wild.lat, wild.lon, null, null, random.chance(0.4) ? random.between(20, 50) : 300];
    }
    // Speedometers and map lengths disagree by a percent or two.
    const speedKmh = Math.max(0, 3.6 * (speed * kind.scale + 0.3 * random.normal()));
    const headingDeg =
      speed > 1.5 && truth.headingDeg !== null ? (truth.headingDeg + 4 * random.normal() + 360) % 360 : null;
    const motion =
      kind.silent || truth.detoured ? [kind.unknown, kind.unknown] : [speedKmh, headingDeg ?? kind.unknown];
    return [ms, point.lat, point.lon, ...motion, Math.round(2 * errorM * random.between(0.7, 1.3))];
  }).filter(Boolean);
}

/**
 * A fix taken in an outage's last seconds is sent, and heard, just after it, but the scorer counts it as lost.
 * If that is a car's last fix before a tunnel, the truth would be wrong for half a minute, so the outage goes on.
 */
function outlastFixesInFlight(phones) {
  const lastFixesMs = phones.flatMap(({ fixes }) =>
    fixes.filter(([ms], i) => fixes[i + 1]?.[0] - ms > TUNNEL_MS).map(([ms]) => ms),
  );
  for (const outage of phones.flatMap(({ outages }) => outages)) {
    for (const ms of lastFixesMs.toSorted((a, b) => a - b))
      if (ms <= outage[1]) outage[1] = Math.max(outage[1], ms + IN_FLIGHT_MS);
  }
}

/** Gives `{scenario, truth}` in the formats of the replay and the scorer. */
export function convoyOn(route, random, options = {}) {
  const {
    cars = 6,
    fromM = 0,
    errorM = 4,
    lights = 0,
    tunnel = false,
    outages = false,
    detour = false,
  } = options;
  const line = prepareLine(decodePolyline(route.line));
  const durationS = Math.round(Math.min(600, route.durationS));
  const tunnelFromM = random.between(0.3, 0.5) * Math.min(line.lengthM, 8000);
  const tunnelM = tunnel && [tunnelFromM, tunnelFromM + random.between(300, 1500)];
  const paths = driveCars(route, line, random, { cars, fromM, durationS, lights })
    .map((path) => ({ path, key: random.between(0, 1) }))
    .sort((a, b) => a.key - b.key);

  const truth = {};
  const phones = paths.map(({ path }, i) => {
    const name = String.fromCharCode(65 + i);
    const detourFromM = detour && i === 1 ? path[0].alongM + 500 : Infinity;
    const place = (alongM) => placeOf(line, alongM, detourFromM);
    const seconds = times(durationS + 1, (s) => path[s * TICKS_PER_S].alongM);
    truth[name] = {
      alongM: seconds.map((alongM) => (place(alongM).detoured ? null : alongM)),
      offM: seconds.map((alongM) => nearestOnLine(line, place(alongM)).offM),
    };
    // Some phones give no speed or heading, and Android says 0 when it does not know.
    const kind = {
      silent: random.chance(0.2),
      unknown: random.chance(0.5) ? 0 : null,
      scale: random.between(0.98, 1.02),
    };
    const outageFromMs = random.between(30, durationS) * 1000;
    return {
      name,
      clockSkewMs: Math.round(random.chance(0.3) ? random.between(-4e6, 4e6) : random.between(-300, 300)),
      latencyMs: Math.round(random.between(30, 180)),
      outages:
        outages && random.chance(0.7) ? [[outageFromMs, outageFromMs + random.between(5, 60) * 1000]] : [],
      fixes: receive(path, place, random, { durationS, errorM, tunnelM, kind }),
    };
  });
  outlastFixesInFlight(phones);
  return {
    scenario: { durationS, route: line.points.map(({ lat, lon }) => [lat, lon]), cars: phones },
    truth,
  };
}
