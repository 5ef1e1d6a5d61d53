import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '../../context/ThemeContext';
import {getFileType, PDF_MIME} from '../../files/fileTypes';
import {useCachedFile} from '../../hooks/useCachedFile';
import {formatFileSize} from '../../utils/fileSize';
import {joinDetails} from '../../utils/text';
import Screen from '../Screen';
import ScreenScrollView from '../ScreenScrollView';
import DocumentActions from './DocumentActions';
import FileFallback from './FileFallback';
import ZoomableImage from './ZoomableImage';
import ZoomablePdf from './ZoomablePdf';

// The screen scrolls when large text leaves the document less than this.
const MIN_DOCUMENT_HEIGHT = 220;

const DocumentScreen = ({file, title, notice, ...screenProps}) => {
  const styles = useStyles(createStyles);
  const {localPath, uri, error: loadError, retry} = useCachedFile(file.path);
  const [renderError, setRenderError] = useState(null);
  const [pageCount, setPageCount] = useState(0);
  const [pageNumber, setPageNumber] = useState(1);
  const error = loadError ?? renderError;

  const subtitle = pageCount
    ? `Page ${pageNumber} of ${pageCount}`
    : joinDetails(getFileType(file.mime).label, formatFileSize(file.sizeBytes));

  const renderDocument = () => {
    if (!uri || error) {
      return <FileFallback path={file.path} error={error} onRetry={retry} />;
    }
    return file.mime === PDF_MIME ? (
      <ZoomablePdf
        uri={uri}
        onLoad={pdf => setPageCount(pdf.pageCount)}
        onPageChange={setPageNumber}
        onError={setRenderError}
      />
    ) : (
      <ZoomableImage uri={uri} label={title} onError={setRenderError} />
    );
  };

  return (
    <Screen title={title} subtitle={subtitle} {...screenProps}>
      <ScreenScrollView alwaysBounceVertical={false}>
        {notice}
        <View style={styles.document}>{renderDocument()}</View>
        <DocumentActions
          file={file}
          title={title}
          localPath={localPath}
          canPrint={!error}
        />
      </ScreenScrollView>
    </Screen>
  );
};

/**
 * A whole screen that shows the server file `file`, with `notice` above it.
 * Other props, such as `footer`, go to Screen.
 */
const DocumentView = ({file, title = file.fileName, ...props}) => (
  <DocumentScreen key={file.path} file={file} title={title} {...props} />
);

const createStyles = theme =>
  StyleSheet.create({
    document: {
      flex: 1,
      minHeight: MIN_DOCUMENT_HEIGHT,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: theme.colors.border,
      backgroundColor: theme.colors.surface,
    },
  });

export default DocumentView;
