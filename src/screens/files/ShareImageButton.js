import IconButton from '../../components/IconButton';
import {useCachedFile} from '../../hooks/useCachedFile';
import {useFileActions} from '../../hooks/useFileActions';

const ShareImageButton = ({file}) => {
  const {localPath} = useCachedFile(file.path);
  const {shareFile} = useFileActions({file, localPath});

  return (
    <IconButton
      icon="share-variant"
      label="Share"
      disabled={!localPath}
      onPress={shareFile}
    />
  );
};

export default ShareImageButton;
