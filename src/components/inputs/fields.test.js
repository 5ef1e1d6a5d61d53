import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/render';
import {requireText} from '../../utils/validation';
import Button from '../Button';
import DateField from './DateField';
import DateTimeField from './DateTimeField';
import FormTextField from './FormTextField';
import OptionGroup from './OptionGroup';
import SearchField from './SearchField';
import SwitchRow from './SwitchRow';

beforeEach(() => jest.useFakeTimers());

describe('FormTextField', () => {
  const TitleForm = ({onSave}) => {
    const {control, handleSubmit} = useForm({defaultValues: {title: ''}});
    return (
      <>
        <FormTextField
          control={control}
          name="title"
          label="Title"
          maxLength={3}
          rules={requireText('Enter a title')}
        />
        <Button label="Save" onPress={handleSubmit(values => onSave(values))} />
      </>
    );
  };

  const submitTitle = async (title, onSave = jest.fn()) => {
    await renderScreen(<TitleForm onSave={onSave} />);
    fireEvent.changeText(screen.getByLabelText('Title'), title);
    await pressButton('Save');
  };

  test('measures maxLength in code points', async () => {
    const onSave = jest.fn();

    await submitTitle('🔥🔥🔥', onSave);

    await waitFor(() => expect(onSave).toHaveBeenCalledWith({title: '🔥🔥🔥'}));
  });

  test('refuses text over maxLength without truncating it', async () => {
    await submitTitle('ᐊᐊᐊᐊ');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Use 3 characters or fewer',
    );
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('ᐊᐊᐊᐊ');
  });

  test('refuses whitespace as required text', async () => {
    await submitTitle('  ');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a title');
  });
});

describe('date fields', () => {
  const pickDate = async text => {
    await pressButton('When');
    fireEvent.changeText(screen.getByLabelText('When picker'), text);
    await pressButton('Confirm');
  };

  test('DateField reports the chosen day as YYYY-MM-DD', async () => {
    const onChange = jest.fn();
    await renderScreen(<DateField label="When" onChange={onChange} />);

    await pickDate('2027-03-01');

    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });

  test('DateField keeps its day when confirmed unchanged', async () => {
    const onChange = jest.fn();
    await renderScreen(
      <DateField label="When" value="2027-03-01" onChange={onChange} />,
    );

    await pressButton('When');
    await pressButton('Confirm');

    expect(onChange).toHaveBeenCalledWith('2027-03-01');
  });

  test('DateTimeField reports the chosen local time as an instant', async () => {
    const onChange = jest.fn();
    await renderScreen(<DateTimeField label="When" onChange={onChange} />);

    await pickDate('2027-07-01T11:00');

    expect(onChange).toHaveBeenCalledWith('2027-07-01T18:00:00.000Z');
  });
});

test.each([
  ['Ferry', ['bus', 'ferry']],
  ['Bus', []],
])(
  'pressing %s in a multiple OptionGroup toggles it',
  async (name, expectedValue) => {
    const options = [
      {value: 'bus', label: 'Bus'},
      {value: 'ferry', label: 'Ferry'},
    ];
    const onChange = jest.fn();
    await renderScreen(
      <OptionGroup
        isMultiple
        options={options}
        value={['bus']}
        onChange={onChange}
      />,
    );

    fireEvent.press(screen.getByRole('checkbox', {name}));

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  },
);

test('pressing a SwitchRow inverts its value', async () => {
  const onValueChange = jest.fn();
  await renderScreen(
    <SwitchRow title="Notify" value onValueChange={onValueChange} />,
  );

  fireEvent.press(screen.getByRole('switch', {name: 'Notify', checked: true}));

  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('SearchField searches once for consecutive keystrokes', async () => {
  const onSearch = jest.fn();
  await renderScreen(<SearchField label="Search" onSearch={onSearch} />);

  fireEvent.changeText(screen.getByLabelText('Search'), 'cli');
  fireEvent.changeText(screen.getByLabelText('Search'), 'clinic ');

  await waitFor(() => expect(onSearch.mock.calls).toEqual([['clinic']]));
});
