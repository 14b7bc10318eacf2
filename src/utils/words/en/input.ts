export const input = {
  notALength: 'Enter a length, such as {{exampleMm, tapeFigure}}.',
  thousand: '{{digits}} could mean 1 or 1000. Type one of those.',
  noCircumference: 'Enter the length around the ball.',
  firstOffer: 'Did you mean {{offer}} ({{valueMm, fine}})?',
  otherOffer: 'Or {{offer}} ({{valueMm, fine}})?',
  didYouMean: 'Did you mean {{offer}}?',
  diameter:
    'Is that the diameter? A ball {{typed}} across is about {{round}} round. Measure once round the wrapped ball, and enter that.',
  fractions: 'Fractions of an inch',
  circumference:
    'The circumference must be {{leastMm, fineFigure}} to {{mostMm, fine}}, and no finer than 0.1 mm.',
  reading: 'A reading must be above 0 and at most {{mostMm, fine}}.',
  name: 'The name must be 1 to {{nameLength, plain}} characters long.',
  noteText: 'A note must be at most {{noteLength, plain}} characters long.',
  emptyNote: 'Write something first.',
  refused: '{{reason}} “{{typed}}” is not saved.',
  kept: '{{problem}} The saved value is still {{saved}}.',
  notSaved: 'This could not be saved.',
  hex: 'This must be a colour such as #1F2F54.',
} as const;
