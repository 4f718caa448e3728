import { Fragment, useRef } from 'react';
import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { Icon } from '@/components/shared/Icon';
import { Text } from '@/components/shared/Text';
import { TOP_LEVEL } from '@/domain/library/wording';
import { controlState, space, touchTarget } from '@/theme';
import type { FolderPath } from '@/types/library';

interface Props {
  path: FolderPath;
  color?: 'ink' | 'onDark';
  onGo(folderId: string | null): void;
}

/** A path whose every step can be tapped. A long one scrolls, and starts at its end. */
export function Breadcrumbs({ path, color = 'ink', onGo }: Props) {
  const strip = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => strip.current?.scrollToEnd({ animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.steps}
    >
      {[{ id: null, name: TOP_LEVEL }, ...path].map(({ id, name }, level) => (
        <Fragment key={id ?? ''}>
          {level > 0 && <Icon name="chevron-right" color={color} size={20} />}
          <Pressable
            role="button"
            aria-label={`Go to ${name}`}
            onPress={() => onGo(id)}
            style={({ pressed }) => [styles.step, controlState(pressed)]}
          >
            <Text color={color} bold={level === path.length} numberOfLines={1} style={level < path.length && styles.up}>
              {name}
            </Text>
          </Pressable>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  steps: { alignItems: 'center' },
  step: {
    minWidth: touchTarget,
    maxWidth: 240,
    minHeight: touchTarget,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  up: { textDecorationLine: 'underline' },
});
