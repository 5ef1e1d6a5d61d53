import DocumentView from '../../components/files/DocumentView';

const DocumentViewerScreen = ({route}) => (
  <DocumentView file={route.params.file} title={route.params.title} />
);

export default DocumentViewerScreen;
