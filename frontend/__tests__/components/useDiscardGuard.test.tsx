import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { Button } from '../../components/Button';
import { StackScreen } from '../../components/StackScreen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { renderWithTheme } from './renderWithTheme';

const Stack = createNativeStackNavigator();

function EditedForm() {
  const navigation = useNavigation();
  const { discardSheet, allowLeaving } = useDiscardGuard(true);
  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }
  return (
    <StackScreen title="Form" onClose={navigation.goBack} footer={<Button label="Save" onPress={saveForm} />}>
      {discardSheet}
    </StackScreen>
  );
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.useFakeTimers();
  renderWithTheme(
    <NavigationContainer initialState={{ routes: [{ name: 'Home' }, { name: 'Form' }] }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home">{() => null}</Stack.Screen>
        <Stack.Screen name="Form" component={EditedForm} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

test('choosing to keep editing stays on the form', () => {
  pressButton('Close');
  pressButton('Keep editing');

  expect(screen.getByText('Form')).toBeOnTheScreen();
});

test('choosing to discard leaves the form', () => {
  pressButton('Close');
  pressButton('Discard');

  expect(screen.queryByText('Form')).toBeNull();
});

test('a saved form leaves without a question', () => {
  pressButton('Save');

  expect(screen.queryByText('Form')).toBeNull();
});
