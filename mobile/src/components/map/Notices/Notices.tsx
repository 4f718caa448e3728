import type { ReactNode } from 'react';
import { useDraft } from '@/contexts/DraftContext';
import { useMapTool, useToolShape } from '@/contexts/MapToolContext';
import { crossesAsDrawn } from '@/domain/draft/liveShape';
import { keptSets } from '@/domain/tiles/keptAreas';
import { useEndAtClosure } from '@/hooks/map/useEndAtClosure';
import { useKeptAreas } from '@/hooks/map/useKeptAreas';
import { useTileInfo } from '@/hooks/useTileInfo';
import { GpsNotices } from './GpsNotices';
import { ImageryNotice } from './ImageryNotice';
import { MapNotice, NoticeSlot } from './MapNotice';

function StorageNotice() {
  const { status, draft, unstored, salvaged, actions } = useDraft();
  if (status === 'unreadable') {
    return (
      <MapNotice
        topic="storage"
        text="The measurement in progress could not be read."
        action={{ label: 'Try again', onPress: actions.reopen }}
      />
    );
  }
  if (salvaged && !unstored) {
    return (
      <MapNotice
        topic="storage"
        dismissAs="salvaged draft"
        text="The measurement in progress was damaged and has been set aside. Any points that could be read are on the map."
      />
    );
  }
  if (!unstored || !draft) return null;
  return (
    <MapNotice
      topic="storage"
      stacked
      text="The latest points could not be stored. Keep the app open and free some space."
      action={{ label: 'Try again', onPress: actions.store }}
    />
  );
}

/** Saves the user from drawing a line that can have no profile. */
function TerrainNotice() {
  const info = useTileInfo();
  const { data: isKept } = useKeptAreas((areas) => keptSets(areas, 'terrain').length > 0);
  if (!info || info.terrain || isKept) return null;
  return <MapNotice topic="terrain" text="No terrain is set up on the server, so a drawn line has no profile." />;
}

/** All that the map may have to say. */
export function Notices({ children }: { children: ReactNode }) {
  const { tool, message, selection } = useMapTool();
  const { shape } = useToolShape();
  const { draft } = useDraft();
  const closure = useEndAtClosure();
  return (
    <NoticeSlot>
      {!!message && <MapNotice topic="message" text={message} />}
      <StorageNotice />
      {children}
      {(tool === 'gps' || (draft?.tool === 'gps' && draft.walk)) && <GpsNotices />}
      {tool === 'profile' && <TerrainNotice />}
      {closure && tool === 'gps' && !selection && (
        <MapNotice topic="closure" dismissAs={`closure ${draft?.id} ${draft?.walk?.recordedMs}`} action={closure} />
      )}
      {draft && crossesAsDrawn(draft, shape) && (
        <MapNotice
          topic="shape"
          dismissAs={`crossing ${draft?.id}`}
          text="The outline crosses itself. The shaded ground counts."
        />
      )}
      <ImageryNotice />
    </NoticeSlot>
  );
}
