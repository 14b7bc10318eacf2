export const PAPERS = ['letter', 'a4'] as const;
export type Paper = (typeof PAPERS)[number];

export const MARGIN_MM = 10;

/** Landscape. */
export const PAPER_SIZES: Record<Paper, { readonly widthMm: number; readonly heightMm: number }> = {
  letter: { widthMm: 279.4, heightMm: 215.9 },
  a4: { widthMm: 297, heightMm: 210 },
};

/** Much of the Americas, the Philippines and the United States' territories. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE AS GU MP VI'.split(' ');

export const paperOfRegion = (region: string | null): Paper =>
  LETTER_REGIONS.includes(region?.toUpperCase() ?? '') ? 'letter' : 'a4';

export const otherPaperThan = (paper: Paper): Paper => (paper === 'a4' ? 'letter' : 'a4');
