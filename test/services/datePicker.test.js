import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";

import { datePicker } from "../../services/datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const buildCalendar = (props) => (
  <datePicker.Calendar date="2026-03-10" onChange={() => {}} onClose={() => {}} {...props} />
);
const getDialogProps = () => DateTimePickerAndroid.open.mock.calls[0][0];

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test("does not reopen the dialog when the form renders again", () => {
  render(buildCalendar());

  screen.rerender(buildCalendar());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test("passes the chosen date to the latest onChange", () => {
  const onChange = jest.fn();
  render(buildCalendar());
  screen.rerender(buildCalendar({ onChange }));

  getDialogProps().onValueChange({}, new Date(2026, 1, 28));

  expect(onChange.mock.calls).toEqual([["2026-02-28"]]);
});

test("closes without a change when the dialog is dismissed", () => {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  render(buildCalendar(handlers));

  getDialogProps().onDismiss();

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
  expect(handlers.onChange).not.toHaveBeenCalled();
});
