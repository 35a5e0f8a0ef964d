import {loadAdapter} from './support/device';

// The day on which the clocks go forward in the tests' zone, and a time that is still the day before in UTC.
const DAY = '2026-03-29';
const JUST_AFTER_MIDNIGHT = new Date(2026, 5, 2, 0, 30).getTime();

function show(os) {
  const {device, DatePicker} = loadAdapter(os, 'datePicker');
  const {createElement} = require('react');
  const {fireEvent, render} = require('@testing-library/react-native/pure');
  const onChange = jest.fn();
  const props = {value: DAY, onChange, label: 'Date', text: '29 Mar 2026', testID: 'date', style: {fontSize: 18}};
  return {device, fireEvent, onChange, view: render(createElement(DatePicker, props))};
}

test('iOS shows the day and reports the local day that is picked', () => {
  const {fireEvent, onChange, view} = show('ios');
  const picker = view.getByLabelText('Date');
  expect(new Date(picker.props.date).toDateString()).toBe('Sun Mar 29 2026');
  fireEvent(picker, 'pickerDismiss');
  fireEvent(picker, 'change', {nativeEvent: {timestamp: JUST_AFTER_MIDNIGHT}});
  expect(onChange.mock.calls).toEqual([['2026-06-02']]);
});

test('Android opens its calendar on the day, and reports a pick but not a dismissal', async () => {
  const {device, fireEvent, onChange, view} = show('android');
  const press = async () => {
    fireEvent.press(view.getByRole('button', {name: 'Date'}));
    await jest.runAllTimersAsync();
  };
  expect(view.getByText('29 Mar 2026').props.style.fontSize).toBe(18);
  await press();
  expect(new Date(device.calendar.open.mock.calls[0][0].value).toDateString()).toBe('Sun Mar 29 2026');
  device.calendar.open.mockResolvedValue({action: 'dateSetAction', timestamp: JUST_AFTER_MIDNIGHT, utcOffset: 60});
  await press();
  expect(onChange.mock.calls).toEqual([['2026-06-02']]);
});
