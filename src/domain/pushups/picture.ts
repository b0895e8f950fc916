export const BYTES_PER_PIXEL = 4;

/** An upright picture. `pixels` holds row-major RGBA bytes without row padding. */
export type Picture = { width: number; height: number; pixels: Uint8Array };
