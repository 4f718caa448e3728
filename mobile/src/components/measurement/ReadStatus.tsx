import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { colors, space } from '@/theme';

interface Props {
  /** What is being read: "this measurement". */
  subject: string;
  /** Its `data` is `null` for a deleted measurement. */
  query: { data: unknown; isError: boolean; refetch(): void };
}

/** Stands in for what is still being read, could not be read or is gone. */
export function ReadStatus({ subject, query: { data, isError, refetch } }: Props) {
  return (
    <View style={styles.status}>
      {isError ? (
        <Notice text={`Could not read ${subject}.`} action={{ label: 'Try again', onPress: refetch }} />
      ) : data === null ? (
        <Text color="onDark">This measurement has been deleted.</Text>
      ) : (
        <ActivityIndicator accessible accessibilityLabel={`Reading ${subject}`} color={colors.onDark} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ status: { padding: space.l } });
