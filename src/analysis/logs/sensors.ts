import {checkSize} from './columns';
import {namesPlainValue, quantityOf} from './headings';

import type {Plan, ValueColumn} from './plan';
import {textAt, type Block} from './rows';

/** The rows of one sensor, in a file whose rows each name their sensor or unit. */
export interface Sensor {
  /** The cells that name it, by column. */
  cells: Map<number, string>;
  rows: number[];
}

/** Sorts rows by the sensor and units that they name. */
export class Sensors {
  private readonly byName = new Map<string, Sensor>();
  private readonly columns: number[];
  private last?: Sensor;

  constructor(private readonly plan: Plan) {
    const units = plan.values.flatMap(({unitColumn}) => unitColumn ?? []);
    this.columns = [...new Set([...plan.sensors, ...units])];
  }

  get all(): Sensor[] {
    return [...this.byName.values()];
  }

  add({cells, stride, count}: Block, firstRow: number): void {
    const {columns} = this;
    for (let row = 0; row < count && columns.length > 0; row++) {
      const at = row * stride;
      let name = '';
      for (let part = 0; part < columns.length; part++) {
        name += cells[at + columns[part]].trim() + '\n';
      }
      // A row that names nothing, such as an event, stays with the one before.
      if (name.length > columns.length || !this.last) {
        this.last = this.byName.get(name) ?? this.create(name, cells, at);
      }
      this.last.rows.push(firstRow + row);
    }
  }

  /** The name, kind and unit of a column for one sensor. */
  describe(column: ValueColumn, sensor: Sensor | undefined, cellUnit?: string) {
    const {all} = this;
    const cell = (index = -1) => sensor?.cells.get(index) ?? '';
    const differs = (index = -1) =>
      all.some(other => other.cells.get(index) !== sensor?.cells.get(index));
    const plain = namesPlainValue(column.name);
    const telling = this.plan.sensors.filter(differs);
    // Of a key and a label, the last alone will do if no other sensor shares it.
    const last = telling.at(-1) ?? -1;
    const isOwn =
      all.filter(other => other.cells.get(last) === cell(last)).length === 1;
    const label = (isOwn ? [last] : telling).map(cell).join(' ');
    const about = plain ? this.plan.sensors.map(cell).join(' ') : '';
    return {
      name: label && plain ? label : `${label} ${column.name}`.trim(),
      ...quantityOf(
        about || [column.name, column.key].join(' ').trim(),
        cellUnit ?? (cell(column.unitColumn) || column.unit),
      ),
    };
  }

  private create(name: string, cells: string[], at: number): Sensor {
    checkSize(0, this.byName.size + 1);
    const sensor = {
      cells: new Map(
        this.columns.map(column => [column, textAt(cells, at + column)]),
      ),
      rows: [],
    };
    this.byName.set(name, sensor);
    return sensor;
  }
}
