export const notes = {
  add: 'Add note',
  none: 'No notes yet. Keep threads, tensions and lessons here.',
  edit: 'Edit',
  label: 'Note',
  count: '{{used, plain}} of {{most, plain}} characters',
  save: 'Save note',
  keptBoth: 'This note was changed in another window too. Both versions are kept.',
  discardTyped: 'Discard what you typed?',
  discardConsequence: 'It has not been saved.',
  discardOnLeaving: 'Discard the unsaved note?',
  deleteQuestion: 'Delete this note?',
  deleted: 'Deleted the note.',
} as const;
