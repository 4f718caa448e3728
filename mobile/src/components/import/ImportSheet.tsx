import { Question } from '@/components/modals/Question';
import { Sheet } from '@/components/modals/Sheet';
import { useStackShown } from '@/components/modals/SheetStack';
import { Button } from '@/components/shared/Button';
import { UnseenPage } from '@/components/shared/EmbeddedPage';
import { Notice } from '@/components/shared/Notice';
import { useImport, type ImportRequest } from '@/hooks/import/useImport';
import renderer from '../../../generated/geopdf.html';
import { ProgressSheet } from './ProgressSheet';
import { ReportSheet } from './ReportSheet';

interface Props extends ImportRequest {
  onClose(): void;
}

/**
 * Opens the file picker, then shows the import's progress, its question if it has one, and how it ended. It waits for its <SheetStack> to show,
 * since iOS drops one of two presentations that start together.
 */
export const ImportSheet = (props: Props) => useStackShown() && <Import {...props} />;

function Import({ onClose, ...request }: Props) {
  const state = useImport(request, onClose);
  const title = request.backupOnly ? 'Restore' : 'Import';

  switch (state.step) {
    case 'picking':
      return null;
    case 'failed':
      return (
        <Sheet title={title} onClose={onClose} footer={<Button label="Close" onPress={onClose} />}>
          <Notice text={state.message} />
        </Sheet>
      );
    case 'done':
      return <ReportSheet title={title} report={state} onClose={onClose} />;
    case 'working':
      if (state.question) {
        const { labels, onAnswer, ...words } = state.question;
        const answers = (['keep', 'take'] as const).map((answer) => ({
          label: labels[answer],
          onPress: () => onAnswer(answer),
        }));
        return <Question {...words} answers={answers} onCancel={onClose} />;
      }
      return (
        <ProgressSheet title={title} name={state.name} percent={state.percent} onCancel={onClose}>
          {state.page && <UnseenPage page={renderer} title="GeoPDF renderer" {...state.page} />}
        </ProgressSheet>
      );
  }
}
