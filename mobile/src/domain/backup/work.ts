// Rough costs for the progress bar, each as the bytes that could be copied in the same time.

export const FILE_WORK = 40_000;

export const fileWork = ({ sizeBytes }: { sizeBytes: number }): number => FILE_WORK + sizeBytes;

export const shapeWork = ({ pointCount }: { pointCount: number }): number => 20_000 + 1000 * pointCount;
