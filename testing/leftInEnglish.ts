/** What a Japanese text writes in Latin letters too. */
const UNTRANSLATED = [
  /IBM Plex Sans|Zen Kaku Gothic New|SIL Open Font License|Safari|iPad|iPhone/g,
  // The language's own name, in Settings.
  /^English$/g,
  /#[\dA-F]{6}/g,
  /\b(JSON|UTF|ISO|MB|AI|A4|mm|cm)\b/g,
  /(?<=[\d（]\s?)(in|m|yd)\b/g,
  // Pins, joins, division codes, and C for the circumference.
  /(?<![A-Za-z])([NSCJ]|[EULM](?=\d))(?![A-Za-z])/g,
];

/** The words in Latin letters that a Japanese text should not have. */
export const leftInEnglish = (text: string): string[] =>
  UNTRANSLATED.reduce((rest, pattern) => rest.replace(pattern, ' '), text).match(/[A-Za-z]+/g) ?? [];
