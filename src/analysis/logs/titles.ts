/** What the words of a line above a block of rows say about it. */

/** A line that says whose readings follow, such as `Sensor: Freezer`. */
export const NAMES_SENSOR =
  /^[^:=,]*\b(?:sensor|probe|channel|device|serial|location)(?: (?:id|name|no\.?|number))? ?[:=,]/i;
/** What makes a line a good title, the best first: it names a sensor, has no figure, or has no time. */
const TITLES = [NAMES_SENSOR, /^\D+$/, /^(?!.*\d[:/-]\d)/, /./];
/** A clock that starts over after such a line is still the same sensor's. */
export const NO_TITLE = /\b(?:(?:re)?(?:start|boot)\w*|reset|session|page)\b/i;
const ORNAMENTS = /^[\s#=*[<-]+(?!\d)|[\s#=*\]>:-]+$/g;
/** `Ward 3`, or anything short after `Name:` or `Room:`. */
const NAME =
  /^[^\d:=,]{2,40}(?:\d{1,6}[a-z]?)?$|^[^:=,]*\b(?:name|id|asset|logger|room|tank|fridge|freezer) ?[:=,][^:=,.]{1,40}$/i;
/** One sensor's log may be cut into these. */
const PART_OF_LOG =
  /\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun|to|yester)?day|(?:mon|diens|donners|frei|sams|sonn)?tag|mittwoch|(?:jan|febr)uary?|march|märz|april|ma[iy]|ju[nl][eiy]|august|(?:sept|nov|de[cz])ember|o[ck]tober|week|woche|month|year|morning|afternoon|evening|night|shift|part|leg|trip|stage|phase|run|batch|file|export|download|(?:out|in)bound|outward|return|before|after)\b|\d[:/]\d|\d[.-]\d\d?[.-]\d\d/i;
/** Words for what happened, and for figures that sum a block up. */
const REMARK =
  /\b(?:open|close|alarm|error|fault|fail|power|batter|defrost|check|calibrat|clock|time|end\b|ok\b|note|operator|status|readings|rows|samples|count\b|total|sum\b|mean|av(?:erage|g)|m(?:in|ax)(?:imum)?\b|(?!chill|refrig|heat)[a-z]{3,}ed\b)/i;
const EQUIPMENT =
  /(?:fridge|refrigerator|freezer|cooler|schrank|\b(?:sensor|probe|channel|logger|tank|room|shelf))(?: ?#?\d+| [a-z])?$/i;

export const bestTitle = (lines: string[]) =>
  TITLES.flatMap(form => lines.find(line => form.test(line)) ?? [])[0] ?? '';

export const plainTitle = (title: string) =>
  title.slice(0, 200).replaceAll(', ', ' ').replace(ORNAMENTS, '');

/** A line that is neither a day, a leg of a trip nor a remark. */
export const mayBeName = (line: string) =>
  ![PART_OF_LOG, REMARK, NO_TITLE].some(words => words.test(line));

/** A line that reads as what a sensor or its place is called. */
export const isName = (line: string) =>
  NAME.test(line.replace(ORNAMENTS, '')) && mayBeName(line);

/** `Freezer` or `Probe 2` is a title even with no header below it. */
export const namesEquipment = (line: string) =>
  EQUIPMENT.test(plainTitle(line)) && isName(line);
