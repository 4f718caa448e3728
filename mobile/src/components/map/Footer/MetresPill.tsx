import { Pill } from '@/components/shared/Pill';
import { useSettings } from '@/contexts/SettingsContext';
import { formatShortLength } from '@/domain/units';

interface Props {
  label: string;
  metres: number | null | undefined;
  decimals?: number;
  warn?: boolean;
}

/** An elevation or an accuracy, or a dash while it is unknown. */
export function MetresPill({ label, metres, decimals, warn }: Props) {
  const { units } = useSettings().settings;
  return <Pill label={label} warn={warn} value={metres == null ? '–' : formatShortLength(metres, units, decimals)} />;
}
