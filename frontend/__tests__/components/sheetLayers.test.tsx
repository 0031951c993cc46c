import { createNavigationContainerRef, NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Modal, Platform, TextInput } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { BottomSheet } from '../../components/BottomSheet';
import { TextField } from '../../components/TextField';
import { renderWithTheme } from './renderWithTheme';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function SheetWithField() {
  return (
    <BottomSheet visible title="Rename" onClose={jest.fn()}>
      <TextField autoFocus label="Name" />
    </BottomSheet>
  );
}

function advanceOneSecond() {
  act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('when a screen opens above a screen with an open sheet', () => {
  beforeEach(() => {
    renderWithTheme(
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Home" component={SheetWithField} />
          <Stack.Screen name="Detail">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
    act(() => navigationRef.dispatch(StackActions.push('Detail')));
    advanceOneSecond();
  });

  test('the sheet’s native layer is removed', () => {
    expect(screen.UNSAFE_queryByType(FullWindowOverlay)).toBeNull();
  });

  test('going back shows the sheet again', () => {
    act(() => navigationRef.goBack());

    expect(screen.getByRole('heading', { name: 'Rename' })).toBeOnTheScreen();
  });
});

describe('on Android', () => {
  let platform: jest.ReplaceProperty<typeof Platform.OS>;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
    renderWithTheme(<SheetWithField />);
  });
  afterEach(() => platform.restore());

  test('a sheet’s field does not take the focus before the window is shown', () => {
    advanceOneSecond();

    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
    expect(screen.UNSAFE_getByType(TextInput).instance.focus).not.toHaveBeenCalled();
  });

  test('a sheet’s field takes the focus after the window is shown', () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'show');
    advanceOneSecond();

    expect(screen.UNSAFE_getByType(TextInput).instance.focus).toHaveBeenCalledTimes(1);
  });
});
