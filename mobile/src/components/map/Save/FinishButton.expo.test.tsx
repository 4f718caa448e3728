import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { storeMeasurement } from '@test/measurements';
import { Modal } from 'react-native';
import { DraftProvider } from '@/contexts/DraftContext';
import { MapAimProvider } from '@/contexts/MapAimContext';
import { MapToolProvider } from '@/contexts/MapToolContext';
import { QueryProvider } from '@/contexts/QueryProvider';
import { editDraft, openTool } from '@/services/measuring/drafts';
import { read } from '@/services/storage/database';
import { FinishButton } from './FinishButton';

let [mockAccount, accounts, mockBeforeCheck] = ['', 0, undefined];
beforeEach(() => void ([mockAccount, mockBeforeCheck] = [`finish${accounts++}@farm.test`, undefined]));

jest.mock('@/services/measuring/overlaps', () => ({
  async findOverlaps(...args) {
    await mockBeforeCheck;
    return jest.requireActual('@/services/measuring/overlaps').findOverlaps(...args);
  },
}));
jest.mock('expo-task-manager', () => ({}));
jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => mockAccount }));
jest.mock('@/contexts/SettingsContext', () => ({ useSettings: () => ({ settings: { units: 'metric' } }) }));
jest.mock('@/components/library/FolderField', () => ({ FolderField: () => null }));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function draw(corners) {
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
  for (const [lat, lon] of corners) {
    const point = { lat, lon, elevM: 510, accuracyM: 10, t: null, afterGap: false };
    await act(() => editDraft({ type: 'addCorner', point }));
  }
}

test('the Save sheet takes the question’s place in the same native modal, since iOS would drop a second one', async () => {
  // A sliver 220 m long and under a metre wide.
  await draw([
    [47, -99],
    [47.001, -99.00001],
    [47.002, -99],
  ]);
  await press('Finish');
  await screen.findByRole('button', { name: 'Keep as an area' });
  const modal = screen.UNSAFE_getByType(Modal).instance;
  await press('Keep as an area');
  await screen.findByRole('button', { name: 'Save' });
  expect(screen.UNSAFE_getByType(Modal).instance === modal).toBe(true);
});

describe('a Save pressed before the overlap check has answered', () => {
  const FIELD = [
    [47, -99],
    [47.001, -99],
    [47.001, -99.001],
    [47, -99.001],
  ];
  const savedNames = async () =>
    (await read((sql) => sql.all('SELECT name FROM nodes WHERE account = ? ORDER BY name', mockAccount))).map(
      ({ name }) => name,
    );
  const settle = () => act(() => new Promise((done) => setTimeout(done, 100)));

  /** Returns a function that lets the check run, or makes it fail. */
  async function saveEarly() {
    const held = {};
    mockBeforeCheck = new Promise((resolve, reject) => Object.assign(held, { resolve, reject }));
    await draw(FIELD);
    await press('Finish');
    await screen.findByRole('button', { name: 'Save' });
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'New'));
    await press('Save');
    await settle();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(await savedNames()).not.toContain('New');
    return async (error) => {
      await act(async () => (error ? held.reject(error) : held.resolve()));
      await settle();
    };
  }

  test('saves once nothing overlaps, with the name as it then reads', async () => {
    const answer = await saveEarly();
    await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'New field'));
    await answer();
    await waitFor(async () => expect(await savedNames()).toEqual(['New field']));
  });

  test.each([
    ['an overlap', undefined, /^Overlaps “Old”/],
    ['a failed check', new Error('disk'), /^Could not check/],
  ])('stops to show %s, and a second press saves', async (_, error, words) => {
    const corners = FIELD.map(([lat, lon]) => ({ lat, lon: lon + 0.0005 }));
    await storeMeasurement(mockAccount, 'area', corners, { name: 'Old' });
    await (
      await saveEarly()
    )(error);
    await screen.findByText(words);
    expect(await savedNames()).toEqual(['Old']);
    await press('Save');
    await waitFor(async () => expect(await savedNames()).toEqual(['New', 'Old']));
  });

  test('saves nothing if the sheet was closed meanwhile', async () => {
    const answer = await saveEarly();
    await act(async () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'));
    await answer();
    expect(await savedNames()).toEqual([]);
  });
});
