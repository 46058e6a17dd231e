import {isWorthKeeping} from '../cache';

/** The clocks of a log in the order that they first came, which most logs repeat each day. */
export class ClockList {
  readonly texts: string[] = [];
  readonly times: number[] = [];
  readonly places = new Map<string, number>();

  add(text: string, time: number): void {
    if (isWorthKeeping(this.texts.length, text)) {
      this.places.set(text, this.texts.push(text) - 1);
      this.times.push(time);
    }
  }
}
