// Links are only read, never opened: opening one would tell its site where a driver is going.
import { unescape } from 'node:querystring';
import { MAX_SEARCH_LENGTH, findLink } from '@convoy/core/schemas/places';
import { ApiError } from '../../errors.js';
import { checkedPoint, readCoordinates } from './coordinates.js';

const SHORT_LINK =
  /^(https?:\/\/)?(www\.)?((maps\.app\.)?goo\.gl|g\.co|share\.google|bit\.ly|t\.co|tinyurl\.com|binged\.it|her\.is|w3w\.co|maps\.apple(\.com)?\/p|(osm|openstreetmap)\.org\/go|(ul\.)?waze\.com\/ul\/h\w+|mapy\.\w+\/s|yandex\.\w+\/maps\/-)(\/|$)/i;

const LAT = '(?<lat>[-+]?\\d{1,3}(?:\\.\\d+)?)';
const LON = '(?<lon>[-+]?\\d{1,3}(?:\\.\\d+)?)';
const PAIR = `${LAT}[,~_][ +]*${LON}`;
const parameters = (lat, lon) => `^(?=.*[?&#]${lat}=${LAT})(?=.*[?&#]${lon}=${LON})`;

// A link may hold a marked place, the words that were searched for, and the middle of the view, in that order of use.
const [MARKS, VIEWS] = [
  [
    `yandex\\..*[?&](?:pt|whatshere\\[point\\])=${LON},${LAT}`,
    `.*!3d${LAT}!4d${LON}`,
    `/dir/.*!1d${LON}!2d${LAT}(?!.*!1d)`,
    parameters('mlat', 'mlon'),
    `[?&]route=[^&#]*;${PAIR}`,
    `[?&](?:daddr|destination|to)=(?:ll\\.)?${PAIR}(?=$|[&#( ])`,
    `[?&](?:q|query|coordinate|marker|pin|sp)=(?:loc:|point\\.)?${PAIR}(?=$|[&#( ,_])`,
    `^geo:(?!0(?:\\.0+)?,0(?:\\.0+)?(?![.\\d]))${PAIR}`,
    `^(?!.*yandex\\.).*[?&](?:ll|latlng)=${PAIR}`,
  ],
  [
    `yandex\\..*[?&]ll=${LON},${LAT}`,
    `(?:/@|/l/|[?&](?:center|cp|map|sll)=)${PAIR}`,
    `#(?:map=)?[\\d.]+/${LAT}/${LON}`,
    parameters('lat(?:itude)?', '(?:lon|lng|longitude)'),
    parameters('y', 'x'),
  ],
].map((patterns) => patterns.map((pattern) => new RegExp(pattern, 'i')));

const SEARCHED =
  /[?&](?:daddr|destination|q|query|address)=([^&#]+)|\/(?:search|dir)(?:\/[^/@?=]*)*\/([^/@?=]+)(?![^/?])/;
// A page about one place is centred on it, which says more than its name does.
const TITLE = /\/place\/([^/@?]+)/;

const wordsIn = (link, pattern) => pattern.exec(link)?.slice(1).find(Boolean).replaceAll('+', ' ');

function pointIn(link, patterns) {
  const found = patterns.map((pattern) => pattern.exec(link)?.groups).find(Boolean);
  return found && checkedPoint(Number(found.lat), Number(found.lon));
}

/**
 * What a search's text asks for: `{point}` for coordinates or a link that holds them, otherwise `{words}`. Throws
 * an ApiError for a link that names no place, and for impossible coordinates.
 */
export function readSearchText(text) {
  const given = findLink(text);
  if (!given) {
    const point = readCoordinates(text);
    return point ? { point } : { words: text };
  }
  if (SHORT_LINK.test(given)) {
    throw new ApiError(
      422,
      'short_link',
      'A short link does not hold the place, and Convoy does not contact other sites. Open the link, then copy the full address or the coordinates.',
    );
  }
  const link = unescape(given);
  const searched = wordsIn(link, SEARCHED);
  const words = searched ?? wordsIn(link, TITLE);
  const point =
    pointIn(link, MARKS) ?? readCoordinates(words ?? '') ?? (searched ? null : pointIn(link, VIEWS));
  if (point) return { point };
  if (words) return { words: words.slice(0, MAX_SEARCH_LENGTH) };
  throw new ApiError(
    422,
    'link_without_place',
    'That link holds no coordinates. Copy the place’s coordinates or name instead.',
  );
}
