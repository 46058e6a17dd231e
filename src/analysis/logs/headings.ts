import {kindOfUnit, knownUnit} from 'analysis/units';
import type {Kind} from 'types';
import {MAX_TEXT_LENGTH} from './rows';

const TEMPERATURE =
  /temp(?!t|o\b|s\b|l)|thermo|teplot|lämpö|темп|温度|\b(?:t|tc|tmp|celsius|fahrenheit)\b/;
const HUMIDITY =
  /humid|humed|umid|feucht|vocht|fukt|wilgot|vlhk|kosteus|влаж|湿度|\b(?:rh|hum|humi|rf)\b/;
const LEVEL =
  /level|depth|dist|volum|niveau|nivel|livello|f(?:ü|ue?)llstand|wasserstand|pegel|水位|\b(?:lvl|fill|tank|height|vol|stage)\b/;
/** Words for figures that share a reading's unit, but were not measured. */
const NOT_MEASURED =
  /dew|taupunkt|rosée|rocío|heat index|feels|wind ?chill|wet bulb|set ?point|threshold|\b(?:dp|dpt|limit|alarm|target|offset|abs|absolute)\b/;
/** Other things that have a level, a length or a percentage. */
const OTHER_QUANTITY =
  /batt|signal|rssi|precip|snow|elevation|altitude|\b(?:rain|rainfall|light|sound|noise|co|flow)\b/;
const TIME =
  /time|date|datum|zeit|fecha|heure|tijd|epoch|unix|czas|čas|tarih|врем|дата|日時|日付|时间|時間|時刻|日期|\b(?:yy(?:yy)?|hh|tid|dato|aika|ora|ts|dt|t|at|utc|gmt|day|hora|data|when|changed|updated|created|recorded|logged)\b/;
