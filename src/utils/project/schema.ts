import * as z from 'zod/mini';
import { ROW_KINDS } from '../divisions/definition';
import { DIVISION_CODES } from '../divisions/table';
import { PAPERS } from '../strip/paper';
import { MAP_MODES, SLOT_KEYS, STAGES } from './enums';
import * as fields from './fields';
import { listOf, objectOf, oneOf } from './fields';
import { TOLERANCES_MM } from './limits';

const rowPlace = { kind: oneOf(ROW_KINDS), index: fields.index };

// Children live inside their project, so only a backup spells out their projectId.
export const projectSchema = objectOf({
  id: fields.identifier,
  name: fields.name,
  division: oneOf(DIVISION_CODES),
  circumferenceMm: fields.circumference,
  toleranceMm: oneOf<number>(TOLERANCES_MM),
  stage: oneOf(STAGES),
  archived: fields.flag,
  mapMode: oneOf(MAP_MODES),
  /** The added wrap that the Map shows in place of `mapMode`, counted from 0. */
  mapWrap: z.optional(fields.index),
  /** The Map shows the ball in the chosen colorway. */
  mapColorway: z.optional(fields.flag),
  paper: oneOf(PAPERS),
  createdAt: fields.date,
  updatedAt: fields.date,
  measurements: listOf(
    objectOf({
      id: fields.identifier,
      ...rowPlace,
      valueMm: z.nullable(fields.reading),
      updatedAt: fields.date,
      /** Emptied because one of its pins was moved, and not yet measured again. */
      outdated: z.optional(fields.flag),
    }),
  ),
  pairs: listOf(
    objectOf({ pairIndex: fields.index, confirmed: fields.flag, outdated: z.optional(fields.flag) }),
  ),
  /** Rows were retyped after advice to move these pins, and the maker has yet to say whether they moved. */
  possibleMove: z.optional(
    objectOf({ pins: listOf(fields.identifier), retyped: listOf(objectOf(rowPlace)) }),
  ),
  checklist: listOf(
    objectOf({
      stepKey: fields.identifier,
      done: fields.flag,
      /** The ball's size when the step was ticked. */
      circumferenceMm: z.optional(fields.circumference),
    }),
  ),
  colorways: listOf(
    objectOf({
      id: fields.identifier,
      name: fields.name,
      chosen: fields.flag,
      slots: listOf(objectOf({ key: oneOf(SLOT_KEYS), hex: fields.hex })),
    }),
  ),
  notes: listOf(
    objectOf({
      id: fields.identifier,
      text: fields.noteText,
      createdAt: fields.date,
      updatedAt: fields.date,
    }),
  ),
});

export type Project = z.output<typeof projectSchema>;
export type Colorway = Project['colorways'][number];
export type SlotKey = Colorway['slots'][number]['key'];
export type Note = Project['notes'][number];
export type Stage = Project['stage'];
export type ProjectSettings = Pick<Project, 'name' | 'division' | 'circumferenceMm' | 'toleranceMm'>;
