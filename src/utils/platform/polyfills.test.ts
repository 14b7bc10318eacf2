import './polyfills';
import { PDFDocument } from '@cantoo/pdf-lib';
import { loadFontFromDisk } from '../../../testing/fonts';
import { layOutSheet } from '../strip/sheet';
import { writePdf } from '../strip/writePdf';

async function fontsIn(name, loadFont) {
  const bytes = await writePdf(
    layOutSheet({ name, division: 'C10', circumferenceMm: 400, paper: 'a4', scale: 1 }),
    loadFont,
  );
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(1);
  return (
    Buffer.from(bytes)
      .toString('latin1')
      .match(/(?<=\/FontName \/\S*)(Zen|IBM)/g) ?? []
  );
}

test('a font that cannot be loaded does not stop the strip', async () => {
  expect(await fontsIn('菊', () => Promise.reject(new Error('No file')))).toEqual([]);
});

test('on a tablet’s runtime, each font is loaded and embedded only when the name needs it', async () => {
  const loadFont = jest.fn(loadFontFromDisk);
  expect(await fontsIn('Café', loadFont)).toEqual([]);
  expect(await fontsIn('Kyōto', loadFont)).toEqual(['IBM']);
  expect(loadFont.mock.calls).toEqual([['latin']]);
  expect(await fontsIn('菊の手まり ō', loadFont)).toEqual(['IBM', 'Zen']);
});
