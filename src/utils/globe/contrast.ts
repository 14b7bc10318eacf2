// WCAG 2's relative luminance and contrast ratio, for colours written as #RRGGBB.

function luminanceOf(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** From 1 for the same lightness to 21 for black on white. */
export function contrastOf(a: string, b: string): number {
  const [first, second] = [a, b].map((hex) => luminanceOf(hex) + 0.05);
  return Math.max(first / second, second / first);
}
