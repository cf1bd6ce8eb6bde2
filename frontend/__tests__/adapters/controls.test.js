import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, renderAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { ActionButton, Sheet, Words } from '../../src/components/ui';
import Snackbar from '../../src/components/ui/Snackbar';
import { useBackButton } from '../../src/hooks/useBackButton';
import TabStack from '../../src/navigation/TabStack';

// Jest has no native driver, so animations run in JavaScript.
jest.mock('../../src/components/ui/motion', () => ({ DRIVER: { useNativeDriver: false } }));
jest.useFakeTimers();

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

test('a button that its own press disables is not left pressed in', async () => {
  const undo = (disabled) => <ActionButton label="Undo" disabled={disabled} />;
  render(undo(false));
  fireEvent(screen.getByRole('button'), 'pressIn');
  await pass(500);
  fireEvent(screen.getByRole('button'), 'pressOut');
  screen.rerender(undo(true));
  await pass(2000);
  screen.rerender(undo(false));
  expect(screen.getByRole('button')).toHaveStyle({ transform: [{ scale: 1 }] });
});

test('a sheet puts away a keyboard that would cover it', async () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderAsync(<Sheet title="Site" visible={false} />);
  expect(dismiss).not.toHaveBeenCalled();
  await screen.rerenderAsync(<Sheet title="Site" visible />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('VoiceOver hears that a save failed', async () => {
    await renderAsync(<Snackbar tone="bad" message="Couldn't save, retry" />);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Couldn't save, retry");
  });
} else {
  test('the back button leaves a covering screen first, and then closes the card beneath', async () => {
    function Home({ navigation }) {
      const [open, setOpen] = useState(true);
      useBackButton(() => setOpen(false), open);
      return open && <ActionButton label="Card" onPress={() => navigation.navigate('Detail')} />;
    }
    const routes = [
      { name: 'Home', component: Home },
      {
        name: 'Detail',
        component: function Detail() {
          return <Words>Detail</Words>;
        },
      },
    ];
    const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await renderAsync(
      <NavigationContainer>
        <TabStack home="Home" routes={routes} />
      </NavigationContainer>,
    );
    fireEvent.press(screen.getByText('Card'));
    expect(screen.getByText('Detail')).toBeOnTheScreen();

    await pressBack();
    expect(screen.getByText('Card')).toBeOnTheScreen();
    await pressBack();
    expect(screen.queryByText('Card')).toBeNull();
  });
}
