import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { useId, useState } from 'react';
import { colors, fonts, fontSizes, touchTarget } from '@/theme';
import { acceptTap } from '@/utils/doubleTap';

declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    /** Missing from the library's types. On Android it is what a screen reader speaks, in place of "0" and "1". */
    testIDS?: string[];
  }
}

interface Props<Value extends string> {
  /** Each value with its label, in the order shown. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

const label = { color: colors.ink, fontSize: fontSizes.detail, fontWeight: 'normal' } as const;

export function Choice<Value extends string>({ options, value, onChange }: Props<Value>) {
  const values = Object.keys(options) as Value[];
  const labels = values.map((each) => options[each]);
  const id = useId();
  // iOS moves its highlight before it tells us, so after an ignored tap the control is mounted again.
  const [ignoredTaps, setIgnoredTaps] = useState(0);
  const choose = (index: number) =>
    acceptTap(id) ? onChange(values[index] ?? value) : setIgnoredTaps(ignoredTaps + 1);
  return (
    <SegmentedControl
      key={ignoredTaps}
      values={labels}
      testIDS={labels}
      selectedIndex={values.indexOf(value)}
      onChange={({ nativeEvent }) => choose(nativeEvent.selectedSegmentIndex)}
      appearance="light"
      backgroundColor={colors.rule}
      tintColor={colors.field}
      fontStyle={{ ...label, fontFamily: fonts.regular }}
      activeFontStyle={{ ...label, fontFamily: fonts.bold }}
      style={{ height: touchTarget }}
    />
  );
}
