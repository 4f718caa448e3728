import { lonNear } from '@field-mapping/contract/mercator';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NotesSheet } from '@/components/library/editSheets';
import { MenuItem } from '@/components/library/MenuItem';
import { MoveSheet } from '@/components/library/MoveSheet';
import { Sheet } from '@/components/modals/Sheet';
import { SheetStack } from '@/components/modals/SheetStack';
import { ShareSheet } from '@/components/share/ShareSheet';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { boundsOf } from '@/domain/geodesy/bounds';
import { quoted } from '@/domain/library/wording';
import { useShapeParts } from '@/hooks/library/useLibraryQuery';
import { useAttempt } from '@/hooks/useAttempt';
import { useEditShape } from '@/hooks/useEditShape';
import type { Measurement } from '@/types/measurement';

/** The detail's rarer actions, behind one button of its title bar. */
export function MoreMenu({ measurement }: { measurement: Measurement }) {
  const { id, name, folderId, shapeId } = measurement;
  const navigation = useNavigation();
  const parts = useShapeParts(shapeId).data ?? [];
  const [open, setOpen] = useState<'menu' | 'share' | 'notes' | 'folder' | null>(null);
  const close = () => setOpen(null);
  const editShape = useEditShape();
  const { attempt, failure } = useAttempt('Could not open it on the map. Try again.');
  const split = () => attempt(() => editShape(id, parts).then(close));

  function showConditions() {
    const { north, south, east, west } = boundsOf(parts.flatMap(({ outline }) => outline));
    close();
    navigation.navigate('FieldConditions', {
      name,
      place: { lat: (north + south) / 2, lon: lonNear((east + west) / 2) },
    });
  }

  return (
    <>
      <IconButton icon="more-vert" label="More" look="onDark" onPress={() => setOpen('menu')} />
      {open && (
        <SheetStack>
          {open === 'menu' && (
            <Sheet title={name} onClose={close}>
              {failure && <Notice text={failure} />}
              <MenuItem icon="share" label="Share" onPress={() => setOpen('share')} />
              {!!measurement.figures.areaM2 && (
                <MenuItem icon="vertical-split" label="Split" disabled={parts.length === 0} onPress={split} />
              )}
              <MenuItem icon="air" label="Conditions" disabled={parts.length === 0} onPress={showConditions} />
              <MenuItem icon="notes" label="Edit notes" onPress={() => setOpen('notes')} />
              <MenuItem icon="drive-file-move" label="Move" onPress={() => setOpen('folder')} />
            </Sheet>
          )}
          {open === 'share' && <ShareSheet ids={[id]} subject={quoted(name)} onClose={close} />}
          {open === 'notes' && <NotesSheet measurement={measurement} onClose={close} />}
          {open === 'folder' && <MoveSheet ids={[id]} subject={quoted(name)} folderIds={[folderId]} onClose={close} />}
        </SheetStack>
      )}
    </>
  );
}
