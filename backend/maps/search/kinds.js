import anyAscii from 'any-ascii';

// `rank` says how unlikely a kind is to be what was meant, other things being equal. `words` find it by kind.
// `unnamed` labels places that are worth finding without a name. `reachM` is how far a settlement lends its name.
export const KINDS = {
  city: { rank: 0, reachM: 12_000 },
  town: { rank: 0.05, reachM: 7000 },
  village: { rank: 0.15, reachM: 4000 },
  suburb: { rank: 0.3 },
  hamlet: { rank: 0.35, reachM: 2000 },
  pass: { rank: 0.4, words: 'mountain pass' },
  street: { rank: 0.5 },
  fuel: { rank: 0.55, words: 'fuel petrol gas diesel filling station', unnamed: 'Fuel station' },
  charging: { rank: 0.55, words: 'charging charger ev electric station', unnamed: 'Charging station' },
  restArea: { rank: 0.55, words: 'rest area services', unnamed: 'Rest area' },
  parking: { rank: 0.55, words: 'parking car park', unnamed: 'Car park' },
  toilets: { rank: 0.55, words: 'toilets wc restroom', unnamed: 'Toilets' },
  viewpoint: { rank: 0.55, words: 'viewpoint view', unnamed: 'Viewpoint' },
  campsite: { rank: 0.55, words: 'campsite camping campground', unnamed: 'Campsite' },
  restaurant: { rank: 0.55, words: 'restaurant food' },
  cafe: { rank: 0.55, words: 'cafe coffee' },
  hotel: { rank: 0.55, words: 'hotel lodging' },
  supermarket: { rank: 0.55, words: 'supermarket groceries' },
  hospital: { rank: 0.55, words: 'hospital' },
  pharmacy: { rank: 0.55, words: 'pharmacy chemist' },
  repair: { rank: 0.55, words: 'garage repair mechanic tyres' },
  place: { rank: 0.6 },
  address: { rank: 0.7 },
  postcode: { rank: 0.75 },
};

const KIND_BY_TAG = new Map(
  Object.entries({
    city: 'place=city',
    town: 'place=town',
    village: 'place=village',
    suburb: 'place=suburb place=quarter place=neighbourhood',
    hamlet: 'place=hamlet',
    pass: 'mountain_pass=yes',
    fuel: 'amenity=fuel',
    charging: 'amenity=charging_station',
    restArea: 'highway=services highway=rest_area',
    parking: 'amenity=parking',
    toilets: 'amenity=toilets',
    viewpoint: 'tourism=viewpoint',
    campsite: 'tourism=camp_site tourism=caravan_site',
    restaurant: 'amenity=restaurant amenity=fast_food amenity=pub',
    cafe: 'amenity=cafe',
    hotel: 'tourism=hotel tourism=motel tourism=guest_house tourism=hostel',
    supermarket: 'shop=supermarket shop=convenience',
    hospital: 'amenity=hospital',
    pharmacy: 'amenity=pharmacy',
    repair: 'shop=car_repair shop=tyres',
    place: 'railway=station aeroway=aerodrome natural=peak natural=beach natural=saddle natural=water',
  }).flatMap(([kind, tags]) => tags.split(' ').map((tag) => [tag, kind])),
);

const PLACE_KEYS = ['place', 'amenity', 'tourism', 'shop', 'leisure', 'historic', 'office'];
const KIND_KEYS = [...PLACE_KEYS, 'mountain_pass', 'highway', 'railway', 'aeroway', 'natural'];
const ALIAS_KEY = /^(brand|ref|((alt|short|int|loc|nat|reg|old|official)_)?name(:[a-z]{2,3}([-_]\w+)*)?)$/;
const NOT_LATIN = /[^\P{L}\p{Script=Latin}]/u;

function kindOf(tags) {
  for (const key of KIND_KEYS) {
    const kind = tags[key] && KIND_BY_TAG.get(`${key}=${tags[key]}`);
    if (kind) return kind;
  }
  const isSignpost = tags.tourism === 'information';
  return !isSignpost && PLACE_KEYS.some((key) => tags[key]) ? 'place' : null;
}

/** A place's other names, in every language, and its label in Latin letters for a visitor's keyboard. */
function aliasesOf(tags, label) {
  const names = Object.keys(tags).flatMap((key) => (ALIAS_KEY.test(key) ? tags[key] : []));
  if (NOT_LATIN.test(label)) names.push(anyAscii(label));
  return [...new Set(names)].filter((name) => name !== label).join(';');
}

/** The searchable places that an element's tags describe: a point of interest, an address, a postcode. */
export function placesIn(tags) {
  const street = tags['addr:street'] ?? tags['addr:place'];
  const address = street && tags['addr:housenumber'] ? `${tags['addr:housenumber']} ${street}` : null;
  const town = tags['addr:city'] ?? null;
  const postcode = tags['addr:postcode'];
  const kind = kindOf(tags);
  const isPublic = tags.access !== 'private';
  const label = kind && (tags.name ?? tags.brand ?? (isPublic ? KINDS[kind].unnamed : null));
  return [
    label && { label, kind, aliases: aliasesOf(tags, label), street: address ?? street ?? null, town },
    address && { label: address, kind: 'address', aliases: aliasesOf({}, address), street: null, town },
    postcode && { label: postcode, kind: 'postcode', aliases: '', street: null, town },
  ].filter(Boolean);
}

export function streetIn(tags) {
  const label = tags.name ?? tags.ref;
  return label ? { label, kind: 'street', aliases: aliasesOf(tags, label), street: null, town: null } : null;
}
