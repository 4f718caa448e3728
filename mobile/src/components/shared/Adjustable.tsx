import { View, type ViewProps } from 'react-native';

interface Props extends Pick<ViewProps, 'children' | 'style' | 'onLayout'> {
  label: string;
  /** A whole number from 0 to `max`. */
  value: number;
  max: number;
  step: number;
  /** The value as it is spoken. */
  valueText: string;
  onChange(value: number): void;
}

/** Lets a screen reader, and a browser's keyboard, set a value that its children let a finger set. */
export function Adjustable({ label, value, max, step, valueText, onChange, ...view }: Props) {
  const [up, down] = [Math.min(max, value + step), Math.max(0, value - step)];
  const byKey: Record<string, number> = {
    ArrowRight: up,
    ArrowUp: up,
    ArrowLeft: down,
    ArrowDown: down,
    Home: 0,
    End: max,
  };
  const keyboard = {
    tabIndex: 0 as const,
    onKeyDown(event: { key: string; preventDefault(): void }) {
      const next = byKey[event.key];
      if (next === undefined) return;
      event.preventDefault();
      onChange(next);
    },
  };
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => onChange(nativeEvent.actionName === 'increment' ? up : down)}
      {...keyboard}
      {...view}
    />
  );
}
