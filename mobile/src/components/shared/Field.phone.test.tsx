// With React Native's real TextInput, which writes its `value` over the native text whenever the two differ.
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Sheet } from '@/components/modals/Sheet';
import { SheetStack } from '@/components/modals/SheetStack';
import { Field } from './Field';

const mockOverwrites = [];
jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('react-native/Libraries/Utilities/codegenNativeCommands', () => ({
  __esModule: true,
  default: () => ({ setTextAndSelection: (_view, _eventCount, text) => mockOverwrites.push(text) }),
}));

function NameSheet() {
  const [name, setName] = useState('Plot ');
  return (
    <Sheet title="Rename" onClose={() => {}}>
      <Field label="Name" value={name} onChangeText={(typed) => setName(typed.replace('/', ''))} />
    </Sheet>
  );
}

test('typing in a stacked sheet is left alone, so that a keyboard can compose a word', () => {
  render(
    <SheetStack>
      <NameSheet />
    </SheetStack>,
  );
  const input = () => screen.getByLabelText('Name');
  const type = (text, eventCount) => act(() => input().props.onChange({ nativeEvent: { text, eventCount } }));
  ['Plot t', 'Plot ti', 'Plot 田'].forEach(type);
  expect([input().props.text, mockOverwrites]).toEqual(['Plot 田', []]);

  type('Plot 田/', 3);
  expect(mockOverwrites).toEqual(['Plot 田']);
});
