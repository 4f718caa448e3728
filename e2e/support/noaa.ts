import { startNoaaMock } from '../../server/conditions/test/noaaMock';
import { removeFolder, startBackend, tempFolder } from './backend';

/** A backend of its own, with its real sources pointed at a mock of NOAA and an empty folder of stations. */
export async function startBackendWithNoaa() {
  const noaa = await startNoaaMock();
  const ismrDir = tempFolder();
  const backend = await startBackend({ SWPC_URL: noaa.url, NOMADS_URL: noaa.url, ISMR_DIR: ismrDir });
  return {
    noaa,
    ismrDir,
    url: backend.url,
    async stop() {
      await backend.stop();
      await noaa.close();
      removeFolder(ismrDir);
    },
  };
}
