import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A warning or a failure, with what can be done about it. */
export function Notice({ text, icon = 'warning-amber', action }: Props) {
  return (
    <View style={styles.notice}>
      <Icon name={icon} />
      <Text role="alert" size="detail" bold style={styles.text}>
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    borderRadius: radius,
    backgroundColor: colors.warning,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
