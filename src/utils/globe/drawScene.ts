import { placeMarkers, placeTags, type PlacedMarker, type PlacedTag, type WrittenTag } from './labels';
import { arcPath, arrowPath, circlePaths, dotsPath } from './paths';
import { pinRadiusOf, projectionOf, type GlobeView, type Projection, type Size } from './projection';
import type { Layer, LineStyle, Scene } from './scene';

export type DrawnLayer = { readonly style: LineStyle; readonly near: string; readonly far: string };

export type DrawnScene = {
  readonly layers: readonly DrawnLayer[];
  readonly markers: readonly PlacedMarker[];
  readonly tags: readonly PlacedTag[];
};

export function drawLayer(projection: Projection, layer: Layer, pinRadius: number): DrawnLayer {
  let near = '';
  let far = '';
  for (const normal of layer.circles ?? []) {
    const halves = circlePaths(projection, normal);
    near += halves[0];
    far += halves[1];
  }
  for (const [from, to] of layer.arcs ?? []) near += arcPath(projection, from, to);
  for (const { point, move } of layer.arrows ?? []) near += arrowPath(projection, point, move, pinRadius);
  return { style: layer.style, near: near + dotsPath(projection, layer.dots ?? []), far };
}

/** `tags` are the scene's, written out once and not on every frame. */
export function drawScene(
  scene: Scene,
  tags: readonly WrittenTag[],
  view: GlobeView,
  size: Size,
): DrawnScene {
  const projection = projectionOf(view, size);
  const pinRadius = pinRadiusOf(size);
  const markers = placeMarkers(projection, scene.markers, pinRadius);
  return {
    layers: scene.layers.map((layer) => drawLayer(projection, layer, pinRadius)),
    markers,
    tags: placeTags(projection, tags, markers, pinRadius),
  };
}
