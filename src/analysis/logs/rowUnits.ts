/** For readings whose unit is stated row by row, in their cells or in a column beside them. */
import {inStretches} from 'analysis/seriesOrder';
import {converter} from 'analysis/units';
import type {Steps} from 'tools/steps';

/** Of several units for the same thing, these are kept. */
const PREFERRED = ['°C', 'L', 'cm'];

export interface Readings {
  values: Float64Array;
  /** Their rows in the table. None where they fill it. */
  rows?: ArrayLike<number>;
  unit: string | null;
}

/**
 * Converts readings to one unit, or splits them where their units measure
 * different things. `units` gives the unit for each of the table's `ids`. A row
 * that states none has the header's, or else that of the row before.
 */
export function* splitByUnit(
  {values, rows, unit: headerUnit}: Readings,
  ids: Float64Array,
  units: (string | null)[],
): Steps<Readings[]> {
  const unitAt = (own: number) =>
    units[ids[rows ? rows[own] : own] || 0] ?? headerUnit;
  const used = new Set<string>();
  yield* inStretches(values.length, (from, to) => {
    for (let own = from; own < to; own++) {
      const unit = unitAt(own);
      if (unit !== null && !Number.isNaN(values[own])) {
        used.add(unit);
      }
    }
  });
  if (used.size <= 1) {
    return [{values, rows, unit: [...used][0] ?? headerUnit}];
  }

  const choices = [headerUnit ?? '', ...PREFERRED, ...used].filter(unit =>
    used.has(unit),
  );
  const parts = new Map<string | null, {values: number[]; rows: number[]}>();
  const routeFor = (unit: string | null) => {
    const target = choices.find(other => converter(unit ?? '', other)) ?? null;
    const part = parts.get(target) ?? {values: [], rows: []};
    parts.set(target, part);
    return {part, convert: converter(unit ?? '', target ?? '') ?? Number};
  };
  const routes = new Map([...used].map(unit => [unit, routeFor(unit)]));
  const unstated = parts.size > 1 ? routeFor(null) : undefined;
  let route = [...routes.values()][0];
  yield* inStretches(values.length, (from, to) => {
    for (let own = from; own < to; own++) {
      const fallback = Number.isNaN(values[own]) ? route : (unstated ?? route);
      route = routes.get(unitAt(own) ?? '') ?? fallback;
      route.part.values.push(route.convert(values[own]));
      route.part.rows.push(rows ? rows[own] : own);
    }
  });
  const filled = [...parts].filter(([, part]) => part.rows.length > 0);
  return filled.map(([unit, part]) => ({
    values: new Float64Array(part.values),
    rows: filled.length > 1 ? part.rows : rows,
    unit,
  }));
}
