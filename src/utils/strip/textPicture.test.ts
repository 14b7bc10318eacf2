import { inkedPng } from '../../../testing/fonts';
import { pictureOf } from './textPicture';

test('a picture is cropped to its ink, and knows its size and baseline', async () => {
  const picture = await pictureOf('국', async () => inkedPng({ left: 30, right: 60, top: 8, bottom: 18 }));
  expect(picture).toMatchObject({ width: 30, height: 10, pixelsPerEm: 10, ascentEms: expect.closeTo(0.8) });
  expect(new Set(picture.greys)).toEqual(new Set([0]));
});

test('ink that may have been cut off is drawn again on a wider canvas', async () => {
  const drawText = jest.fn(async ({ widthEms }) =>
    inkedPng({ left: widthEms < 10 ? 0 : 20, right: 70, top: 8, bottom: 18 }),
  );
  expect(await pictureOf('﷽', drawText)).toMatchObject({ width: 50 });
  expect(drawText).toHaveBeenCalledTimes(2);
});

test('a blank canvas is no picture', async () => {
  expect(await pictureOf('국', async () => inkedPng({ left: 0, right: 0, top: 0, bottom: 0 }))).toBeNull();
});
