import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Drags the thumb of the slider `name` to `share` of its way. */
export async function slide(name: string, share: number) {
  const slider = screen.getByRole('adjustable', { name });
  await act(async () => fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 324 } } }));
  await act(async () => fireGestureHandler(getByGestureTestId(`${name}-drag`), Array(3).fill({ x: 12 + 300 * share })));
}
