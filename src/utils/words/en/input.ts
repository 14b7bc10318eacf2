export const input = {
  notALength: 'Enter a length in mm or cm, such as 70.5.',
  thousand: '{{digits}} could mean 1 or 1000. Type one of those.',
  noCircumference: 'Enter the length around the ball.',
  maybeCentimetres: 'Did you mean {{centimetres, plain}} cm ({{valueMm, fine}})?',
  circumference:
    'The circumference must be {{leastMm, fineFigure}} to {{mostMm, fine}}, with at most one decimal.',
  reading: 'A reading must be above 0 and at most {{mostMm, fine}}.',
  name: 'The name must be 1 to {{nameLength, plain}} characters long.',
  noteText: 'A note must be at most {{noteLength, plain}} characters long.',
  emptyNote: 'Write something first.',
  refused: '{{reason}} “{{typed}}” is not saved.',
  kept: '{{problem}} The saved value is still {{saved}}.',
  notSaved: 'This could not be saved.',
  hex: 'This must be a colour such as #1F2F54.',
} as const;
