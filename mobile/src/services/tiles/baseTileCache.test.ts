import { deleteAsync } from 'expo-file-system/legacy';
import { baseTileFolder, eraseBaseTiles } from './baseTileCache';

jest.mock('expo-file-system', () => ({ Paths: { cache: 'file:///cache', join: (...parts) => parts.join('/') } }));
jest.mock('expo-file-system/legacy', () => ({ deleteAsync: jest.fn() }));

test('erasing takes the folder that holds the tiles of every revision', async () => {
  await eraseBaseTiles();
  expect(deleteAsync).toHaveBeenCalledWith('file:///cache/base-tiles', { idempotent: true });
  expect(['a', 'b'].map(baseTileFolder)).toEqual(['file:///cache/base-tiles/a', 'file:///cache/base-tiles/b']);
});
