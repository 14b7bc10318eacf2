import { NORTH } from '../geometry/vector';
import { createGlobeCamera } from './camera';
import { facing } from './orientation';

jest.useFakeTimers();

test('a glide that waits long for its first frame is still seen whole, and draws nothing twice', () => {
  const frames = [];
  jest.spyOn(globalThis, 'requestAnimationFrame').mockImplementation((onFrame) => frames.push(onFrame));
  const frameAfter = (ms) => {
    jest.advanceTimersByTime(ms);
    frames.shift()();
  };
  const camera = createGlobeCamera();
  const draw = jest.fn();
  camera.subscribe(draw);
  camera.face(NORTH);
  frameAfter(1000);
  expect(draw).not.toHaveBeenCalled();
  while (frames.length > 0) frameAfter(16);
  expect(draw).toHaveBeenCalledTimes(320 / 16);
  expect(camera.getView().orientation).toEqual(facing(NORTH));
});
