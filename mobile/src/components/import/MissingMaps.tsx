import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { SheetStack } from '@/components/modals/SheetStack';
import { Notice } from '@/components/shared/Notice';
import { quoted } from '@/domain/library/wording';
import { formatCount } from '@/domain/units';
import { useLayers } from '@/hooks/geopdf/useLayers';
import type { GeoPdfLayer } from '@/types/geoPdf';
import { ImportSheet } from './ImportSheet';

/** Names the topmost GeoPDF whose files are not on this device, and offers to import it again. */
export function MissingMaps({ style }: Pick<ViewProps, 'style'>) {
  const [first, ...others] = useLayers().data?.filter((layer) => layer.missing) ?? [];
  const [asked, setAsked] = useState<GeoPdfLayer | null>(null);
  const more = others.length > 0 ? ` and ${formatCount(others.length, 'other GeoPDF')}` : '';
  return (
    <>
      {first && (
        <View style={style}>
          <Notice
            text={`The files of ${quoted(first.name)}${more} are not on this phone.`}
            action={{ label: 'Import again', onPress: () => setAsked(first) }}
          />
        </View>
      )}
      {asked && (
        <SheetStack>
          <ImportSheet folderId={asked.path.at(-1)?.id ?? null} missingId={asked.id} onClose={() => setAsked(null)} />
        </SheetStack>
      )}
    </>
  );
}
