import { Platform } from 'react-native';
import { useAccountActions } from '@/contexts/AccountContext';
import { explain } from '@/utils/refusal';
import { Trouble } from './Trouble';

const IN_BROWSER =
  'Field Mapping is open in another tab or window, was still closing, or has no storage in this browser. Close any other one and try again.';
const ON_PHONE = 'Your records could not be opened. Nothing was changed: free some space and try again.';

export function UnopenedRecords({ error }: { error: unknown }) {
  const { restore } = useAccountActions();
  // The browser's SQLite worker cannot open its files a second time.
  const [text, retry] = Platform.OS === 'web' ? [IN_BROWSER, () => window.location.reload()] : [ON_PHONE, restore];
  return <Trouble text={explain(error, text)} onRetry={retry} />;
}
