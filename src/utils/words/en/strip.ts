/** The Strip tab. The sheet's own text is in `sheet`. */
export const strip = {
  paper: { label: 'Paper', a4: 'A4', letter: 'Letter' },
  print: 'Print',
  share: 'Share',
  shareTrueSize: 'Share true size',
  sharedTrueSize: 'That file is true size, without the correction. For this printer use Print.',
  noPrinting: 'Printing is unavailable here, and so is sharing.',
  printTheFile: 'Printing is unavailable here, so you get this sheet as a file. Print it at 100%.',
  printTheCorrectedFile:
    'Printing is unavailable here, so you get this sheet as a file, corrected to {{percent}}. Print it on the same printer, with the same settings.',
  correctedFileName: '{{code}} corrected {{percent}} {{name}}',
  nameLost: 'This device could not draw the name. The sheet has ? for each letter that it lacks.',
  preview: {
    description_one: 'Preview: the strip in {{count}} piece, a pole gauge and two calibration rulers',
    description_other: 'Preview: the strip in {{count}} pieces, a pole gauge and two calibration rulers',
    upAndDown: 'Sheet, up and down',
    leftAndRight: 'Sheet, left and right',
  },
  notice: {
    pane: 'Before you print',
    body: 'Use {{paper}} paper, with Fit to page off. Measure the {{lineMm, fine}} calibration line before use.',
    corrected: 'Print is corrected to {{percent}} for this printer. Share still gives the true 1:1 file.',
    reset: 'Reset',
    resetInFull: 'Reset the correction',
    saved: 'Print is now corrected to {{percent}}. Print again, and check the new sheet.',
    removed: 'Print is true size again.',
  },
  check: {
    title: 'Check my print',
    whichSheet: 'Which sheet did you measure? A corrected one is stamped at its top right.',
    stamp: { none: 'No stamp', present: 'Stamped {{percent}}', other: 'Other' },
    chooseSheet: 'Choose the sheet above to get a result.',
    olderSheet: 'That sheet has an earlier correction. Print a new one and measure that.',
    length: 'Measured length of the {{rulerMm, fine}} ruler or the {{lineMm, fine}} line ({{unit}})',
    hint: 'Use a rigid rule, from end tick to end tick.',
    hintUnstamped: 'Use a rigid rule, from end tick to end tick, on a sheet with no CORRECTED stamp.',
    neitherLine: 'That fits neither line. It should be near {{rulerMm, fine}} or {{lineMm, fine}}.',
    good: 'Good to use.',
    lineIsRight: 'The {{lineMm, fine}} line is right.',
    tooShort: 'This strip is {{error}} too short; do not use it.',
    tooLong: 'This strip is {{error}} too long; do not use it.',
    precision:
      'A reading to {{stepMm, tolerance}} checks this {{circumferenceMm, fine}} strip to about {{doubtMm, tolerance}}.',
    coarseLine:
      'That is coarser than your {{toleranceMm, tolerance}} tolerance, so measure the {{rulerMm, fine}} ruler too.',
    coarseRuler:
      'That is coarser than your {{toleranceMm, tolerance}} tolerance, so measure the joined strip too.',
    withinTolerance:
      'That is within your {{toleranceMm, tolerance}} tolerance, but a true ruler reads within {{stepMm, tolerance}}. This print is out of scale, and would use up tolerance that the pins need.',
    cause: {
      otherPaper:
        'Likely cause: this {{paper}} sheet was fitted to {{otherPaper}} paper. Choose the paper that is in the printer.',
      feed: 'Likely cause: the printer’s paper feed is slightly off.',
      enlarged: 'Likely cause: borderless printing or Fill page enlarged the sheet.',
      fitToPage: 'Likely cause: Fit to page is on. Choose 100% or Actual size.',
      layout: 'Likely cause: portrait orientation, smaller paper or several pages to a sheet.',
      correction: 'The correction does not suit this print. The printer or its settings may have changed.',
    },
    remedy: {
      measureRuler:
        'Now measure the {{rulerMm, fine}} ruler and enter that. The short line is too coarse to correct by.',
      tooFar: 'An error over {{percent}} cannot be corrected here.',
      alreadyCorrected: 'Print is already corrected for this. Print again, and measure the stamped sheet.',
      reset: 'This printer is true without the correction, so Print would now come out wrong.',
      correct:
        'If the print dialog has no scale control, the app can resize the sheet to {{percent}}. Then print and check again.',
    },
    correct: 'Correct for this printer',
  },
} as const;
