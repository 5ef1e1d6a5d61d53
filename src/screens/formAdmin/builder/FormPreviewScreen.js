import FormPreview from '../../../components/forms/FormPreview';
import Screen from '../../../components/Screen';

const FormPreviewScreen = ({route}) => {
  const {form} = route.params;

  return (
    <Screen
      isScrollable
      title={form.title.trim() || 'No title yet'}
      subtitle="Preview · nothing here is saved">
      <FormPreview form={form} />
    </Screen>
  );
};

export default FormPreviewScreen;
