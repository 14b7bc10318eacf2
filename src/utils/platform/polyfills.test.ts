import './polyfills';
import { PDFDocument, PDFStream } from '@cantoo/pdf-lib';
import { inkedPng, loadFontFromDisk, shippedLettering } from '../../../testing/fonts';
import { english } from '../../../testing/words';
import { layOutSheet } from '../strip/sheet';
import { writePdf } from '../strip/writePdf';

/** The fonts and pictures that the file embeds. */
async function embeddedFor(name, lettering) {
  const sheet = layOutSheet({ name, division: 'C10', circumferenceMm: 400, paper: 'a4', scale: 1 }, english);
  const { bytes } = await writePdf(sheet, { ...shippedLettering, ...lettering });
  const pdf = await PDFDocument.load(bytes);
  expect(pdf.getPageCount()).toBe(1);
  const file = pdf.context
    .enumerateIndirectObjects()
    .map(([, object]) => String(object instanceof PDFStream ? object.dict : object))
    .join();
  return file.match(/(?<=\/FontName \/\S*)(Zen|IBM)|(?<=\/Subtype \/)Image/g) ?? [];
}

test('when a font cannot be loaded the device draws the name, once for the whole sheet', async () => {
  const loadFont = () => Promise.reject(new Error('No file'));
  const drawText = async () => inkedPng({ left: 45, right: 55, top: 8, bottom: 17 });
  expect(await embeddedFor('菊', { loadFont, drawText })).toEqual(['Image']);
});

test('on a tablet’s runtime, each font is loaded and embedded only when the name needs it', async () => {
  const loadFont = jest.fn(loadFontFromDisk);
  expect(await embeddedFor('Café', { loadFont })).toEqual([]);
  expect(await embeddedFor('Kyōto', { loadFont })).toEqual(['IBM']);
  expect(loadFont.mock.calls).toEqual([['latin']]);
  expect((await embeddedFor('菊の手まり ō', { loadFont })).sort()).toEqual(['IBM', 'Zen']);
});
