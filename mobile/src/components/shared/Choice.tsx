import SegmentedControl from '@react-native-segmented-control/segmented-control';
import { colors, fonts, fontSizes, touchTarget } from '@/theme';

interface Props<Value extends string> {
  /** Each value with its label, in the order shown. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
  disabled?: boolean;
}

const label = { color: colors.ink, fontSize: fontSizes.detail, fontWeight: 'normal' } as const;

export function Choice<Value extends string>({ options, value, onChange, disabled }: Props<Value>) {
  const values = Object.keys(options) as Value[];
  return (
    <SegmentedControl
      values={values.map((each) => options[each])}
      selectedIndex={values.indexOf(value)}
      onChange={({ nativeEvent }) => onChange(values[nativeEvent.selectedSegmentIndex] ?? value)}
      enabled={!disabled}
      appearance="light"
      backgroundColor={colors.rule}
      tintColor={colors.field}
      fontStyle={{ ...label, fontFamily: fonts.regular }}
      activeFontStyle={{ ...label, fontFamily: fonts.bold }}
      style={{ height: touchTarget }}
    />
  );
}