const BOOKKEEPING =
  /^(?:#|n[or°º]?|num|number|index|idx|id|seq|sequence|row|table|line|rec|record|sample|scan|ms|sn|s n|(?:entry|record|rec|row|sample|reading|serial|seq) (?:id|no|nr|num|number)|serial|.* id|.* name|notes?|comments?|remarks?|status|version)$/;
const PLAIN_VALUE =
  /^(?:value|val|v|state|reading|measurement|data|wert|messwert|valeur|valor|payload)$/;
/** As a word in a name, these are more often something else than a unit. */
const DOUBTFUL_WORDS = /^(?:k|m|l|v|c|f|oc|of)$/;
const SCALE_FACTOR = /^ ?(?:0[.,]0*1|1\/10+) ?\D|[x×*/] ?10+ ?$|^m°/;
const PLACE =
  /^(?:tank|probe|sensor|fridge|freezer|shelf|rack|room|zone|type|channel|ch)$/;

/** A header as lower-case words: `AirTC_Avg` gives `air tc avg`. */
export const wordsOf = (heading: string) =>
  heading
    .slice(0, MAX_TEXT_LENGTH)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/([a-zA-Z]{2}|^[tT])(\d)/g, '$1 $2')
    .replace(/[\s_.,:;/()[\]"-]+/g, ' ')
    .trim()
    .toLowerCase();

export const namesTime = (heading: string) => TIME.test(wordsOf(heading));
/** Row numbers, serial numbers and notes are no series. */
export const namesBookkeeping = (heading: string) =>
  BOOKKEEPING.test(wordsOf(heading)) && !/^[^(]*[([]/.test(heading);
/** `Value` and its like, which leave it to other cells to say what was measured. */
export const namesPlainValue = (heading: string) =>
  PLAIN_VALUE.test(wordsOf(heading));

export const namesReading = (name: string) =>
  quantityOf(name).kind !== 'other' || knownUnit(name) !== undefined;

function kindByWords(words: string): Kind | undefined {
  if (NOT_MEASURED.test(words)) {
    return 'other';
  }
  // In `temp_humidity_sensor_temperature` the last word says what is measured.
  for (const word of words.split(' ').reverse()) {
    if (HUMIDITY.test(word)) {
      return 'humidity';
    }
    if (TEMPERATURE.test(word)) {
      return 'temperature';
    }
    if (
      OTHER_QUANTITY.test(word) &&
      !/rain (?:water|tank|barrel)/.test(words)
    ) {
      return 'other';
    }
  }
  return LEVEL.test(words) ? 'level' : undefined;
}

export const withoutBrackets = (text: string) =>
  text
    .trim()
    .replace(/^[([](.*)[)\]]$/, '$1')
    .trim();

function unitInName(name: string, kind?: Kind): string | undefined {
  const bracketed = Array.from(name.matchAll(/[([]([^()[\]]*)[)\]]/g), match =>
    match[1].trim(),
  );
  const outside = name.replace(/[([][^()[\]]*[)\]]/g, ' ');
  const setApart = [...bracketed, ...outside.split(/,| \/ /).slice(1), outside];
  // Readings in `0.1 °C` or `°C x10` are not in degrees.
  const scaled = setApart.find(text => SCALE_FACTOR.test(text));
  if (scaled && /[°%]|\b[cm]?m\b/.test(scaled)) {
    return scaled.trim();
  }
  // `2-8°C` and `-20°C` say what a fridge is for, and `°C/°F` states no unit.
  const plain = name.replace(/-\d+°[CF]/g, ' ');
  const signs = new Set(plain.match(/[°\ufffd] ?[CFK]\b/gi)?.map(knownUnit));
  const marked =
    /[°\ufffd] ?[CFK]\b|% ?r\.?[hf]\b/i.exec(plain)?.[0] ??
    setApart.find(knownUnit);
  if (marked) {
    return signs.size > 1 ? undefined : knownUnit(marked);
  }
  // A unit that we don't know is kept as written, as `mg/l` is.
  const unknown = bracketed.find(text =>
    /^(?:[^\s:]{1,8}\/[^\s:]{1,6}|m[AV]|k?Wh?|ppm|lux|lx|bar|psi|Pa)$/.test(
      text,
    ),
  );
  if (unknown) {
    return unknown;
  }
  const words = wordsOf(outside.replace('%', ' % ')).split(' ').reverse();
  for (const [place, word] of words.entries()) {
    const unit = knownUnit(word.replace(/^temp(?=[cf]$)/, ''));
    // `Shelf_C` and `Tank L` are names; `Temp C` and `level_m` hold units.
    const before = words[place + 1] ?? '';
    const isOfKind = kindOfUnit(unit ?? '') === kind;
    const fits =
      !DOUBTFUL_WORDS.test(word) ||
      (before !== '' &&
        !PLACE.test(before) &&
        ((isOfKind &&
          (kindByWords(before) ||
            /^(?:\d+|in|deg|avg|min|max)$/.test(before))) ||
          (place === 0 && isOfKind && /_[a-z]$/.test(name)) ||
          (place === 0 && /[a-z](?:_[cf]|[CF])$/.test(name))));
    if (
      unit &&
      fits &&
      // `Temp at 10 cm` tells where the probe is.
      !(kind === 'temperature' && kindOfUnit(unit) === 'level') &&
      (!/^(?:in|of)$/.test(word) || (place === 0 && kindOfUnit(unit) === kind))
    ) {
      return unit;
    }
  }
  return undefined;
}

const LONE_LETTER = /(^|[\s_.([-])[a-z](?=$|[\s_.)\]-])/gi;

/**
 * A name without the letter that only tells it from its siblings: `Temp C`
 * beside `Temp A` is the third probe, and says nothing of Celsius. Nor is
 * `Level In` beside `Level Out` in inches.
 */
export function withoutSiblingLetter(name: string, names: string[]): string {
  const bare = (text: string) => text.replace(LONE_LETTER, '$1');
  const outlet = wordsOf(name).replace(/ in$/, ' out');
  if (
    /in$/i.test(name) &&
    names.some(other => other !== name && wordsOf(other) === outlet)
  ) {
    return name.slice(0, -2);
  }
  const isLettered =
    bare(name) !== name &&
    names.some(
      other =>
        other !== name &&
        bare(other) === bare(name) &&
        /\b[abder]\b/.test(wordsOf(other)),
    );
  return isLettered
    ? name.replace(/(^|[\s_.([-])[cfklmv](?=$|[\s_.)\]-])/gi, '$1')
    : name;
}

export interface Quantity {
  kind: Kind;
  unit: string | null;
}

/** What a column measures, from its name and any unit stated apart from it. */
export function quantityOf(fullName: string, statedUnit?: string): Quantity {
  const name = fullName
    .slice(0, MAX_TEXT_LENGTH)
    .normalize('NFKC')
    .replace(/[{<](.*)[}>]/, '($1)')
    .replace('&deg;', '°')
    .replace('°\u0421', '°C');
  const named = kindByWords(wordsOf(name));
  const stated = statedUnit && withoutBrackets(statedUnit);
  const unit = stated ? (knownUnit(stated) ?? stated) : unitInName(name, named);
  if (unit === undefined || named === 'other') {
    return {kind: named ?? 'other', unit: unit ?? null};
  }
  if (unit === '%' && named === 'humidity') {
    return {kind: named, unit: '%RH'};
  }
  if (unit === '%' || unit === 'gal') {
    return {kind: named === 'level' ? named : 'other', unit};
  }
  const kind = kindOfUnit(unit);
  // A temperature in a unit that we cannot read is still one, and its unit is asked for.
  return kind === 'other' && named === 'temperature' && /^(?:°|deg)/i.test(unit)
    ? {kind: named, unit: null}
    : {kind, unit};
}

/** The first cell of a table's header, as opposed to a remark that mentions time. */
export const opensTable = (cell: string) =>
  /^(?:(?:start|begin|from)(?: (?:date|time))?|date ?time|date|time(?:stamp)?|datum|(?:uhr)?zeit|heure|hora|hhmm)$/.test(
    wordsOf(cell),
  );

/** In the row below the header, `Temp (°C)` goes on from the name above it, such as `Fridge`. */
export const continuesName = (cell = '') =>
  quantityOf(cell).unit !== null &&
  !knownUnit(withoutBrackets(cell)) &&
  /^\D*[a-z] ?[([°]/i.test(cell);
