import {useReturnedSubmissionCount} from '../../hooks/useSubmissions';
import SubmissionDetailScreen from './detail/SubmissionDetailScreen';
import FormFillScreen from './fill/FormFillScreen';
import SubmitConfirmationScreen from './fill/SubmitConfirmationScreen';
import FormsScreen from './list/FormsScreen';

export default [
  {
    name: 'Forms',
    component: FormsScreen,
    path: 'forms',
    access: 'visitor',
    useBadgeCount: useReturnedSubmissionCount,
  },
  {
    name: 'FormFill',
    component: FormFillScreen,
    path: 'forms/:formId',
    access: 'member',
    title: 'Form',
    signInMessage: 'Sign in to fill in this form.',
  },
  {
    name: 'SubmitConfirmation',
    component: SubmitConfirmationScreen,
    access: 'member',
  },
  {
    name: 'SubmissionDetail',
    component: SubmissionDetailScreen,
    path: 'submissions/:submissionId',
    access: 'member',
    title: 'Your form',
    signInMessage: 'Sign in to see the form you sent.',
  },
];
