import {useState} from 'react';
import FileFallback from '../../components/files/FileFallback';
import ZoomableImage from '../../components/files/ZoomableImage';
import {useCachedFile} from '../../hooks/useCachedFile';

const ImagePage = ({path, label, onSwipe}) => {
  const {uri, error: loadError, retry} = useCachedFile(path);
  const [renderError, setRenderError] = useState(null);
  const error = loadError ?? renderError;

  return uri && !error ? (
    <ZoomableImage
      uri={uri}
      label={label}
      onSwipe={onSwipe}
      onError={setRenderError}
    />
  ) : (
    <FileFallback path={path} error={error} onRetry={retry} />
  );
};

export default ImagePage;
