import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import DateTimePickerModal, {
  type ReactNativeModalDateTimePickerProps,
} from "react-native-modal-datetime-picker";

import { DateTimePicker } from "@/device/DateTimePicker";
import type { DateTimePickerProps } from "@/types/adapters/views";

jest.mock("react-native-modal-datetime-picker", () => jest.fn());

const EARLIER_DATE = new Date(2027, 0, 1);
const LATER_DATE = new Date(2027, 0, 31);

const getDialogProps = () =>
  screen.UNSAFE_getByType(DateTimePickerModal).props as ReactNativeModalDateTimePickerProps;

function renderPicker(overrides: Partial<DateTimePickerProps> = {}) {
  const props: DateTimePickerProps = {
    mode: "date",
    value: new Date(2027, 0, 22),
    is24Hour: true,
    firstWeekday: 1,
    isDark: false,
    title: "Date",
    confirmLabel: "Done",
    cancelLabel: "Cancel",
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
    ...overrides,
  };
  render(<DateTimePicker {...props} />);
  return props;
}

it("keeps the initial date across renders", () => {
  const props = renderPicker();

  screen.rerender(<DateTimePicker {...props} value={LATER_DATE} />);

  expect(getDialogProps().date).toBe(props.value);
});

it.each([
  ["minimumDate", LATER_DATE],
  ["maximumDate", EARLIER_DATE],
])("clamps the initial date to %s", (propName, limit) => {
  renderPicker({ [propName]: limit });

  expect(getDialogProps().date).toBe(limit);
});

it("calls the latest onConfirm through the first render's callback", () => {
  const props = renderPicker();
  const firstDialogProps = getDialogProps();
  const onConfirm = jest.fn();
  screen.rerender(<DateTimePicker {...props} onConfirm={onConfirm} />);

  firstDialogProps.onConfirm(LATER_DATE);

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

it("reports a dismissal", () => {
  const { onCancel } = renderPicker();

  getDialogProps().onCancel();

  expect(onCancel).toHaveBeenCalledTimes(1);
});

it.each([
  [true, "en_GB"],
  [false, "en_US"],
])("applies is24Hour %p", (is24Hour, locale) => {
  renderPicker({ mode: "time", is24Hour });

  expect(getDialogProps()).toMatchObject(Platform.OS === "ios" ? { locale } : { is24Hour });
});
