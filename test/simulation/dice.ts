import {seededRandom} from '../../bench/harness/measure';

export type Dice = ReturnType<typeof createDice>;

export function createDice(seed: number) {
  const random = seededRandom(Math.imul(seed, 0x9e3779b1));
  const between = (least: number, most: number) =>
    least + random() * (most - least);
  const whole = (least: number, most: number) =>
    Math.floor(between(least, most + 1));
  return {
    between,
    whole,
    chance: (share: number) => random() < share,
    pick: <const Item>(...items: Item[]) => items[whole(0, items.length - 1)],
    /** From none to `most` things. */
    some: <Item>(most: number, make: () => Item) =>
      Array.from({length: whole(0, most)}, make),
  };
}
