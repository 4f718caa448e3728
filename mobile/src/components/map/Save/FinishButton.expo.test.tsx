import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { DraftProvider } from '@/contexts/DraftContext';
import { MapAimProvider } from '@/contexts/MapAimContext';
import { MapToolProvider } from '@/contexts/MapToolContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { editDraft, openTool } from '@/services/measuring/drafts';
import { FinishButton } from './FinishButton';

jest.mock('expo-task-manager', () => ({}));
jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => 'finish@farm.test' }));
jest.mock('@/contexts/SettingsContext', () => ({ useSettings: () => ({ settings: { units: 'metric' } }) }));
jest.mock('@/components/library/FolderField', () => ({ FolderField: () => null }));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('the Save sheet takes the question’s place in the same native modal, since iOS would drop a second one', async () => {
  render(
    <QueryProvider>
      <DraftProvider>
        <MapToolProvider>
          <MapAimProvider>
            <FinishButton />
          </MapAimProvider>
        </MapToolProvider>
      </DraftProvider>
    </QueryProvider>,
  );
  await act(() => openTool('manual'));
  // A sliver 220 m long and under a metre wide.
  for (const [lat, lon] of [
    [47, -99],
    [47.001, -99.00001],
    [47.002, -99],
  ]) {
    const point = { lat, lon, elevM: 510, accuracyM: 10, t: null, afterGap: false };
    await act(() => editDraft({ type: 'addCorner', point }));
  }

  await press('Finish');
  await screen.findByRole('button', { name: 'Keep as an area' });
  const modal = screen.UNSAFE_getByType(Modal).instance;
  await press('Keep as an area');
  await screen.findByRole('button', { name: 'Save' });
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
});
