import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { AlertText } from './AlertText';
import { Button } from './Button';
import { Page } from './Page';

/** A whole screen for a failure that leaves nothing else to show. */
export function Trouble({ text, onRetry }: { text: string; onRetry(): void }) {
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
