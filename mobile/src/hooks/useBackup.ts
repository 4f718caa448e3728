import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useAccount } from '@/contexts/AccountContext';
import { useLibraryQuery } from '@/hooks/library/useLibraryQuery';
import { backupFileName, readLastBackup, shareBackup } from '@/services/backup/shareBackup';
import { readSizeBytes } from '@/services/storage/database';
import { explain } from '@/utils/refusal';

const FAILED = 'The backup could not be made. Check that the device has free space, then try again.';

type BackupState =
  { step: 'working'; percent: number } | { step: 'done'; lines: string[] } | { step: 'failed'; message: string };

/** Makes a backup and opens the share sheet, once for each mount. Unmounting cancels. */
export function useBackup(): BackupState & { name: string } {
  const account = useAccount();
  const [name] = useState(backupFileName);
  const [percent, setPercent] = useState(0);
  const [ending, setEnding] = useState<BackupState>();

  useEffect(() => {
    let mounted = true;
    function onProgress(share: number) {
      if (!mounted) throw new Error('Cancelled');
      setPercent(Math.floor(100 * share));
    }
    shareBackup(account, onProgress).then(
      (lines) => setEnding({ step: 'done', lines }),
      (error) => mounted && setEnding({ step: 'failed', message: explain(error, FAILED) }),
    );
    return () => void (mounted = false);
  }, [account]);

  return { name, ...(ending ?? { step: 'working', percent }) };
}

export const useLastBackup = () => useLibraryQuery(['lastBackup'], readLastBackup);

/** Android stops its own backup of an app at 25 MB, without a word. This leaves room for the settings. */
const ANDROID_QUOTA_BYTES = 24.5 * 2 ** 20;

export const usePastSystemQuota = (): boolean =>
  (useLibraryQuery(['size'], readSizeBytes, { enabled: Platform.OS === 'android', steady: true }).data ?? 0) >
  ANDROID_QUOTA_BYTES;
