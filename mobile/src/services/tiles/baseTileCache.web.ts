// The browser keeps tiles in its own HTTP cache, which a page can neither name nor erase.

export const baseTileFolder = (): undefined => undefined;

export const eraseBaseTiles = async (): Promise<void> => undefined;
