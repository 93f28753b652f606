import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn());

function createPicker(onSelect = jest.fn()) {
  return (
    <NativeDatePicker
      date="2027-07-02"
      maximumDate="2027-07-08"
      onSelect={onSelect}
      onDismiss={jest.fn()}
    />
  );
}

function getPickerProps() {
  return jest.mocked(DateTimePicker).mock.lastCall[0];
}

describe('NativeDatePicker', () => {
  it('passes dates as local midnight', () => {
    render(createPicker());

    expect(getPickerProps()).toMatchObject({
      value: new Date('2027-07-01T23:00Z'),
      maximumDate: new Date('2027-07-07T23:00Z'),
    });
  });

  it('reports the local date of the selected instant', () => {
    const onSelect = jest.fn();
    render(createPicker(onSelect));

    getPickerProps().onValueChange({}, new Date('2027-06-30T23:00Z'));

    expect(onSelect).toHaveBeenCalledWith('2027-07-01');
  });

  it('keeps handler identities when its parent re-renders', () => {
    render(createPicker());
    const { onValueChange, onDismiss } = getPickerProps();

    screen.rerender(createPicker());

    expect(getPickerProps()).toMatchObject({ onValueChange, onDismiss });
  });
});
