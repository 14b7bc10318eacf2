import { memoize, range } from '../../collections';
import { addDense, sparseDot, zeros, type Sparse } from '../model/sparse';

/** The inverse of the rows' covariance on a ball without slips. Rows that share a pin err together. */
export type Weights = {
  /** The matrix times an effect. Do not change the result: it is kept for the next call. */
  readonly weigh: (effect: Sparse) => readonly number[];
  /** aᵀWb. */
  readonly overlap: (a: Sparse, b: Sparse) => number;
  /** Of the covariance. */
  readonly logDeterminant: number;
};

/** Four rows to a pass, which halves the array accesses that an interpreter spends its time on. */
function times(matrix: readonly number[][], { at, by }: Sparse): number[] {
  const product = zeros(matrix.length);
  let k = 0;
  for (; k + 4 <= at.length; k += 4) {
    const [a, b, c, d] = [matrix[at[k]], matrix[at[k + 1]], matrix[at[k + 2]], matrix[at[k + 3]]];
    const [byA, byB, byC, byD] = by.slice(k, k + 4);
    for (let i = product.length - 1; i >= 0; i--)
      product[i] += a[i] * byA + b[i] * byB + c[i] * byC + d[i] * byD;
  }
  for (; k < at.length; k++) addDense(product, matrix[at[k]], by[k]);
  return product;
}

/** Starts from independent readings, and takes in each effect of scatter by the Sherman–Morrison formula. */
export function weightsOf(rowCount: number, readingVariance: number, scatter: readonly Sparse[]): Weights {
  const matrix = zeros(rowCount).map(() => zeros(rowCount));
  matrix.forEach((row, at) => (row[at] = 1 / readingVariance));
  let logDeterminant = rowCount * Math.log(readingVariance);
  // The matrix is symmetric, so only its lower half is kept up, and a row is completed when it is needed.
  const complete = (row: number): void => {
    const entries = matrix[row];
    for (let column = row + 1; column < rowCount; column++) entries[column] = matrix[column][row];
  };
  for (const effect of scatter) {
    effect.at.forEach(complete);
    const weighed = times(matrix, effect);
    const growth = 1 + sparseDot(effect, weighed);
    logDeterminant += Math.log(growth);
    for (let row = 0; row < rowCount; row++) {
      if (weighed[row] !== 0) addDense(matrix[row], weighed, -weighed[row] / growth, row + 1);
    }
  }
  range(rowCount).forEach(complete);
  const weigh = memoize((effect: Sparse) => times(matrix, effect));
  const overlap = (a: Sparse, b: Sparse): number => {
    // An effect on most rows is likely to be asked for again, so its whole product is worth keeping.
    if (b.at.length > rowCount / 2) return sparseDot(a, weigh(b));
    let total = 0;
    for (let k = 0; k < a.at.length; k++) total += a.by[k] * sparseDot(b, matrix[a.at[k]]);
    return total;
  };
  return { weigh, overlap, logDeterminant };
}
