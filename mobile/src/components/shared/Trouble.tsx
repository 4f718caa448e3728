import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Button } from './Button';
import { Page } from './Page';
import { Text } from './Text';

/** A whole screen for a failure that leaves nothing else to show. */
export function Trouble({ text, onRetry }: { text: string; onRetry(): void }) {
  return (
    <Page title="Field Mapping">
      <View style={styles.body}>
        <Text role="alert" color="onDark">
          {text}
        </Text>
        <Button label="Try again" look="light" onPress={onRetry} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ body: { gap: space.l, padding: space.l } });
