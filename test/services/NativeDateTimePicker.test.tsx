import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { Platform } from "react-native";
import { NativeDateTimePicker } from "@/services/NativeDateTimePicker";
import { setTimeZone, TIME_ZONES } from "../support/timeZones";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

beforeEach(() => jest.clearAllMocks());

/** Opens the picker on `value`, confirms `instant` or else the instant it opened on, and returns the result. */
function confirmPicker(mode, value, instant) {
  const onChange = jest.fn();
  render(<NativeDateTimePicker mode={mode} value={value} onChange={onChange} onClose={jest.fn()} />);
  const [options] = (Platform.OS === "android" ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  options.onValueChange({}, instant ?? options.value);
  return onChange.mock.lastCall[0];
}

test("a date picked at 00:15 in Berlin keeps its day", () => {
  setTimeZone("Europe/Berlin");

  expect(confirmPicker("date", "2025-02-20", new Date("2025-03-01T00:15+01:00"))).toBe("2025-03-01");
});

test.each(["America/Chicago", ...TIME_ZONES])("confirming three times in %s does not move the date", (timeZone) => {
  setTimeZone(timeZone);

  let date = "2025-03-01";
  for (let attempt = 0; attempt < 3; attempt++) date = confirmPicker("date", date);

  expect(date).toBe("2025-03-01");
});

test("a time keeps its wall-clock value", () => {
  setTimeZone("America/New_York");

  expect(confirmPicker("time", "02:30")).toBe("02:30");
});

test("a new callback does not open another dialog", () => {
  const { rerender } = render(<NativeDateTimePicker mode="date" value="2025-03-01" onChange={jest.fn()} />);
  DateTimePickerAndroid.open.mockClear();

  rerender(<NativeDateTimePicker mode="date" value="2025-03-01" onChange={jest.fn()} />);

  expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
});
