import {type Series, toSeries} from 'analysis/series';
import {DAY, HOUR, MINUTE} from 'tools/time';
import type {Period} from 'types';
import {seededRandom} from '../../../../bench/harness/measure';
import type {Inflow, TankSetup} from '..';

export const CAPACITY = 2000;
export const LITRES_PER_CM = 10;
export const START = Date.UTC(2026, 2, 2);

/** 2,000 L at 10 L per cm. */
export const SIMULATED_TANK: TankSetup = {
  shape: 'rectangular',
  dims: {lengthCm: 100, widthCm: 100, heightCm: 200},
};

const USUAL = {
  days: 14,
  /** Minutes from the reading at a minute to the next. */
  spacing: (_minute: number, _random: () => number): number => 10,
  noiseCm: 0.3,
  spikeShare: 0.02,
  gaps: 3,
  /** The sensor rounds to this. */
  stepCm: 0,
  /** Scales a household's 100 to 300 L a day. */
  demand: 1,
  /** The mean number of draws between 23:00 and 06:00. */
  nightDraws: 0,
  /** Litres per hour lost at a minute. */
  leak: (_minute: number): number => 0,
  /** Fed by drizzle and showers, which may overflow, as well as by deliveries. */
  rain: false,
  /** Pumped full at about these hours of each day, at 2 to 5% a minute. */
  pumpHours: [] as number[],
  /** How many times the sensor rests on a false echo, for 1 to 12 hours. */
  echoes: 0,
  /** The most that the day's warmth moves the reading up and down. */
  swingCm: 0,
  /** A calibration made at some moment of the second week. */
  offsetCm: 0,
};

export type Scenario = Partial<typeof USUAL>;

export interface Pouring extends Inflow {
  /** `amount`, less what was drawn meanwhile. */
  rise: number;
}

export interface Simulated {
  /** Depth in cm. */
  series: Series;
  /** Litres drawn and leaked. */
  usedPerDay: number;
  /** What stayed in the tank of each delivery or spell of rain. */
  inflows: Pouring[];
  litresAtEnd: number;
  /** For each minute from START: what the tank held at its end, and all that had been used by then. */
  held: Float64Array;
  drawn: Float64Array;
  offsets: {from: number; offset: number}[];
  /** When the readings did not show the water: gaps and echoes. */
  blind: Period[];
}

const DAY_MINUTES = DAY / MINUTE;

/**
 * What a real ultrasonic sensor adds to the depth. Its false echoes come from
 * two fixed places, the top of its range and a fitting, and wander a little.
 * The reading flickers between echo and water as one comes and goes.
 */
function sensorFaults(seed: number, given: typeof USUAL) {
  const random = seededRandom(Math.imul(seed + 1, 0x85ebca6b));
  const between = (low: number, high: number) => low + random() * (high - low);
  const minutes = given.days * DAY_MINUTES;
  const places = [between(190, 200), between(10, 190)];
  const echoes = Array.from({length: given.echoes}, () => {
    const first = between(0, minutes);
    const depth = places[Math.floor(random() * 2)] + between(-1, 1);
    return {first, last: first + between(60, 720), depth};
  });
  const warmest = between(0, DAY_MINUTES);
  const weather = Array.from({length: given.days + 2}, () => between(0.4, 1));
  const calibratedAt = Math.round(between(0.5, 0.95) * minutes);
  return {
    echoes: echoes.map(({first, last}) => ({
      start: START + first * MINUTE,
      end: START + last * MINUTE,
    })),
    offsets: given.offsetCm
      ? [{from: START + calibratedAt * MINUTE, offset: given.offsetCm}]
      : [],
    read(minute: number, depth: number): number {
      const echo = echoes.find(
        ({first, last}) =>
          minute >= first &&
          minute < last &&
          (Math.min(minute - first, last - minute) > 30 || random() < 0.6),
      );
      const days = (minute - warmest) / DAY_MINUTES + 1;
      const swing = Math.sin(2 * Math.PI * days) * weather[Math.floor(days)];
      // Until it is calibrated, the sensor is off by as much.
      const error = minute < calibratedAt ? -given.offsetCm : 0;
      return (echo?.depth ?? depth) + swing * given.swingCm + error;
    },
  };
}

