// What the header and the footer do only on a phone.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform, Text } from 'react-native';
import { DraftProvider } from '@/contexts/DraftContext';
import { MapAimProvider } from '@/contexts/MapAimContext';
import { MapToolProvider, useMapTool } from '@/contexts/MapToolContext';
import { watchFixes } from '@/services/location/watch';
import { editDraft, openTool } from '@/services/measuring/drafts';
import { draftState } from '@/services/measuring/draftStore';
import { LeaveButton } from '../Header/LeaveButton';
import { AddPointButton } from './AddPointButton';
import { SelectionButtons } from './SelectionButtons';

const mockPhone = { account: '', report: null };
jest.mock('expo-task-manager', () => ({}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => mockPhone.account }));
jest.mock('@/contexts/SettingsContext', () => ({ useSettings: () => ({ settings: { units: 'metric' } }) }));
jest.mock('@/hooks/useLocationAccess', () => ({ useLocationAccess: () => ({ access: 'granted' }) }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  watchPositionAsync: async (_, report) => void (mockPhone.report = report),
}));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));

const FIX = { t: 1000, lat: 47, lon: -99, elevM: 510, accuracyM: 4, speedMs: 0 };

function FirstVertex() {
  const { selection, sketch, actions } = useMapTool();
  if (selection) return <SelectionButtons selection={selection} />;
  return <Text onPress={() => actions.tapVertex({ ring: sketch.open, index: 0 })}>Vertex 1</Text>;
}

async function openDrawing() {
  mockPhone.account = `${Math.random()}@farm.test`;
  render(
    <DraftProvider>
      <MapToolProvider>
        <MapAimProvider>
          <LeaveButton />
          <AddPointButton />
          <FirstVertex />
        </MapAimProvider>
      </MapToolProvider>
    </DraftProvider>,
  );
  await act(() => openTool('manual'));
}

test.each([
  ['records a good fix once', {}, [{ lat: 47, lon: -99, elevM: expect.closeTo(510, -2), accuracyM: 4 }]],
  ['refuses one worse than 20 m', { accuracy: 21 }, []],
  ['refuses an old position that the phone had kept', { takenAgoMs: 60_000 }, []],
  ['refuses the last fix from before the phone was locked', { takenAgoMs: 6000, heardAgoMs: 6000 }, []],
  ['refuses that fix on a phone whose clock is slow', { takenAgoMs: -60_000, heardAgoMs: 6000 }, []],
])('Add my position %s', async (_, { accuracy = 4, takenAgoMs = 0, heardAgoMs = 0 }, points) => {
  const nowMs = Date.now();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(nowMs - heardAgoMs);
  const stopWatching = watchFixes(() => {});
  const coords = { latitude: 47, longitude: -99, altitude: 510, altitudeAccuracy: 6, accuracy };
  mockPhone.report({ timestamp: nowMs - takenAgoMs, coords });
  clock.mockReturnValue(nowMs);
  await openDrawing();
  for (let press = 0; press < 2; press++)
    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Add my position' })));
  stopWatching();
  clock.mockRestore();
  expect(draftState().draft.sketch.parts[0].outline).toMatchObject(points);
});

test('Android’s back button closes an unused tool, deselects a point, and never discards a draft', async () => {
  const listeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const goBack = () => act(async () => listeners.forEach((listener) => listener()));
  await openDrawing();
  await goBack();
  expect(draftState().draft === null).toBe(Platform.OS === 'android');

  await act(() => openTool('manual'));
  await act(() => editDraft({ type: 'addCorner', point: { ...FIX, t: null, afterGap: false } }));
  fireEvent.press(screen.getByText('Vertex 1'));
  await goBack();
  expect(screen.queryByRole('button', { name: 'Deselect' }) === null).toBe(Platform.OS === 'android');
  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
});
