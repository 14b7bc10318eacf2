import { assess } from './assess';
import type { Finding } from './findings';
import type { Readings } from './readings';

/** Says what is wrong with a ball, from as many readings as there are. See docs/geometry-and-audit.md. */
export const diagnose = (readings: Readings): readonly Finding[] => assess(readings).findings;
