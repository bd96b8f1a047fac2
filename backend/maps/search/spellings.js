import { KINDS } from './kinds.js';
import { wordsOf } from './words.js';

/** Rows of `short forms: full forms`, as pairs `[short, full]`. */
const pairsOf = (table) =>
  table.split(';').flatMap((row) => {
    const [shorts, fulls] = row.split(':').map(wordsOf);
    return shorts.flatMap((short) => fulls.map((full) => [short, full]));
  });

const ABBREVIATIONS = pairsOf(`
  st str: street strasse; st: saint sant sankt sint; ste: sainte; sta: santa station; sto: santo; s: san; rd: road;
  av ave avda avgda: avenue avinguda avenida; dr: drive doctor doktor; ln: lane; hwy: highway; rte rt: route;
  blvd bd bvd: boulevard; ct crt: court; cres cr: crescent; sq: square; mt mtn: mount mountain mont; ft: fort;
  pl: place platz placa plaza; pza: plaza piazza; pkwy: parkway; fwy: freeway; expy: expressway; cl: close;
  ter terr tce: terrace; cir: circle; trl: trail; gdns: gardens; hts: heights; ext: extension; pt: point port;
  ctr: centre center; jct: junction; lk: lake; n: north; s: south; e: east; w: west; ne: northeast;
  nw: northwest; se: southeast; sw: southwest; ctra crta: carretera; c cl: calle carrer; pg: passeig; po: paseo;
  r: rue rua; ch: chemin; imp: impasse; v: via; vle: viale; cso: corso; hbf: hauptbahnhof; bhf: bahnhof;
  ul: ulica ulice ulitsa; al: aleja allee; ул: улица; пр просп: проспект; пер: переулок; пл: площадь; ш: шоссе;
  наб: набережная; вул: вулиця; 1st: first; 2nd: second; 3rd: third; 4th: fourth; 5th: fifth; 6th: sixth;
  7th: seventh; 8th: eighth; 9th: ninth; 10th: tenth`);

// Languages that join the kind of road to its name shorten the end of the word: "Landstr" for "Landstrasse".
const ENDINGS = pairsOf(`
  str: strasse straat stræde; pl: platz plein plads; g: gasse gatan gata gade; v: vägen veien vegen vej; ln: laan`);

const KANA_OFFSET = 0x60;
const shifted = (word, letters, by) =>
  word.replace(letters, (letter) => String.fromCharCode(letter.charCodeAt(0) + by));

/** Other ways to write a word: "st" for "street" and back, "staedtle" for "Städtle", one kana for the other. */
export function spellingsOf(word) {
  const fulls = ABBREVIATIONS.flatMap(([short, full]) => (short === word ? full : []));
  const shorts = ABBREVIATIONS.flatMap(([short, full]) =>
    full === word || fulls.includes(full) ? short : [],
  );
  const ended = (from, to) => (word !== from && word.endsWith(from) ? word.slice(0, -from.length) + to : []);
  const spellings = [
    word,
    ...ENDINGS.flatMap(([short, full]) => [ended(short, full), ended(full, short)].flat()),
  ];
  const all = new Set([
    ...fulls,
    ...shorts,
    ...spellings.flatMap((text) => [text, text.replace(/([aou])e|(a)a/g, '$1$2')]),
    shifted(word, /[ぁ-ゖ]/g, KANA_OFFSET),
    shifted(word, /[ァ-ヶ]/g, -KANA_OFFSET),
  ]);
  all.delete(word);
  return [...all];
}

export const KIND_WORDS = new Map(
  Object.entries(KINDS).map(([kind, { words = '' }]) => [kind, wordsOf(words)]),
);

const pluralOf = (word) => word.replace(/y$/, 'ie').replace(/s$/, 'se') + 's';

const KIND_WORD_FOR = new Map([
  ...[...KIND_WORDS.values()].flat().flatMap((word) => [word, pluralOf(word)].map((typed) => [typed, word])),
  ...pairsOf(`
    gasoline tankstelle tankstellen gasolinera benzinera essence benzina tankstation азс заправка: fuel;
    ladestation ladesäule laadpaal: charging; parkplatz parkhaus aparcament aparcamiento parcheggio: parking;
    toilet bathroom toilette toiletten toilettes: toilets; motel motels hostel hostels accommodation: hotel;
    grocery supermarkt supermarché supermercat supermercado: supermarket; krankenhaus hôpital ospedale: hospital;
    drugstore apotheke pharmacie farmacia: pharmacy; tire tires tyre werkstatt: repair`),
]);

/** The word of a kind that a typed one stands for, as "hotel" for "hotels", or undefined. */
export const kindWordFor = (word) => KIND_WORD_FOR.get(word);
