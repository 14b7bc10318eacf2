export const PAPERS = ['letter', 'a4'] as const;
export type Paper = (typeof PAPERS)[number];

export const MARGIN_MM = 10;

/** Landscape. */
export const PAPER_SIZES: Record<
  Paper,
  { readonly name: string; readonly widthMm: number; readonly heightMm: number }
> = {
  letter: { name: 'US Letter', widthMm: 279.4, heightMm: 215.9 },
  a4: { name: 'A4', widthMm: 297, heightMm: 210 },
};

/** Unicode CLDR's US-Letter regions, and the other United States territories. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE AS GU MP VI'.split(' ');

export const paperOfRegion = (region: string | null): Paper =>
  LETTER_REGIONS.includes(region?.toUpperCase() ?? '') ? 'letter' : 'a4';
