import { RobotoSlab_400Regular } from '@expo-google-fonts/roboto-slab/400Regular';
import { RobotoSlab_700Bold } from '@expo-google-fonts/roboto-slab/700Bold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ImportSheet } from '@/components/import/ImportSheet';
import { OnceUncovered } from '@/components/modals/SheetStack';
import { RefusedDeletion } from '@/components/settings/DeletionSheet';
import { ErrorBoundary, UnopenedRecords } from '@/components/shared/Trouble';
import { AccountProvider, useSession } from '@/contexts/AccountContext';
import { DraftProvider } from '@/contexts/DraftContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { SettingsProvider } from '@/contexts/SettingsContext';
import { UndoProvider } from '@/contexts/UndoContext';
import { useGeoPdfSweep } from '@/hooks/geopdf/useLayers';
import { useIncomingFile, type IncomingFile } from '@/hooks/import/useImport';
import { fonts } from '@/theme';
import { watchTouches } from '@/utils/doubleTap';
import { Navigation } from './Navigation';
import { SignInScreen } from './SignInScreen';

const FONT_FILES = { [fonts.regular]: RobotoSlab_400Regular, [fonts.bold]: RobotoSlab_700Bold, ...MaterialIcons.font };

void preventAutoHideAsync();

/** Imports a file from another app into the Library's top level. */
function IncomingImport({ file, onDone }: IncomingFile) {
  return (
    <OnceUncovered>
      <ImportSheet key={file.uri} folderId={null} picked={file} onClose={onDone} />
    </OnceUncovered>
  );
}

function Content() {
  const session = useSession();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const ready = session.status !== 'loading' && (fontsLoaded || fontError !== null);
  const incoming = useIncomingFile();
  useGeoPdfSweep();
  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  if (session.status === 'unreadable') return <UnopenedRecords error={session.error} />;
  if (session.status === 'signedOut') return <SignInScreen />;
  return (
    <QueryProvider key={session.account}>
      <StatusBar style="light" />
      <SettingsProvider>
        <DraftProvider>
          <UndoProvider>
            <Navigation>
              {incoming && <IncomingImport {...incoming} />}
              <RefusedDeletion />
            </Navigation>
          </UndoProvider>
        </DraftProvider>
      </SettingsProvider>
    </QueryProvider>
  );
}

export function App() {
  return (
    <GestureHandlerRootView {...watchTouches}>
      <SafeAreaProvider>
        <ErrorBoundary>
          <AccountProvider>
            <Content />
          </AccountProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
