import FormBuilderScreen from './builder/FormBuilderScreen';
import FormPreviewScreen from './builder/FormPreviewScreen';
import FormListScreen from './FormListScreen';
import SubmissionReviewListScreen from './review/SubmissionReviewListScreen';
import SubmissionReviewScreen from './review/SubmissionReviewScreen';

export default [
  {
    name: 'FormList',
    component: FormListScreen,
    path: 'admin/forms',
    access: 'admin',
    title: 'Form builder',
  },
  {
    name: 'FormBuilder',
    component: FormBuilderScreen,
    path: 'admin/form-builder',
    access: 'admin',
    title: 'Form builder',
  },
  {
    name: 'FormPreview',
    component: FormPreviewScreen,
    access: 'admin',
    title: 'Preview',
  },
  {
    name: 'SubmissionReviewList',
    component: SubmissionReviewListScreen,
    path: 'admin/submissions',
    access: 'admin',
    title: 'Submissions',
  },
  {
    name: 'SubmissionReview',
    component: SubmissionReviewScreen,
    path: 'admin/submissions/:submissionId',
    access: 'admin',
    title: 'Submission',
  },
];
