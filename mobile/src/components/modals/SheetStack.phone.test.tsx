// iOS drops a modal that is presented beside another, or while another is being dismissed.
import { act, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Sheet } from './Sheet';
import { OnceUncovered } from './SheetStack';

const sheets = (...titles) => (
  <>
    {titles.map((title) => {
      const sheet = <Sheet key={title} title={title} onClose={() => {}} />;
      return title === 'Save' ? sheet : <OnceUncovered key={title}>{sheet}</OnceUncovered>;
    })}
  </>
);

function modalsAfter(ms) {
  act(() => jest.advanceTimersByTime(ms));
  return screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);
}

test('sheets that open by themselves come one at a time, each a moment after the last has gone', () => {
  jest.useFakeTimers();
  render(sheets('Save', 'Import', 'Deletion'));
  expect(modalsAfter(5000)).toEqual(['Save']);
  screen.rerender(sheets('Import', 'Deletion'));
  expect([modalsAfter(100), modalsAfter(5000)]).toEqual([[], ['Deletion']]);
  screen.rerender(sheets('Import'));
  expect([modalsAfter(100), modalsAfter(5000)]).toEqual([[], ['Import']]);
});
