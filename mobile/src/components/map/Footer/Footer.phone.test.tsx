// What the header and the footer do only on a phone.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { DraftProvider } from '@/contexts/DraftContext';
import { MapAimProvider, useOfferAim } from '@/contexts/MapAimContext';
import { MapToolProvider, useMapTool } from '@/contexts/MapToolContext';
import { editDraft, openTool } from '@/services/measuring/drafts';
import { draftState } from '@/services/measuring/draftStore';
import { LeaveButton } from '../Header/LeaveButton';
import { AddPointButton } from './AddPointButton';
import { SelectionButtons } from './SelectionButtons';

const mockPhone = { account: '', signal: { fix: null, weak: false } };
jest.mock('expo-task-manager', () => ({}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => mockPhone.account }));
jest.mock('@/hooks/map/useSignal', () => ({ useSignal: () => mockPhone.signal }));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));

const FIX = { t: 1000, lat: 47, lon: -99, elevM: 510, accuracyM: 4, speedMs: 0 };

function FollowingMap() {
  useOfferAim({}, true);
  return null;
}

function FirstVertex() {
  const { selection, sketch, actions } = useMapTool();
  if (selection) return <SelectionButtons selection={selection} />;
  return <Text onPress={() => actions.tapVertex({ ring: sketch.open, index: 0 })}>Vertex 1</Text>;
}

async function openDrawing(signal) {
  Object.assign(mockPhone, { account: `${Math.random()}@farm.test`, signal });
  render(
    <DraftProvider>
      <MapToolProvider>
        <MapAimProvider>
          <LeaveButton />
          <FollowingMap />
          <AddPointButton />
          <FirstVertex />
        </MapAimProvider>
      </MapToolProvider>
    </DraftProvider>,
  );
  await act(() => openTool('manual'));
}

test.each([
  ['records a good fix once', { fix: FIX, weak: false }, [{ lat: 47, lon: -99, elevM: 510, accuracyM: 4 }]],
  ['refuses one worse than 20 m', { fix: { ...FIX, accuracyM: 21 }, weak: true }, []],
  ['refuses the last fix of a receiver that has fallen silent', { fix: FIX, weak: true }, []],
])('Add my position %s', async (_, signal, points) => {
  await openDrawing(signal);
  for (let press = 0; press < 2; press++)
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add my position' })));
  expect(draftState().draft.sketch.parts[0].outline).toMatchObject(points);
});

test('Android’s back button closes an unused tool, deselects a point, and never discards a draft', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const goBack = () => act(async () => listeners.forEach((listener) => listener()));
  await openDrawing({ fix: FIX, weak: false });
  await goBack();
  expect(draftState().draft === null).toBe(Platform.OS === 'android');

  await act(() => openTool('manual'));
  await act(() => editDraft({ type: 'addCorner', point: { ...FIX, t: null, afterGap: false } }));
  fireEvent.press(screen.getByText('Vertex 1'));
  await goBack();
  expect(screen.queryByRole('button', { name: 'Deselect' }) === null).toBe(Platform.OS === 'android');
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
