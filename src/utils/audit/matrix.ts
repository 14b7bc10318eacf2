export type Matrix = number[][];

/**
 * Goodnight's sweep operator on a symmetric matrix. It leaves, among the rows not swept, the Schur complement
 * of those swept; sweeping every row leaves minus the inverse.
 */
export function sweep(source: Matrix, pivots: readonly number[]): Matrix {
  const matrix = source.map((row) => [...row]);
  for (const pivot of pivots) {
    const pivotRow = matrix[pivot];
    const diagonal = pivotRow[pivot];
    for (const row of matrix) {
      if (row === pivotRow || row[pivot] === 0) continue;
      const factor = row[pivot] / diagonal;
      for (let column = 0; column < row.length; column++) row[column] -= factor * pivotRow[column];
      row[pivot] = factor;
    }
    matrix[pivot] = pivotRow.map((value, column) => (column === pivot ? -1 : value) / diagonal);
  }
  return matrix;
}

/** For a symmetric, positive definite matrix. */
export const invert = (matrix: Matrix): Matrix =>
  sweep(matrix, [...matrix.keys()]).map((row) => row.map((value) => -value));

export function innerProduct(a: readonly number[], b: readonly number[]): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += a[index] * b[index];
  return total;
}
