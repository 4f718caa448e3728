import { Component, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAccountActions } from '@/contexts/AccountContext';
import { space } from '@/theme';
import { explain } from '@/utils/refusal';
import { AlertText } from './AlertText';
import { Button } from './Button';
import { Page } from './Page';

/** A whole screen for a failure that leaves nothing else to show. */
function Trouble({ text, onRetry }: { text: string; onRetry(): void }) {
  return (
    <Page title="Field Mapping">
      <View style={styles.body}>
        <AlertText text={text} size="body" color="onDark" />
        <Button label="Try again" look="light" onPress={onRetry} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ body: { gap: space.l, padding: space.l } });

/** Keeps a fault in a screen from ending the process, and with it a walk that is being recorded. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    if (!this.state.failed) return this.props.children;
    const retry = () => this.setState({ failed: false });
    return <Trouble text="Something went wrong on this screen. Your records are safe." onRetry={retry} />;
  }
}

const IN_BROWSER =
  'Field Mapping is open in another tab or window, was still closing, or has no storage in this browser. Close any other one and try again.';
const ON_PHONE = 'Your records could not be opened. Nothing was changed: free some space and try again.';

export function UnopenedRecords({ error }: { error: unknown }) {
  const { restore } = useAccountActions();
  // The browser's SQLite worker cannot open its files a second time.
  const [text, retry] = Platform.OS === 'web' ? [IN_BROWSER, () => window.location.reload()] : [ON_PHONE, restore];
  return <Trouble text={explain(error, text)} onRetry={retry} />;
}
