import DocumentViewerScreen from './DocumentViewerScreen';
import ImageViewerScreen from './ImageViewerScreen';

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {name: 'DocumentViewer', component: DocumentViewerScreen, access: 'visitor'},
  {
    name: 'ImageViewer',
    component: ImageViewerScreen,
    access: 'visitor',
    // The back swipe would compete with panning and with paging.
    options: {gestureEnabled: false},
  },
];
