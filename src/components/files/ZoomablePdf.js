import {StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useStyles} from '../../context/ThemeContext';
import {useZoom} from '../../hooks/useZoom';
import ZoomControls from './ZoomControls';

const ZoomablePdf = pdfProps => {
  const styles = useStyles(createStyles);
  const {PdfView} = useServices().views;
  const zoom = useZoom();

  return (
    <>
      <PdfView
        {...pdfProps}
        scale={zoom.requestedScale}
        onScaleChange={zoom.setCurrentScale}
        style={styles.pdf}
      />
      <ZoomControls zoom={zoom} />
    </>
  );
};

const createStyles = theme =>
  StyleSheet.create({
    pdf: {flex: 1, backgroundColor: theme.colors.surfaceVariant},
  });

export default ZoomablePdf;
