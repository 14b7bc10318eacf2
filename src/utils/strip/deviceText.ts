// Text that no shipped font can set is drawn by the device in its own fonts, and printed as a picture.

/** The canvas that the device draws on, in ems. It is centred there, with room for tall and deep scripts. */
export const CANVAS = { heightEms: 2.6, baselineEms: 1.6 };

export type TextToDraw = { readonly text: string; readonly widthEms: number };

/** Gives a PNG in base64, or null if the device could not draw it. */
export type DrawText = (request: TextToDraw) => Promise<string | null>;
