import { useMemo, useState } from 'react';
import { previewOf } from '@/domain/map/previewOf';
import { useShapeParts } from '@/hooks/useShape';
import { useCompletedParts } from '@/hooks/useTerrain';
import type { Measurement } from '@/types/measurement';
import { EditActions, EditSheet, type Edit } from './EditActions';
import { FactsCard } from './FactsCard';
import { FieldLinks } from './FieldLinks';
import { MainActions } from './MainActions';
import { PointList } from './PointList';
import { Preview } from './Preview';
import { ReadStatus } from './ReadStatus';

/** The stored figures and the actions do not wait for the points. */
export function MeasurementDetail({ measurement }: { measurement: Measurement }) {
  const { id, name, shapeId, kind, method } = measurement;
  const stored = useShapeParts(shapeId);
  const parts = useCompletedParts(shapeId, stored.data);
  const preview = useMemo(
    () => stored.data?.[0] && previewOf({ kind, method }, stored.data),
    [kind, method, stored.data],
  );
  const [edit, setEdit] = useState<Edit | null>(null);
  return (
    <>
      <PointList parts={parts}>
        <Preview preview={preview} status={<ReadStatus subject="the points" query={stored} />} />
        <FactsCard measurement={measurement} crossed={!!preview?.crossings.length} />
        <FieldLinks id={id} name={name} bounds={preview?.fit} />
        <EditActions id={id} onEdit={setEdit} />
      </PointList>
      <MainActions measurement={measurement} />
      {/* Outside the list, which would otherwise take the sheet's taps and scrolling for its own. */}
      {edit && <EditSheet edit={edit} measurement={measurement} onClose={() => setEdit(null)} />}
    </>
  );
}
