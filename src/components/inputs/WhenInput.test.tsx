import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateInput, TimeInput, UiProvider } from '..';

test.each([
  [TimeInput, '08:00', '2000-01-01T08:00:00Z', '2000-01-01T02:30:00Z', '02:30'],
  [DateInput, '2027-03-13', '2027-03-13T12:00:00Z', '2027-03-14T12:00:00Z', '2027-03-14'],
])(
  "the phone's picker reads and gives wall-clock values (%#)",
  async (Input, value, opensAt, picked, expected) => {
    const onChange = jest.fn();
    await render(
      <UiProvider>
        <Input label="Starts" value={value} onChange={onChange} />
      </UiProvider>,
    );
    await fireEvent.press(screen.getByRole('button', { name: /^Starts/ }));

    const android = Platform.OS === 'android';
    const [picker] = (android ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
    expect(picker).toMatchObject({ value: new Date(opensAt), timeZoneName: 'UTC' });
    await act(async () => picker.onValueChange({}, new Date(picked)));
    if (!android) await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onChange.mock.calls).toEqual([[expected]]);
  },
);
