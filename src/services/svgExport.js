import ServiceError from './ServiceError';

/** Renders a mounted react-native-svg `<Svg>` to a base64-encoded PNG. */
const createSvgExportService = svgRenderer => ({
  exportPng: async svgInstance => {
    const base64 = await new Promise(resolve =>
      svgRenderer.toDataURL(svgInstance, resolve),
    );
    // iOS calls back without a value when the view has not been laid out.
    if (!base64) {
      throw new ServiceError('export_failed', 'toDataURL returned no image');
    }
    return base64;
  },
});

export default createSvgExportService;
