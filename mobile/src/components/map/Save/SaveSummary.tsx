import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { longClosingM, type Finished } from '@/domain/draft/draft';
import { formatAreaDetail, formatCount, formatLength } from '@/domain/units';

/** The figures about to be saved, and whatever in them was not walked or is not plain to see. */
export function SaveSummary({ result }: { result: Finished }) {
  const { units } = useSettings().settings;
  const { figures, crossings } = result;
  const closingM = longClosingM(result);
  const facts = [
    formatAreaDetail(figures, units),
    formatCount(figures.pointCount, 'point'),
    figures.bridgedM > 0 && `${formatLength(figures.bridgedM, units)} bridged in straight lines`,
    crossings.length > 0 && 'crosses itself',
  ];
  return (
    <>
      <Text size="detail">{facts.filter(Boolean).join(' · ')}</Text>
      {closingM !== null && (
        <Notice text={`The walk ends ${formatLength(closingM, units)} from its start. A straight edge closes it.`} />
      )}
    </>
  );
}
