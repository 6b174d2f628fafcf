import type { Clock } from '../types';
import { createDateTimePicker } from './date-time-picker';

// Only the native modules are replaced, so the library's own result handling runs.
const mockOpen = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options: unknown) => mockOpen(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options: unknown) => mockOpen(options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const INITIAL_DATE = new Date('2027-03-01T09:00:00Z');
const SELECTED_DATE = new Date('2027-03-02T10:30:00Z');
const clock: Clock = { now: () => 0, getElapsedMs: () => 0, uses24HourFormat: () => false };
const picker = createDateTimePicker(clock);

beforeEach(() => mockOpen.mockReset());

describe.each([
  ['pickDate', 'dateSetAction'],
  ['pickTime', 'timeSetAction'],
] as const)('%s', (functionName, action) => {
  it('resolves to the selected value', async () => {
    mockOpen.mockResolvedValue({ action, timestamp: SELECTED_DATE.getTime(), utcOffset: 0 });
    await expect(picker[functionName](INITIAL_DATE)).resolves.toEqual(SELECTED_DATE);
  });

  it('resolves to null when the dialog is dismissed', async () => {
    mockOpen.mockResolvedValue({ action: 'dismissedAction' });
    await expect(picker[functionName](INITIAL_DATE)).resolves.toBeNull();
  });

  it('resolves to null when the native module rejects', async () => {
    mockOpen.mockRejectedValue(new Error('E_NO_ACTIVITY'));
    await expect(picker[functionName](INITIAL_DATE)).resolves.toBeNull();
  });
});

it("passes the clock's hour format to the time picker", async () => {
  mockOpen.mockResolvedValue({ action: 'dismissedAction' });
  await picker.pickTime(INITIAL_DATE);
  expect(mockOpen).toHaveBeenCalledWith(expect.objectContaining({ is24Hour: false }));
});
