import {useState} from 'react';
import Screen from '../../../components/Screen';
import QueryFallback from '../../../components/states/QueryFallback';
import Skeleton from '../../../components/states/Skeleton';
import {useAdminForm} from '../../../hooks/useAdminForms';
import FormEditor from './FormEditor';

/** Edits the form with `formId`, or a new one, which `sourceFormId` prefills. */
const FormBuilderScreen = ({route}) => {
  const {formId, sourceFormId} = route.params ?? {};
  const loadedFormId = formId ?? sourceFormId;
  const formQuery = useAdminForm(loadedFormId);
  const [resetCount, setResetCount] = useState(0);

  if (loadedFormId && !formQuery.data) {
    return (
      <Screen title={formId ? 'Edit form' : 'New form'} isScrollable>
        <QueryFallback
          query={formQuery}
          subject="form"
          skeleton={<Skeleton />}
        />
      </Screen>
    );
  }
  return (
    <FormEditor
      key={`${formId}/${sourceFormId}/${resetCount}`}
      savedForm={formId && formQuery.data}
      sourceForm={sourceFormId && formQuery.data}
      onReset={() => setResetCount(resetCount + 1)}
    />
  );
};

export default FormBuilderScreen;
