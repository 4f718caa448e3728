import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useSettings } from '@/contexts/SettingsContext';
import { longClosingM, type Finished } from '@/domain/draft/finish';
import { formatCutOut, formatNotWalked } from '@/domain/draft/wording';
import { formatAreaDetail, formatCount, formatLength, formatSize } from '@/domain/units';
import { useEndAtClosure } from '@/hooks/map/useEndAtClosure';

/** The figures about to be saved, and whatever in them was not walked or is not plain to see. */
export function SaveSummary({ result }: { result: Finished }) {
  const { units } = useSettings().settings;
  const { figures, crossings } = result;
  const closure = useEndAtClosure();
  const closingM = closure ? null : longClosingM(result);
  const cutOut = formatCutOut(figures, units);
  const facts = [
    formatAreaDetail(figures, units),
    figures.perimeterM !== null && `Perimeter ${formatLength(figures.perimeterM, units)}`,
    formatCount(figures.pointCount, 'point'),
    formatNotWalked(figures, units),
    crossings.length > 0 && 'crosses itself',
  ];
  return (
    <>
      {!!cutOut && <Text size="detail" bold>{`${cutOut} = ${formatSize(figures, units)} net`}</Text>}
      <Text size="detail">{facts.filter(Boolean).join(' · ')}</Text>
      {closure && <Notice stacked text="The walk came back to its start, and then went on." action={closure} />}
      {result.leftOut && (
        <Notice text="A stretch of GPS positions was left out as impossible. Check the line on the map." />
      )}
      {!!result.cutoutWarning && <Notice text={result.cutoutWarning} />}
      {result.dropsCutouts && <Notice text="A distance is saved without the cut-outs." />}
      {closingM !== null && (
        <Notice text={`The walk ends ${formatLength(closingM, units)} from its start. A straight edge closes it.`} />
      )}
    </>
  );
}
