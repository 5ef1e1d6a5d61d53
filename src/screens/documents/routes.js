import DocumentTrackingScreen from './admin/DocumentTrackingScreen';
import ResponseReviewScreen from './admin/ResponseReviewScreen';
import SendDocumentScreen from './admin/SendDocumentScreen';
import SentDocumentsScreen from './admin/SentDocumentsScreen';
import DocumentsScreen from './list/DocumentsScreen';
import DocumentRequestScreen from './request/DocumentRequestScreen';
import ResponseConfirmationScreen from './request/ResponseConfirmationScreen';
import ResponseFormScreen from './request/ResponseFormScreen';

const MEMBER_ROUTE = {
  access: 'member',
  title: 'Document',
  signInMessage: 'Sign in to see the document that was sent to you.',
};

/** @type {import('../../navigation/routes').Route[]} */
export default [
  {
    name: 'Documents',
    component: DocumentsScreen,
    path: 'documents',
    access: 'visitor',
  },
  {
    ...MEMBER_ROUTE,
    name: 'DocumentRequest',
    component: DocumentRequestScreen,
    path: 'document-requests/:requestId',
  },
  // All recipients share one notification, so its link names the document.
  {
    ...MEMBER_ROUTE,
    name: 'DocumentRequestByDocument',
    component: DocumentRequestScreen,
    path: 'documents/:documentId',
  },
  {
    ...MEMBER_ROUTE,
    name: 'DocumentResponseForm',
    component: ResponseFormScreen,
  },
  {
    ...MEMBER_ROUTE,
    name: 'DocumentResponseConfirmation',
    component: ResponseConfirmationScreen,
  },
  {
    name: 'SentDocuments',
    component: SentDocumentsScreen,
    path: 'admin/documents',
    access: 'admin',
    title: 'Sent documents',
  },
  {
    name: 'SendDocument',
    component: SendDocumentScreen,
    access: 'admin',
    title: 'Send document',
  },
  {
    name: 'DocumentTracking',
    component: DocumentTrackingScreen,
    path: 'admin/documents/:documentId',
    access: 'admin',
    title: 'Sent document',
  },
  {
    name: 'DocumentResponseReview',
    component: ResponseReviewScreen,
    path: 'admin/document-requests/:requestId',
    access: 'admin',
    title: 'Answer',
  },
];
