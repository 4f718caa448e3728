/** Kept in memory, not on the GPU: every pixel is read back, and a phone has little GPU memory. */
export function createCanvas(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  return canvas.getContext('2d', { willReadFrequently: true })!;
}

/** iOS limits the memory of a page's canvases, and frees one's share at once only if it is emptied. */
export function freeCanvas({ canvas }: CanvasRenderingContext2D): void {
  canvas.width = canvas.height = 0;
}
