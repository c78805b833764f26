import Pdf from 'react-native-pdf';

const MAX_SCALE = 5;

/**
 * Shows the local file at `uri`, with scrolling and zoom. `onLoad` receives the page count,
 * `onPageChange` a page number from 1, and `onError` either `password` or `unreadable`.
 */
export function PdfView({ uri, password = '', style, onLoad, onPageChange, onError }) {
  return (
    <Pdf
      // iOS reads the password only when it loads a path.
      key={password}
      source={{ uri }}
      password={password}
      trustAllCerts={false}
      maxScale={MAX_SCALE}
      // The default indicator prints "0.00%".
      renderActivityIndicator={() => null}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      // Both platforms report the cause only in the message.
      onError={({ message }) => onError(/password/i.test(message) ? 'password' : 'unreadable')}
      style={style}
    />
  );
}
