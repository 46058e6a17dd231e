import {excessOver} from './rules';
import type {Episode} from './findEpisodes';

/** Alarms that follow each other before the condition has cleared are one piece of news. */
export interface Spell {
  /** By start. */
  alarms: Episode[];
  start: number;
  /** Null until the condition has cleared. */
  end: number | null;
  /** The alarm that went furthest. */
  worst: Episode;
  durationMs: number;
}

/** The newest spells of one rule's episodes, oldest first. */
export function spellsOf(episodes: Episode[], most: number): Spell[] {
  const spells: Spell[] = [];
  for (
    let to = episodes.length, from = to - 1;
    from >= 0 && spells.length < most;
    from--
  ) {
    if (from > 0 && !episodes[from - 1].cleared) {
      continue;
    }
    const alarms = episodes
      .slice(from, to)
      .filter(({alarmAt}) => alarmAt !== null);
    if (alarms.length > 0) {
      spells.push({
        alarms,
        start: alarms[0].start,
        end: episodes[to - 1].cleared ? alarms[alarms.length - 1].end : null,
        worst: alarms.reduce((a, b) =>
          excessOver(b.peak.value, a.peak.value, a.rule.side) > 0 ? b : a,
        ),
        durationMs: alarms.reduce((sum, {durationMs}) => sum + durationMs, 0),
      });
    }
    to = from;
  }
  return spells.reverse();
}
