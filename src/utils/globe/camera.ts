import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { clamp } from '../collections';
import type { Vector } from '../geometry/vector';
import { blend, facing, HOME, HOME_POINT, turned } from './orientation';
import { dragged, MAX_ZOOM, MIN_ZOOM, type GlobeView, type ScreenPoint, type Size } from './projection';

/** A moving view that tells its listeners at most once a frame. */
export type GlobeCamera = {
  readonly getView: () => GlobeView;
  readonly subscribe: (listener: () => void) => () => void;
  readonly drag: (size: Size, from: ScreenPoint, to: ScreenPoint) => void;
  readonly zoomBy: (factor: number) => void;
  /** One step across the screen; each of the two is −1, 0 or 1. */
  readonly nudge: (right: number, down: number) => void;
  /** Also zooms out until the whole ball is in sight. */
  readonly face: (point: Vector) => void;
  readonly reset: () => void;
  readonly stop: () => void;
  readonly setReducedMotion: (isReduced: boolean) => void;
};

const HOME_VIEW: GlobeView = { orientation: HOME, zoom: 1 };
const GLIDE_MS = 320;
const NUDGE_ANGLE = Math.PI / 9;

export function createGlobeCamera(viewpoint: Vector = HOME_POINT): GlobeCamera {
  let target: GlobeView = { orientation: facing(viewpoint), zoom: 1 };
  const shown = createStore(() => target);
  let glide: { from: GlobeView; startedAt?: number } | null = null;
  let frame: number | null = null;
  let isMotionReduced = false;

  function onFrame(): void {
    // A glide starts with its first frame, so the render that asked for it neither eats into it nor is drawn twice.
    const now = performance.now();
    const share = glide ? (now - (glide.startedAt ??= now)) / GLIDE_MS : 1;
    if (glide && share < 1) {
      const eased = 1 - (1 - share) ** 3;
      const { orientation, zoom } = glide.from;
      frame = requestAnimationFrame(onFrame);
      if (share === 0) return;
      shown.setState({
        orientation: blend(orientation, target.orientation, eased),
        zoom: zoom + (target.zoom - zoom) * eased,
      });
    } else {
      [glide, frame] = [null, null];
      shown.setState(target);
    }
  }

  function moveTo(view: GlobeView, isGlide: boolean): void {
    // A glide to where the ball already is would redraw it twenty times for nothing.
    if (isGlide && view.zoom === target.zoom && shallow(view.orientation, target.orientation)) return;
    target = view;
    glide = isGlide && !isMotionReduced ? { from: shown.getState() } : null;
    frame ??= requestAnimationFrame(onFrame);
  }

  /** A touch catches the ball in mid-glide. */
  const held = (): GlobeView => (glide ? shown.getState() : target);

  return {
    getView: shown.getState,
    subscribe: shown.subscribe,
    drag: (size, from, to) => moveTo(dragged(held(), size, from, to), false),
    zoomBy: (factor) =>
      moveTo({ ...held(), zoom: clamp(held().zoom * (factor || 1), MIN_ZOOM, MAX_ZOOM) }, false),
    nudge: (right, down) =>
      moveTo({ ...target, orientation: turned(target.orientation, [down, right, 0], NUDGE_ANGLE) }, true),
    face: (point) => moveTo({ orientation: facing(point), zoom: Math.min(target.zoom, 1) }, true),
    reset: () => moveTo(HOME_VIEW, true),
    stop: () => {
      if (frame !== null) cancelAnimationFrame(frame);
      frame = null;
    },
    setReducedMotion: (isReduced) => void (isMotionReduced = isReduced),
  };
}
