import './fakes/blobUtilModule.js';
import { fireEvent, screen } from '@testing-library/react-native';
import PdfView from '../../../src/services/native/PdfView.js';
import { renderWithTheme } from './renderWithTheme.js';

const FILE_PATH = '/caches/downloads/payslip.pdf';

function renderPdf() {
    const callbacks = { onPageChange: jest.fn(), onError: jest.fn() };
    renderWithTheme(<PdfView uri={`file://${FILE_PATH}`} {...callbacks} />);
    return callbacks;
}

const getNativeView = () => screen.UNSAFE_getByProps({ path: FILE_PATH });

/** The library's native view reports every event as one string. */
const emitMessage = message => fireEvent(getNativeView(), 'change', { nativeEvent: { message } });

test('certificate validation is enabled', () => {
    renderPdf();

    expect(getNativeView().props.trustAllCerts).toBe(false);
});

test.each([
    ['loadComplete|3|595|842', [1, 3]],
    ['pageChanged|2|3', [2, 3]],
])('the event %s reports the page and the page count %j', (message, expected) => {
    const { onPageChange } = renderPdf();

    emitMessage(message);

    expect(onPageChange).toHaveBeenCalledWith(...expected);
});

test('an unreadable file is reported as an error', () => {
    const { onError } = renderPdf();

    emitMessage('error|Load pdf failed');

    expect(onError).toHaveBeenCalledWith(new Error('Load pdf failed'));
});
