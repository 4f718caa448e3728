// The browser keeps the tiles that it has shown in its HTTP cache, which the backend's reply to a deletion empties.

/** The browser's map draws its grid itself. */
export const gridFile = (): undefined => undefined;

export const baseTileFolder = (): undefined => undefined;

export const eraseBaseTiles = async (): Promise<void> => undefined;
