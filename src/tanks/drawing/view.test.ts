import {SHAPE_DIMENSIONS, SHAPES} from 'analysis/tanks';
import fc from 'fast-check';
import {bodyOf} from './bodies';
import {viewOf} from './view';

const FRAME = {left: 10, top: 10, right: 210, bottom: 190};

test('any tank at any level is drawn within its frame, with every dimension marked', () => {
  const cm = fc.double({min: 0.1, max: 10_000, noNaN: true});
  const level = fc.integer({min: 0, max: 20}).map(step => step / 20);
  fc.assert(
    fc.property(
      fc.constantFrom(...SHAPES),
      fc.tuple(cm, cm, cm),
      level,
      (shape, sizes, share) => {
        const keys = SHAPE_DIMENSIONS[shape];
        const body = bodyOf(
          shape,
          Object.fromEntries(keys.map((key, at) => [key, sizes[at]])),
        );
        const view = viewOf(body, FRAME);
        const paths = [
          view.outline,
          view.waterTo(share),
          view.surfaceAt(share).path,
          view.ribs,
          view.seams,
        ];
        const numbers = [
          ...paths
            .join('')
            .split(/[MLZ ]/)
            .filter(Boolean)
            .map(Number),
          ...view.frontAt(share).flat(),
        ];
        expect(
          numbers.filter(number => !(number >= 9 && number <= 211)),
        ).toEqual([]);
        expect(view.frontAt(share).length).toBeGreaterThan(0);
        expect(body.measures.map(({dimension}) => dimension).sort()).toEqual(
          [...keys].sort(),
        );
      },
    ),
    {seed: 1},
  );
});
