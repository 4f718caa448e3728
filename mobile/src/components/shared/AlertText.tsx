import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** Text that a screen reader speaks when it appears. Browsers speak an alert; phones speak only what is announced. */
export function AlertText({ text, ...look }: { text: string } & ComponentProps<typeof Text>) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <Text role="alert" size="detail" {...look}>
      {text}
    </Text>
  );
}
