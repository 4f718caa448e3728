import { IconButton } from '@/components/shared/IconButton';
import { useMapTool } from '@/contexts/MapToolContext';
import { countBetween, type Selection } from '@/domain/draft/selection';
import { ringAt, sameRing } from '@/domain/geodesy/parts';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { FooterButton, FooterRow } from './FooterRow';

/** What can be done with one selected point, or with the stretch between two. */
export function SelectionButtons({ selection }: { selection: Selection }) {
  const {
    sketch,
    actions: { edit, select },
  } = useMapTool();
  const { ring, indexes, outer } = selection;
  const index = indexes[0]!;
  const deselect = () => select(null);
  useAndroidBack(deselect);
  return (
    <FooterRow>
      <IconButton icon="arrow-back" label="Deselect" onPress={deselect} />
      {indexes.length === 1 ? (
        <>
          <FooterButton label="Remove vertex" onPress={() => edit({ type: 'remove', ring, index })} />
          {ring.ring > 0 && !sameRing(ring, sketch.open) ? (
            <FooterButton label="Remove cut-out" onPress={() => edit({ type: 'removeRing', ring })} />
          ) : (
            <FooterButton
              label="Remove all after"
              disabled={index === ringAt(sketch.parts, ring).length - 1}
              onPress={() => edit({ type: 'removeAfter', ring, index })}
            />
          )}
        </>
      ) : (
        <>
          <FooterButton label="Other way" onPress={() => select({ ...selection, outer: !outer })} />
          <FooterButton
            label="Remove between"
            disabled={countBetween(sketch.parts, selection) === 0}
            onPress={() => edit({ type: 'removeBetween', selection })}
          />
        </>
      )}
    </FooterRow>
  );
}
