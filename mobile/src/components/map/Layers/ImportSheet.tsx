import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/modals/Sheet';
import { useStackShown } from '@/components/modals/SheetStack';
import { Button } from '@/components/shared/Button';
import { EmbeddedPage } from '@/components/shared/EmbeddedPage';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { useImport } from '@/hooks/geopdf/useImport';
import { colors, radius, space } from '@/theme';
import renderer from '../../../../generated/geopdf.html';

interface Props {
  folderId: string | null;
  onClose(): void;
}

const TITLE = 'Import GeoPDF';

/**
 * Opens the file picker, then shows the import's progress or why it failed. It waits for its <SheetStack> to show,
 * since iOS drops one of two presentations that start together.
 */
export const ImportSheet = (props: Props) => useStackShown() && <Import {...props} />;

function Import({ folderId, onClose }: Props) {
  const state = useImport(folderId, onClose);

  if (state.step === 'picking') return null;
  if (state.step === 'failed') {
    return (
      <Sheet title={TITLE} onClose={onClose} footer={<Button label="Close" onPress={onClose} />}>
        <Notice text={state.message} />
      </Sheet>
    );
  }
  return (
    // A long import is not lost to a stray tap beside the sheet: only Cancel or the back button ends it.
    <Sheet
      title={TITLE}
      keepsOpen
      onClose={onClose}
      footer={<Button label="Cancel" look="outline" onPress={onClose} />}
    >
      <Text bold>{state.name}</Text>
      <View
        accessible
        role="progressbar"
        aria-label="Import progress"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={state.percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${state.percent}%` }]} />
      </View>
      <Text size="detail">{state.percent} % · Keep the app open</Text>
      {state.page && (
        // Unseen, but laid out: phones suspend a WebView that is not on the screen.
        <View aria-hidden style={styles.renderer}>
          <EmbeddedPage page={renderer} title="GeoPDF renderer" {...state.page} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  track: { height: space.s, borderRadius: radius, overflow: 'hidden', backgroundColor: colors.rule },
  bar: { height: '100%', backgroundColor: colors.ink },
  renderer: { position: 'absolute', width: 1, height: 1, opacity: 0.01, overflow: 'hidden' },
});
