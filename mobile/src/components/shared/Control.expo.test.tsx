import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { forgetTap, watchTouches } from '@/utils/doubleTap';
import { Button } from './Button';

jest.mock('./Icon', () => ({ Icon: () => null }));

function Panel({ onUndo }) {
  const [paused, setPaused] = useState(false);
  return (
    <View testID="window" {...watchTouches}>
      <Button label={paused ? 'Resume' : 'Pause'} onPress={() => setPaused(!paused)} />
      <Button label="Undo vertex" onPress={onUndo} />
    </View>
  );
}

const onUndo = jest.fn();
beforeEach(() => {
  forgetTap();
  onUndo.mockClear();
  render(<Panel onUndo={onUndo} />);
});

function touch(timestamp, pageX = 100) {
  const nativeEvent = { pageX, pageY: 500, timestamp };
  expect(screen.getByTestId('window').props.onStartShouldSetResponderCapture({ nativeEvent })).toBe(false);
}

function tap(label, timestamp, pageX) {
  touch(timestamp, pageX);
  fireEvent.press(screen.getByLabelText(label));
}

test.each([120, 250, 400])('a double tap of %i ms on Pause does not resume, and a later tap does', (gapMs) => {
  tap('Pause', 1000);
  tap('Resume', 1000 + gapMs, 108);
  expect(screen.queryByLabelText('Pause')).toBeNull();
  tap('Resume', 1700);
  expect(screen.queryByLabelText('Resume')).toBeNull();
});

test('taps on an unchanged button, and taps elsewhere, all count at once', () => {
  for (const timestamp of [1000, 1100, 1200]) tap('Undo vertex', timestamp);
  tap('Pause', 1300, 200);
  expect(onUndo).toHaveBeenCalledTimes(3);
  expect(screen.queryByLabelText('Pause')).toBeNull();
});

test('a screen reader’s actions, which come with no touch, always count', () => {
  tap('Pause', 1000);
  fireEvent.press(screen.getByLabelText('Resume'));
  expect(screen.queryByLabelText('Resume')).toBeNull();
});

describe('a second touch that nothing has taken for a tap', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    tap('Pause', 1000);
    touch(1200);
  });
  afterEach(() => jest.useRealTimers());

  function resumesAfter(waitMs) {
    jest.advanceTimersByTime(waitMs);
    fireEvent.press(screen.getByLabelText('Resume'));
    return screen.queryByLabelText('Resume') === null;
  }

  test.each(['touchEnd', 'touchCancel'])('does not swallow a screen reader’s action long after its %s', (ending) => {
    fireEvent(screen.getByTestId('window'), ending);
    expect(resumesAfter(3000)).toBe(true);
  });

  test('is still ignored if a busy app hears late of its end, and a native view later of its tap', () => {
    jest.advanceTimersByTime(3000);
    fireEvent(screen.getByTestId('window'), 'touchEnd');
    expect(resumesAfter(450)).toBe(false);
  });
});
