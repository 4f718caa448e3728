import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView } from 'react-native';
import { Choice } from './Choice';
import { Field } from './Field';
import { FormScroll } from './FormScroll';
import { Notice } from './Notice';

jest.mock('./Icon', () => ({ Icon: () => null }));
afterEach(() => jest.clearAllMocks());

test('a notice and a field’s error are spoken, once each', () => {
  const form = (error) => (
    <>
      <Notice text="Weak GPS" />
      <Field label="Name" error={error} />
    </>
  );
  render(form(null));
  screen.rerender(form('Enter a name'));
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Weak GPS'], ['Enter a name']]);
});

test('a choice is known by its label', () => {
  const onChange = jest.fn();
  render(<Choice options={{ area: 'Area', distance: 'Distance' }} value="area" onChange={onChange} />);
  if (Platform.OS === 'android') fireEvent.press(screen.getByLabelText('Distance'));
  else fireEvent(screen.root, 'change', { nativeEvent: { selectedSegmentIndex: 1 } });
  expect(onChange).toHaveBeenCalledWith('distance');
});

test('the field being typed in is brought into view when the keyboard shrinks its form', () => {
  render(
    <FormScroll style={{}}>
      <Field label="Notes" />
    </FormScroll>,
  );
  const resize = (height) =>
    fireEvent(screen.UNSAFE_getByType(ScrollView), 'layout', { nativeEvent: { layout: { height } } });
  const target = { measureLayout: (_content, found) => found(0, 300, 320, 72) };

  resize(400);
  fireEvent(screen.getByLabelText('Notes'), 'focus', { target });
  resize(172);
  resize(400);
  fireEvent(screen.getByLabelText('Notes'), 'blur');
  resize(172);
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual([[{ y: 250 }]]);
});
