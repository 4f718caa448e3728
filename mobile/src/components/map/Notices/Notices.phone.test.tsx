import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { DraftProvider } from '@/contexts/DraftContext';
import { MapToolProvider } from '@/contexts/MapToolContext';
import { SettingsProvider } from '@/contexts/SettingsContext';
import { openTool } from '@/services/measuring/drafts';
import { loadDraft } from '@/services/measuring/draftStore';
import { WalkButton } from '../Footer/WalkButton';
import { AccessNotice } from './AccessNotice';
import { GpsNotices } from './GpsNotices';
import { NoticeSlot } from './MapNotice';

jest.mock('expo-task-manager', () => ({}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  watchPositionAsync: async () => ({ remove() {} }),
}));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => true }));
jest.mock('@/contexts/AccountContext', () => ({ useAccount: () => 'ana@farm.test' }));
jest.mock('@/components/shared/Icon', () => ({ Icon: () => null }));
configure({ asyncUtilTimeout: 15_000 });

const ios = Platform.OS === 'ios';
const settingsPage = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
const intent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

function setPhone({ switchedOn = true, precise = true, background = { granted: true } }) {
  Location.hasServicesEnabledAsync.mockResolvedValue(switchedOn);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(background);
  Location.getForegroundPermissionsAsync.mockResolvedValue(
    ios
      ? { status: switchedOn ? 'granted' : 'denied', ios: { accuracy: precise ? 'full' : 'reduced' } }
      : { status: 'granted', android: { accuracy: precise ? 'fine' : 'coarse' } },
  );
}

function openGpsTool(phone) {
  jest.clearAllMocks();
  setPhone(phone);
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}>
      <SettingsProvider>
        <DraftProvider>
          <MapToolProvider>
            <NoticeSlot>
              <AccessNotice locating={false} />
              <GpsNotices />
            </NoticeSlot>
            <WalkButton />
          </MapToolProvider>
        </DraftProvider>
      </SettingsProvider>
    </QueryClientProvider>,
  );
  void loadDraft('ana@farm.test').then(() => openTool('gps'));
}

const button = (name, state) => screen.findByRole('button', { name, ...state });

test.each([
  [/^Only approximate location is allowed/, { precise: false }, false],
  [/^Location is switched off/, { switchedOn: false }, !ios],
])('%s holds back Start and leads to the setting, until that is put right', async (reason, phone, ownPage) => {
  openGpsTool(phone);
  expect(await screen.findByText(reason)).toHaveTextContent(/Measuring by hand still works\.$/);
  await button('Start', { disabled: true });
  fireEvent.press(await button('Settings'));
  expect(intent.mock.calls).toEqual(ownPage ? [['android.settings.LOCATION_SOURCE_SETTINGS']] : []);
  expect(settingsPage).toHaveBeenCalledTimes(ownPage ? 0 : 1);

  setPhone({});
  await button('Start', { disabled: false });
  expect(screen.queryByText(reason)).toBeNull();
});

test('"while using" allows Start with a warning, and a no to its question does not open the settings', async () => {
  openGpsTool({ background: { granted: false, canAskAgain: true } });
  await screen.findByText(/recording pauses if the phone closes the app/i);
  await button('Start', { disabled: false });
  if (ios) return expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull();
  Location.requestBackgroundPermissionsAsync.mockImplementation(async () =>
    setPhone({ background: { granted: false, canAskAgain: false } }),
  );
  fireEvent.press(await button('Allow'));
  await waitFor(() => expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalled());
  expect(settingsPage).not.toHaveBeenCalled();

  fireEvent.press(await button('Allow'));
  await waitFor(() => expect(settingsPage).toHaveBeenCalled());
  expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(1);
});
