export interface Point {
  x: number;
  y: number;
}

/** A 2D affine transform in SVG order: (x, y) maps to (a·x + c·y + e, b·x + d·y + f). */
export type Matrix = readonly [a: number, b: number, c: number, d: number, e: number, f: number];

/** rotate(outerRadians) · scale(scaleX, scaleY) · rotate(innerRadians). */
export interface SkewDecomposition {
  outerRadians: number;
  scaleX: number;
  scaleY: number;
  innerRadians: number;
}

export function transformPoint([a, b, c, d, e, f]: Matrix, { x, y }: Point): Point {
  return { x: a * x + c * y + e, y: b * x + d * y + f };
}

/** The singular value decomposition of the matrix's linear part. */
export function decomposeSkew([a, b, c, d]: Matrix): SkewDecomposition {
  const rotation = { x: (a + d) / 2, y: (b - c) / 2 };
  const reflection = { x: (a - d) / 2, y: (b + c) / 2 };
  const rotationAngle = Math.atan2(rotation.y, rotation.x);
  const reflectionAngle = Math.atan2(reflection.y, reflection.x);
  const rotationNorm = Math.hypot(rotation.x, rotation.y);
  const reflectionNorm = Math.hypot(reflection.x, reflection.y);
  return {
    outerRadians: (rotationAngle + reflectionAngle) / 2,
    scaleX: rotationNorm + reflectionNorm,
    scaleY: rotationNorm - reflectionNorm,
    innerRadians: (rotationAngle - reflectionAngle) / 2,
  };
}
