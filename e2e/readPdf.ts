// Reads a finished PDF with pdf.js, which shares no code with the writer. Lengths are mm from the top left.

type Point = { x: number; y: number };
export type PdfPath = { points: Point[]; isFilled: boolean; isCurved: boolean; isDashed: boolean };
export type PdfText = Point & { text: string };
export type PdfPicture = { widthMm: number; heightMm: number };
export type PdfContent = {
  pages: number;
  widthMm: number;
  heightMm: number;
  paths: PdfPath[];
  texts: PdfText[];
  operators: Set<string>;
  /** Every colour that is set, as hex. */
  colors: Set<string>;
  /** The size of a picture each time that it is painted. */
  pictures: PdfPicture[];
  title: unknown;
  preferences: unknown;
};

const MM_PER_POINT = 25.4 / 72;
/** How many numbers follow each of pdf.js's drawing codes: move, line, cubic, quadratic, close. */
const NUMBERS_AFTER = [2, 2, 6, 4, 0];

export async function readPdf(bytes: Uint8Array): Promise<PdfContent> {
  const { getDocument, OPS } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const page = await pdf.getPage(1);
  const [, , width, height] = page.view;
  const toMm = (x: number, y: number): Point => ({ x: x * MM_PER_POINT, y: (height - y) * MM_PER_POINT });
  const { fnArray, argsArray } = await page.getOperatorList();

  const paths: PdfPath[] = [];
  const colors = new Set<string>();
  const pictures: PdfPicture[] = [];
  let isDashed = false;
  let matrix = [1, 0, 0, 1];
  fnArray.forEach((operator, at) => {
    if (operator === OPS.setDash) isDashed = argsArray[at][0].length > 0;
    if (operator === OPS.setFillRGBColor || operator === OPS.setStrokeRGBColor) colors.add(argsArray[at][0]);
    if (operator === OPS.transform) matrix = argsArray[at];
    if (operator === OPS.paintImageXObject)
      pictures.push({ widthMm: matrix[0] * MM_PER_POINT, heightMm: matrix[3] * MM_PER_POINT });
    if (operator !== OPS.constructPath) return;
    const [paint, [data]] = argsArray[at];
    const path: PdfPath = { points: [], isFilled: paint === OPS.fill, isCurved: false, isDashed };
    for (let cursor = 0; cursor < data.length; cursor += 1 + NUMBERS_AFTER[data[cursor]]) {
      const count = NUMBERS_AFTER[data[cursor]];
      if (count > 0) path.points.push(toMm(data[cursor + count - 1], data[cursor + count]));
      path.isCurved ||= count > 2;
    }
    paths.push(path);
  });

  const { items } = await page.getTextContent();
  const content: PdfContent = {
    pages: pdf.numPages,
    widthMm: width * MM_PER_POINT,
    heightMm: height * MM_PER_POINT,
    paths,
    colors,
    pictures,
    texts: items.flatMap((item) =>
      'str' in item ? [{ text: item.str, ...toMm(item.transform[4], item.transform[5]) }] : [],
    ),
    operators: new Set(Object.entries(OPS).flatMap(([name, code]) => (fnArray.includes(code) ? [name] : []))),
    title: ((await pdf.getMetadata()).info as { Title?: string }).Title,
    preferences: await pdf.getViewerPreferences(),
  };
  await pdf.destroy();
  return content;
}

export const textOf = ({ texts }: PdfContent): string => texts.map(({ text }) => text).join('');

/** Whether one level stroke is this long, to 0.01 mm. */
export const hasStrokeOf = (lengthMm: number, { paths }: PdfContent): boolean =>
  paths.some(({ points: [a, b, more] }) => !more && a.y === b.y && Math.abs(b.x - a.x - lengthMm) < 0.01);
