import * as fc from 'fast-check';

import { decomposeSkew, transformPoint } from '@/domain/affine';

const coefficient = fc.double({ min: -3, max: 3, noNaN: true });
const rotatePoint = ({ x, y }, radians) => ({
  x: x * Math.cos(radians) - y * Math.sin(radians),
  y: x * Math.sin(radians) + y * Math.cos(radians),
});

it('transformPoint applies the coefficients in SVG order', () => {
  expect(transformPoint([1, 2, 3, 4, 5, 6], { x: 10, y: 100 })).toEqual({ x: 315, y: 426 });
});

it('decomposeSkew returns rotations and a scale whose composition equals the matrix', () => {
  fc.assert(
    fc.property(
      fc.tuple(coefficient, coefficient, coefficient, coefficient),
      coefficient,
      coefficient,
      (linearPart, x, y) => {
        const matrix = [...linearPart, 0, 0];
        const { outerRadians, scaleX, scaleY, innerRadians } = decomposeSkew(matrix);
        const rotated = rotatePoint({ x, y }, innerRadians);
        const actual = rotatePoint({ x: rotated.x * scaleX, y: rotated.y * scaleY }, outerRadians);
        const expected = transformPoint(matrix, { x, y });
        expect(actual).toEqual({ x: expect.closeTo(expected.x, 6), y: expect.closeTo(expected.y, 6) });
      },
    ),
  );
});
