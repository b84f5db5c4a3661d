import { execFileSync } from 'node:child_process';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import AndroidDateTimePicker from '../../../src/services/native/AndroidDateTimePicker.js';
import IosDateTimePicker from '../../../src/services/native/IosDateTimePicker.js';
import { renderWithTheme } from './renderWithTheme.js';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'RNDateTimePicker',
    DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const props = {
    mode: 'date',
    title: 'From',
    value: '2027-02-08',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
};
const PICKED_DATE = new Date(2027, 1, 12, 12);

/**
 * Returns what the native picker shows on a phone in timezone, and what it gives back unchanged.
 * It uses a child process, because Jest cannot change its own zone.
 */
function convertInTimezone(timezone, mode, value) {
    const script = `
        import { fromNativeValue, toNativeProps } from './src/services/native/pickerValues.js';
        const [mode, value] = process.argv.slice(1);
        const { value: date, timeZoneName } = toNativeProps({ mode, value });
        const shown = date.toLocaleString('sv-SE', { timeZone: timeZoneName });
        console.log(JSON.stringify({ shown, returned: fromNativeValue(mode, date) }));`;
    const nodeArguments = ['--input-type=module', '--eval', script, mode, value];
    return JSON.parse(execFileSync(process.execPath, nodeArguments, { env: { TZ: timezone } }));
}

beforeEach(() => jest.clearAllMocks());

test.each([
    ['date', '2027-02-08', 'America/Toronto'],
    ['date', '2027-02-08', 'Pacific/Auckland'],
    // Midnight does not exist there on this date.
    ['date', '2026-09-06', 'America/Santiago'],
    ['time', '00:00', 'America/Toronto'],
    ['time', '23:45', 'Asia/Kathmandu'],
])('the %s %s is unchanged on a phone in %s', (mode, value, timezone) => {
    expect(convertInTimezone(timezone, mode, value)).toEqual({
        shown: expect.stringContaining(value),
        returned: value,
    });
});

describe('on Android', () => {
    const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

    test('the picked date is confirmed as YYYY-MM-DD', () => {
        renderWithTheme(<AndroidDateTimePicker {...props} />);

        getDialogOptions().onValueChange({}, PICKED_DATE);

        expect(props.onConfirm).toHaveBeenCalledWith('2027-02-12');
    });

    test('dismissing the dialog cancels', () => {
        renderWithTheme(<AndroidDateTimePicker {...props} />);

        getDialogOptions().onDismiss();

        expect(props.onCancel).toHaveBeenCalledTimes(1);
    });

    test('a render with new callbacks does not reopen the dialog', () => {
        renderWithTheme(<AndroidDateTimePicker {...props} />);

        screen.rerender(<AndroidDateTimePicker {...props} onConfirm={jest.fn()} />);

        expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('unmounting closes the dialog', () => {
        renderWithTheme(<AndroidDateTimePicker {...props} />);

        screen.unmount();

        expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    });
});

describe('on iOS', () => {
    const pressDone = () => fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    test('a selection is confirmed only by Done', () => {
        renderWithTheme(<IosDateTimePicker {...props} />);

        fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'valueChange', {}, PICKED_DATE);
        expect(props.onConfirm).not.toHaveBeenCalled();

        pressDone();
        expect(props.onConfirm).toHaveBeenCalledWith('2027-02-12');
    });

    test.each([
        [{ minimumDate: '2027-03-01' }, '2027-03-01'],
        [{ maximumDate: '2027-01-31' }, '2027-01-31'],
    ])('a value outside %j is confirmed as the nearest allowed date', (range, expected) => {
        renderWithTheme(<IosDateTimePicker {...props} {...range} />);

        pressDone();

        expect(props.onConfirm).toHaveBeenCalledWith(expected);
    });
});
