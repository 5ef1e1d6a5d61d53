const FIT_WIDTH = 0;
const MAX_SCALE = 4;

// Both platforms report "Password required or incorrect password."
const getErrorCode = error =>
  error.message.startsWith('Password required')
    ? 'password_protected'
    : 'damaged';

// The default indicator is a download percentage, and `uri` is a local file.
const renderActivityIndicator = () => null;

/** Returns the component that shows a local PDF, over react-native-pdf. */
const createPdfView = Pdf => {
  const PdfView = ({
    uri,
    style,
    scale = 1,
    onLoad,
    onPageChange,
    onScaleChange,
    onError,
  }) => (
    <Pdf
      source={{uri}}
      style={style}
      scale={scale}
      maxScale={MAX_SCALE}
      fitPolicy={FIT_WIDTH}
      trustAllCerts={false}
      renderActivityIndicator={renderActivityIndicator}
      onLoadComplete={pageCount => onLoad?.({pageCount})}
      onPageChanged={pageNumber => onPageChange?.(pageNumber)}
      onScaleChanged={onScaleChange}
      onError={error => onError?.({code: getErrorCode(error)})}
    />
  );

  return PdfView;
};

export default createPdfView;
