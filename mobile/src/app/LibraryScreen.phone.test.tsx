import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, BackHandler, Keyboard, Modal, Platform, ScrollView } from 'react-native';
import { addTree, dumpTables } from '@test/library';
import { watchStatements } from '@test/sqlite';
import { UndoSnackbars } from '@/components/undo/UndoSnackbars';
import { QueryProvider } from '@/contexts/QueryProvider';
import { SettingsProvider } from '@/contexts/SettingsContext';
import { UndoProvider } from '@/contexts/UndoContext';
import { eraseAccountRecords } from '@/services/storage/library/accountRecords';
import { LibraryScreen } from './LibraryScreen';

const ANA = 'ana@farm.test';
jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => 'ana@farm.test' }));
jest.mock('@/components/import/ImportSheet', () => ({ ImportSheet: () => null }));
jest.mock('@/components/import/MissingMaps', () => ({ MissingMaps: () => null }));
jest.mock('@expo/vector-icons/MaterialIcons', () => 'Icon');
jest.useFakeTimers();

/** Stands in for the phone's side of an event source, and returns the call that fires an event. */
function takeOver(source, method) {
  const listeners = new Set<[string, Function]>();
  jest.spyOn(source, method).mockImplementation((...entry: [string, Function]) => {
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  });
  return (event, value?) =>
    act(async () => [...listeners].reverse().some(([name, listener]) => name === event && listener(value) === true));
}

const appState = takeOver(AppState, 'addEventListener');
const keyboard = takeOver(Keyboard, 'addListener');
const backButton = takeOver(BackHandler, 'addEventListener');

const pass = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
/** Long enough for a read that a first read starts. */
const settle = async () => {
  await pass();
  await pass();
};
const storedNames = async () => (await dumpTables(['nodes'])).nodes.map(({ name }) => name).sort();

async function press(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole('button', { name }));
    await pass();
  }
}

const Stack = createNativeStackNavigator();

async function openLibrary(tree) {
  await addTree(ANA, tree);
  render(
    <QueryProvider>
      <SettingsProvider>
        <UndoProvider>
          <NavigationContainer>
            <Stack.Navigator>
              <Stack.Screen name="Library" component={LibraryScreen} />
            </Stack.Navigator>
          </NavigationContainer>
          <UndoSnackbars />
        </UndoProvider>
      </SettingsProvider>
    </QueryProvider>,
  );
  await settle();
}

afterEach(async () => {
  watchStatements(undefined);
  await eraseAccountRecords(ANA);
});

test('a deletion is announced, and purged after ten seconds in sight', async () => {
  await openLibrary({ 'Silva/': { Plot: {} } });
  await press('Actions for Silva', 'Delete');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted “Silva”: 1 measurement');
  await pass(4000);

  await appState('change', 'inactive');
  await pass(20_000);
  await appState('change', 'active');
  await keyboard('keyboardDidShow');
  await pass(20_000);
  await keyboard('keyboardDidHide');
  if (Platform.OS === 'android') {
    await appState('blur');
    await pass(20_000);
    await appState('focus');
  }
  jest.setSystemTime(Date.now() + 86_400_000);

  await pass(5800);
  expect(screen.getByRole('timer')).toHaveAccessibleName('1 s left');
  expect(await storedNames()).toEqual(['Plot', 'Silva']);
  await pass(300);
  expect(await storedNames()).toEqual([]);
});

test('an offer that waits behind newer ones keeps its time', async () => {
  await openLibrary({ a: {}, b: {}, c: {}, d: {} });
  for (const name of 'abcd') await press(`Actions for ${name}`, 'Delete');
  expect(screen.getByText('1 more waiting')).toBeOnTheScreen();
  await pass(10_100);
  await pass(9000);
  expect(await storedNames()).toEqual(['a']);
  await press('Undo');
  expect(screen.getByText('a')).toBeOnTheScreen();
});

