import {createStackNavigator} from '@react-navigation/stack';
import {screen} from '@testing-library/react-native';
import {useRef} from 'react';
import {pressButton} from '../../../dev/testing/interactions';
import {renderScreen} from '../../../dev/testing/render';
import Button from '../Button';
import Screen from '../Screen';
import UnsavedChangesGuard from './UnsavedChangesGuard';

const Stack = createStackNavigator();

const HomeScreen = ({navigation}) => (
  <Button label="Open editor" onPress={() => navigation.navigate('Editor')} />
);

const EditorScreen = ({navigation}) => {
  const guardRef = useRef(null);
  const handleSave = () => {
    guardRef.current.allowLeaving();
    navigation.goBack();
  };
  return (
    <Screen title="Editor">
      <Button label="Save" onPress={handleSave} />
      <UnsavedChangesGuard ref={guardRef} hasUnsavedChanges />
    </Screen>
  );
};

const findButton = name => screen.findByRole('button', {name});

const openEditor = async () => {
  await renderScreen(
    <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
    </Stack.Navigator>,
  );
  await pressButton('Open editor');
};

beforeEach(() => jest.useFakeTimers());

test('Keep editing stays on the screen', async () => {
  await openEditor();

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(await findButton('Save')).toBeOnTheScreen();
});

test('Discard completes the blocked navigation', async () => {
  await openEditor();

  await pressButton('Back');
  await pressButton('Discard');

  expect(await findButton('Open editor')).toBeOnTheScreen();
});

test('allowLeaving skips the question', async () => {
  await openEditor();

  await pressButton('Save');

  expect(await findButton('Open editor')).toBeOnTheScreen();
});
