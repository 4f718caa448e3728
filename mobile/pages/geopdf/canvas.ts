/** Kept in memory, not on the GPU: every pixel is read back, and a phone's GPU memory is the scarcer. */
export function createCanvas(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  return canvas.getContext('2d', { willReadFrequently: true })!;
}

/** iOS counts a canvas against the page's allowance until it is collected, unless it is emptied. */
export function freeCanvas({ canvas }: CanvasRenderingContext2D): void {
  canvas.width = canvas.height = 0;
}
