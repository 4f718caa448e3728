import { Fragment, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Control } from '@/components/shared/Control';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { endOf } from '@/domain/library/folderTree';
import { TOP_LEVEL } from '@/domain/library/wording';
import { space, touchTarget } from '@/theme';
import type { FolderPath } from '@/types/library';

interface Props {
  path: FolderPath;
  color?: 'ink' | 'onDark';
  onGo(folderId: string | null): void;
}

/** A path whose every step can be tapped. A long one scrolls and starts at its end, while the top level stays in view. */
export function Breadcrumbs({ path, color = 'ink', onGo }: Props) {
  const strip = useRef<ScrollView>(null);

  function step(id: string | null, name: string) {
    const last = id === endOf(path);
    return (
      <Control aria-label={`Go to ${name}`} onPress={() => onGo(id)} style={styles.step}>
        <Text color={color} bold={last} numberOfLines={1} style={!last && styles.up}>
          {name}
        </Text>
      </Control>
    );
  }

  return (
    <View style={styles.path}>
      {step(null, TOP_LEVEL)}
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
        contentContainerStyle={styles.steps}
      >
        {path.map(({ id, name }) => (
          <Fragment key={id}>
            <Icon name="chevron-right" color={color} size={20} />
            {step(id, name)}
          </Fragment>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  path: { flexDirection: 'row', gap: space.xs },
  steps: { alignItems: 'center' },
  step: {
    minWidth: touchTarget,
    maxWidth: 176,
    minHeight: touchTarget,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  up: { textDecorationLine: 'underline' },
});