test('a failed undo or purge keeps the offer, and a failed read is not an empty list', async () => {
  const failOn = (text) =>
    watchStatements((statement) => {
      if (statement.includes(text)) throw new Error('disk full');
    });
  await openLibrary({ a: {} });
  await press('Actions for a', 'Delete');
  failOn('COMMIT');
  await press('Undo');
  expect(screen.getByText('Could not undo. Try again.')).toBeOnTheScreen();
  await pass(10_100);
  await pass();

  failOn('WITH RECURSIVE shown');
  await press('Undo');
  expect(screen.getByText('Could not read the library.')).toBeOnTheScreen();
  expect(screen.queryByText('No maps or measurements yet')).toBeNull();
  watchStatements(undefined);
  await press('Try again');
  expect(screen.getByText('a')).toBeOnTheScreen();
});

test('sheets that replace and cover each other share one modal, and back closes the top one', async () => {
  await openLibrary({ a: {} });
  await press('Actions for a');
  const modal = screen.UNSAFE_getByType(Modal);
  await press('Move', 'Go to Library');
  fireEvent.press(screen.getAllByRole('button', { name: 'New folder' }).at(-1));
  expect(screen.UNSAFE_getAllByType(Modal)).toEqual([modal]);
  expect(screen.queryByText('Move here')).toBeNull();
  await act(async () => modal.props.onRequestClose());
  expect(screen.getByText('Move here')).toBeOnTheScreen();
});

test('a crowded level of the picker can be filtered', async () => {
  const clients = Object.fromEntries(Array.from({ length: 30 }, (_, n) => [`Client ${n}/`, {}]));
  await openLibrary({ ...clients, 'Zé/': {} });
  await press('Actions for Client 1', 'Move');
  fireEvent.changeText(screen.getByLabelText('Find a folder'), 'ze');
  await press('Zé, 0 items', 'Move here');
  expect(screen.getByText('Moved “Client 1” to “Zé”')).toBeOnTheScreen();
});

test('ticks reach a screen reader, which also hears of those out of sight', async () => {
  await openLibrary({ 'Silva/': { a: {}, b: {} } });
  await press(/^Silva/, 'Actions for Silva', 'Select');
  await settle();
  expect(screen.getAllByRole('button', { selected: true })).toHaveLength(3);
  fireEvent.press(screen.getByText('a'));
  await settle();
  expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/^b/);
  await press('Collapse Silva');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 of these is out of sight');
});

test('the list scrolls to a hit once the phone has measured its row', async () => {
  await openLibrary(Object.fromEntries(Array.from({ length: 40 }, (_, n) => [`Plot ${n}`, {}])));
  fireEvent.changeText(screen.getByLabelText('Search'), 'plot 30');
  await settle();
  await press('Actions for Plot 30', 'Go to its folder');
  await settle();
  const list = screen.UNSAFE_getByType(ScrollView);
  fireEvent(list, 'contentSizeChange', 360, 2560);
  await pass(200);
  fireEvent(screen.getByText('Plot 30'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 1920, width: 360, height: 64 } },
  });
  await pass(200);
  expect(list.instance.scrollTo.mock.calls).toEqual([[{ y: 1920 - 96, animated: false }]]);
});

if (Platform.OS === 'android') {
  test('the back button ends the selection, and then leaves the opened folder', async () => {
    await openLibrary({ 'Silva/': { Plot: {} } });
    await press('Actions for Silva', 'Open');
    fireEvent(screen.getByText('Plot'), 'longPress');
    await settle();
    expect(screen.getByRole('button', { selected: true })).toHaveTextContent(/Plot/);
    await backButton('hardwareBackPress');
    await settle();
    expect(screen.queryByText('1 selected')).toBeNull();
    await backButton('hardwareBackPress');
    await pass();
    expect(screen.getByRole('button', { name: 'Actions for Silva' })).toBeOnTheScreen();
  });
}
