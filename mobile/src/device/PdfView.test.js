import { render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView.js';

// The library's own JavaScript runs; only its native modules are mocked.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => 'NativePdfView');
jest.mock('react-native-blob-util', () => ({ fs: { dirs: {}, unlink: jest.fn() } }));

const handlers = { onLoad: jest.fn(), onPageChange: jest.fn(), onError: jest.fn() };

function renderNativeView() {
  render(<PdfView uri="file:///documents/predial.pdf" {...handlers} />);
  return screen.root.findByType('NativePdfView');
}

test('passes the local path to the native view, with certificate validation on', () => {
  expect(renderNativeView().props).toMatchObject({
    path: '/documents/predial.pdf',
    trustAllCerts: false,
  });
});

test.each([
  ['loadComplete|6|612|792', 'onLoad', 6],
  ['pageChanged|2|6', 'onPageChange', 2],
  ['error|Password required or incorrect password.', 'onError', 'password'],
  ['error|Load pdf failed', 'onError', 'unreadable'],
])('the native message "%s" calls %s with %p', (message, handlerName, expected) => {
  renderNativeView().props.onChange({ nativeEvent: { message } });

  expect(handlers[handlerName]).toHaveBeenLastCalledWith(expected);
});
