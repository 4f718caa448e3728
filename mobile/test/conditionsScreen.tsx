import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { api } from '@/api/client';
import { SettingsProvider } from '@/contexts/SettingsContext';

/** Lets time pass in small steps, so that each timer's render can set the next. */
export async function pass(ms = 0, steps = 8) {
  for (let step = 0; step < steps; step++) await act(() => jest.advanceTimersByTimeAsync(Math.max(1, ms / steps)));
}

/** Answers the signed-in calls with `answer(params)`: a reply, a status, a refusal's `{reason}`, or undefined for no connection. */
export function backendAnswers(answer) {
  const calls = [];
  api.defaults.adapter = async (config) => {
    calls.push(config.params);
    const data = await answer(config.params);
    const response = data && { config, data, status: typeof data === 'number' ? data : data.reason ? 503 : 200 };
    if (!response || response.status >= 400) throw new AxiosError('Failed', undefined, config, undefined, response);
    return response;
  };
  return calls;
}

export async function show(screen) {
  const queries = new QueryClient({ defaultOptions: { queries: { retry: false, networkMode: 'always' } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queries}>
      <SettingsProvider>
        <NavigationContainer>{children}</NavigationContainer>
      </SettingsProvider>
    </QueryClientProvider>
  );
  render(screen, { wrapper });
  await pass(0, 16);
}
