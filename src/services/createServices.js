import createBackgroundFetchService from './backgroundFetch';
import createCalendarService from './calendar';
import createConnectivityService from './connectivity';
import createDateTimePicker from './dateTimePicker';
import createDeviceService from './device';
import createFilesService from './files';
import createLinksService from './links';
import createPdfView from './pdfView';
import createPickersService from './pickers';
import createPrintingService from './printing';
import createPushGateway from './pushGateway/createPushGateway';
import createSecureStorageService from './secureStorage';
import createSharingService from './sharing';
import createStorageService from './storage';
import createSvgExportService from './svgExport';
import createSystemNotificationsService from './systemNotifications';

/**
 * Composes the `services` object that App receives. `modules` holds the
 * libraries that need a phone; createNativeServices lists them.
 */
const createServices = ({modules, config}) => {
  const device = createDeviceService(modules.deviceInfo);
  const files = createFilesService(modules);

  return {
    config,
    device,
    files,
    backgroundFetch: createBackgroundFetchService(modules.backgroundFetch),
    calendar: createCalendarService(modules.calendarEvents),
    connectivity: createConnectivityService(modules.netInfo),
    links: createLinksService(modules.linking),
    pickers: createPickersService(modules, files),
    printing: createPrintingService(modules, {files, device}),
    pushGateway: createPushGateway(modules, config.serverUrl),
    secureStorage: createSecureStorageService(modules),
    sharing: createSharingService(modules, files),
    storage: createStorageService(modules.asyncStorage),
    svgExport: createSvgExportService(modules.svgRenderer),
    systemNotifications: createSystemNotificationsService(
      modules.notifyKit,
      device,
    ),
    views: {
      DateTimePicker: createDateTimePicker(modules.DateTimePickerModal),
      PdfView: createPdfView(modules.Pdf),
    },
  };
};

export default createServices;
