import {kindOfUnit, knownUnit} from 'analysis/units';
import {findZone, fixedZone} from 'tools/zone';
import type {Zone} from 'types';
import {parseOffset} from './time/clocks';
import {quantityOf, withoutBrackets, wordsOf} from './headings';

// Notes are the lines above a table, or the fields around a JSON list as `key: value`.

const OFFSET = /(?:utc|gmt)\s?[+−-]\s?\d\d?(?::?\d\d)?|[+−-]\d\d:?\d\d\b/i;
const IANA_NAME = /\b[A-Z][a-z]+\/[A-Z][A-Za-z_/-]+/;
const ZONE_NOTE =
  /^[#\s]*(?:\w+\.)?(?:time[ _]?zone|zeitzone|tz|utc[ _]?offset|(?:all )?times? (?:are )?in)\b(.*)/i;
const UNIT_NOTE =
  /^(.*?)(?:\b|_)(?:units?|einheit|scale)\b(.*?)[:=\s]+(\S+(?: [CF])?)$/i;

/** `Temperature = °C`, `All readings in °F` or `Temperature log (°F)` */
const NAMED_UNIT = /^([^:=°%]+?)()(?: ?[:=] ?| in | (?=\())(\(?[°%].{0,3})$/;

function zoneIn(text: string): Zone | undefined {
  const written = OFFSET.exec(text)?.[0];
  const offsets = (written ? [written] : text.split(/[^A-Za-z]+/))
    .filter(
      word => word.length > 2 && (written || /^(?:utc|gmt|[A-Z]+)$/.test(word)),
    )
    .map(parseOffset);
  const offset = offsets.find(found => found !== undefined);
  const name = IANA_NAME.exec(text)?.[0];
  return (
    (name ? findZone(name) : undefined) ??
    (offset === undefined ? undefined : fixedZone(offset))
  );
}

/** The zone that the time's header states, or else a note such as `Time zone: UTC+1`. */
export function statedZone(heading: string, notes: string[]): Zone | undefined {
  return [
    heading.replace(/([a-z])(Utc|UTC)\b/, '$1 UTC'),
    ...notes.map(note => ZONE_NOTE.exec(note)?.[1] ?? ''),
  ]
    .filter(Boolean)
    .map(zoneIn)
    .find(Boolean);
}

interface UnitNote {
  unit: string;
  /** The rest of its line, and the line above, as words. */
  about: string[];
}

export function unitNotes(notes: string[]): UnitNote[] {
  return notes.flatMap((note, line) => {
    const match = /unit|einheit|scale/i.test(note)
      ? UNIT_NOTE.exec(note.replace(/([a-z])Unit/, '$1 unit'))
      : !/limit|alarm/i.test(note) && NAMED_UNIT.exec(note);
    const unit = match && knownUnit(withoutBrackets(match[3]));
    return unit
      ? {unit, about: [match[1] + match[2], notes[line - 1] ?? ''].map(wordsOf)}
      : [];
  });
}

/** The unit that the notes give a column: by its name, or as the only one of its kind. */
export function unitFromNotes(
  name: string,
  notes: UnitNote[],
  onlyColumn: boolean,
): string | undefined {
  const words = wordsOf(name);
  const {kind} = quantityOf(name);
  const named = notes.find(({about}) => about.includes(words));
  const fitting = new Set(
    notes
      .map(note => note.unit)
      .filter(unit =>
        kind === 'other' ? onlyColumn : kindOfUnit(unit) === kind,
      ),
  );
  return named?.unit ?? (fitting.size === 1 ? [...fitting][0] : undefined);
}