/** A tank whose true use and inflow are known, worked out minute by minute. */
export function simulateTank(seed: number, scenario: Scenario = {}): Simulated {
  const given = {...USUAL, ...scenario};
  const random = seededRandom(Math.imul(seed + 1, 0x9e3779b1));
  const between = (low: number, high: number) => low + random() * (high - low);
  const normal = () =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const minutes = given.days * DAY_MINUTES;

  const draws = new Float64Array(minutes + DAY_MINUTES);
  const draw = (day: number, hour: number, litres: number) => {
    const first = Math.floor(day * DAY_MINUTES + hour * 60);
    const length = Math.ceil(litres / 8);
    for (let minute = first; minute < first + length; minute++) {
      draws[minute] += litres / length;
    }
  };
  const habit = between(100, 300) * given.demand;
  for (let day = 0; day < given.days; day++) {
    for (let left = habit * between(0.5, 1.5); left > 0;) {
      const litres = Math.min(
        left,
        random() < 0.1 ? between(30, 80) : between(2, 15),
      );
      const hour = [between(6, 9), between(17, 22), between(6, 23)];
      draw(day, hour[Math.floor(random() * 3)], litres);
      left -= litres;
    }
    for (let chance = 0; chance < 10; chance++) {
      if (random() < given.nightDraws / 10) {
        draw(day, between(23, 30), between(5, 20));
      }
    }
  }

  const gaps = Array.from({length: given.gaps}, () => {
    const first = between(0, minutes);
    return [first, first + between(30, 360)];
  });
  const times: number[] = [];
  const depths: number[] = [];
  const inflows: Pouring[] = [];
  const sensor = sensorFaults(seed, given);
  let litres = between(900, 1900);
  let orderAt = between(300, 700);
  let used = 0;
  const held = new Float64Array(minutes + 1);
  const drawn = new Float64Array(minutes + 1);
  let flow = {until: 0, perMinute: 0};
  const pour = (minute: number, length: number, total: number) => {
    const start = START + minute * MINUTE;
    inflows.push({
      start,
      end: start + Math.ceil(length) * MINUTE,
      amount: 0,
      rise: 0,
    });
    flow = {until: minute + length, perMinute: total / Math.ceil(length)};
  };
  for (let minute = 0, due = 0, pumpAt = -1; minute <= minutes; minute++) {
    if (minute >= flow.until) {
      const isInTime = minute < minutes - (8 * HOUR) / MINUTE;
      if (given.pumpHours.length > 0) {
        if (given.pumpHours.some(hour => minute % DAY_MINUTES === hour * 60)) {
          pumpAt = minute + Math.floor(between(0, 30));
        }
        const room = CAPACITY - litres;
        if (minute === pumpAt && isInTime && room > 0) {
          pour(minute, room / between(40, 100), room);
        }
      } else if (litres < orderAt && isInTime && random() < 1 / 120) {
        pour(minute, between(15, 120), between(200, CAPACITY - litres));
        orderAt = between(300, 700);
      } else if (given.rain && random() < 0.5 / DAY_MINUTES) {
        const isDrizzle = random() < 0.5;
        const hours = isDrizzle ? between(3, 12) : between(0.5, 3);
        const perHour = isDrizzle ? between(3, 20) : between(100, 600);
        pour(minute, hours * 60, hours * perHour);
      }
    }
    const taken = Math.min(litres, draws[minute] + given.leak(minute) / 60);
    used += taken;
    litres -= taken;
    if (minute < flow.until) {
      const added = Math.min(flow.perMinute, CAPACITY - litres);
      inflows[inflows.length - 1].amount += added;
      inflows[inflows.length - 1].rise += added - taken;
      litres += added;
    }
    held[minute] = litres;
    drawn[minute] = used;
    if (minute >= due) {
      due = minute + given.spacing(minute, random);
      const depth =
        random() < given.spikeShare
          ? between(0, CAPACITY / LITRES_PER_CM)
          : sensor.read(minute, litres / LITRES_PER_CM) +
            normal() * given.noiseCm;
      if (!gaps.some(([first, last]) => minute > first && minute < last)) {
        times.push(START + minute * MINUTE);
        depths.push(
          given.stepCm
            ? Math.round(depth / given.stepCm) * given.stepCm
            : depth,
        );
      }
    }
  }
  return {
    series: toSeries(times, depths),
    usedPerDay: used / given.days,
    inflows,
    litresAtEnd: litres,
    held,
    drawn,
    offsets: sensor.offsets,
    blind: [
      ...sensor.echoes,
      ...gaps.map(([first, last]) => ({
        start: START + first * MINUTE,
        end: START + last * MINUTE,
      })),
    ],
  };
}
