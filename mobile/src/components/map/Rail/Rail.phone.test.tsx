import { render } from '@testing-library/react-native';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { Rail } from './Rail';

const mockState = { tool: null, draft: null, actions: { open: jest.fn() } };
jest.mock('@/contexts/MapToolContext', () => ({ useMapTool: () => mockState }));
jest.mock('@/contexts/DraftContext', () => ({ useDraft: () => mockState }));
jest.mock('@/hooks/useAndroidBack', () => ({ useAndroidBack: jest.fn() }));
jest.mock('@/components/shared/Icon', () => ({ Icon: 'Icon' }));

function backWith(tool, draft) {
  Object.assign(mockState, { tool, draft });
  render(<Rail onRecentre={jest.fn()} />);
  return useAndroidBack.mock.lastCall[0];
}

test('the back button closes a tool, but never one that holds the draft', () => {
  expect(backWith(null, null)).toBeNull();
  expect(backWith('gps', { method: 'gps' })).toBeNull();
  backWith('profile', { method: 'gps' })();
  expect(mockState.actions.open.mock.calls).toEqual([[null]]);
});
