import { MenuItem } from '@/components/library/MenuItem';
import { Sheet } from '@/components/modals/Sheet';
import { useSettings } from '@/contexts/SettingsContext';
import { formatPath } from '@/domain/library/wording';
import { formatCount, formatSize } from '@/domain/units';
import { usePathsOf } from '@/hooks/map/useSavedShapes';
import type { SavedOutline } from '@/types/library';

interface Props {
  outlines: SavedOutline[];
  onChoose(id: string): void;
  onClose(): void;
}

/** The measurements under one tap. Two seasons of a field often share a name, so each has its path. */
export function OverlapSheet({ outlines, onChoose, onClose }: Props) {
  const { units } = useSettings().settings;
  const pathTo = usePathsOf(outlines).data;
  return (
    <Sheet title={`${formatCount(outlines.length, 'measurement')} here`} onClose={onClose}>
      {outlines.map((saved) => (
        <MenuItem
          key={saved.id}
          icon={saved.kind === 'area' ? 'pentagon' : 'timeline'}
          label={saved.name}
          detail={[pathTo && formatPath(pathTo(saved.folderId)), formatSize(saved, units)].filter(Boolean).join(' · ')}
          trailingIcon="chevron-right"
          onPress={() => onChoose(saved.id)}
        />
      ))}
    </Sheet>
  );
}
