import {useAnswerForm} from '../../hooks/useAnswerForm';
import FormProgress from './FormProgress';
import QuestionList from './QuestionList';

const keepTemporaryFile = async localFile => localFile;

/** Shows `form` as members see it. Nothing is saved or uploaded. */
const FormPreview = ({form}) => {
  const {control} = useAnswerForm({form});

  return (
    <>
      <FormProgress form={form} control={control} />
      <QuestionList
        form={form}
        control={control}
        storeFile={keepTemporaryFile}
      />
    </>
  );
};

export default FormPreview;
