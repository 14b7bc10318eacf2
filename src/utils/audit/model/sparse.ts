import { EPSILON } from '../../geometry/precision';

/** A vector that is `by[k]` at index `at[k]`, and zero elsewhere. Most pins touch only a few rows. */
export type Sparse = { readonly at: readonly number[]; readonly by: readonly number[] };

export const zeros = (count: number): number[] => new Array<number>(count).fill(0);

export function sparseOf(values: readonly number[]): Sparse {
  const at: number[] = [];
  const by: number[] = [];
  for (let index = 0; index < values.length; index++) {
    if (values[index] < EPSILON && values[index] > -EPSILON) continue;
    at.push(index);
    by.push(values[index]);
  }
  return { at, by };
}

export function withoutBelow(least: number, { at, by }: Sparse): Sparse {
  const isKept = (_: number, k: number): boolean => Math.abs(by[k]) >= least;
  return { at: at.filter(isKept), by: by.filter(isKept) };
}

export const scaled = ({ at, by }: Sparse, factor: number): Sparse => ({
  at,
  by: by.map((value) => value * factor),
});

export function sparseDot({ at, by }: Sparse, values: readonly number[]): number {
  let total = 0;
  for (let k = at.length - 1; k >= 0; k--) total += by[k] * values[at[k]];
  return total;
}

export function addSparse(target: number[], { at, by }: Sparse, factor: number): void {
  for (let k = at.length - 1; k >= 0; k--) target[at[k]] += by[k] * factor;
}

/** Over the first `count` entries. The fit spends most of its time here, and an interpreter runs it faster in pairs. */
export function addDense(
  target: number[],
  values: readonly number[],
  factor: number,
  count = values.length,
): void {
  let k = count;
  while (k > 1) {
    target[--k] += values[k] * factor;
    target[--k] += values[k] * factor;
  }
  if (k > 0) target[0] += values[0] * factor;
}
