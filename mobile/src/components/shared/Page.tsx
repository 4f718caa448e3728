import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, space, touchTarget } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  /** Given by a screen that lies over the tabs, which then also keeps clear of the home bar. */
  onBack?(): void;
  actions?: ReactNode;
  /** Gives the children the whole screen. */
  bare?: boolean;
  children: ReactNode;
}

/** A navy screen with its title bar. */
export function Page({ title, onBack, actions, bare, children }: Props) {
  return (
    <SafeAreaView edges={bare ? [] : onBack ? undefined : ['top', 'left', 'right']} style={styles.page}>
      {!bare && (
        <View style={[styles.bar, !onBack && styles.indented]}>
          {onBack && <IconButton icon="arrow-back" label="Back" look="onDark" onPress={onBack} />}
          <Text
            role="heading"
            size={onBack ? 'heading' : 'title'}
            color="onDark"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
      )}
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { minHeight: touchTarget + space.s, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  indented: { paddingLeft: space.l },
  title: { flex: 1, minWidth: 0 },
});
