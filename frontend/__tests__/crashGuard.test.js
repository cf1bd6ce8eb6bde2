import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { ActionButton, Words } from '../src/components/ui';
import TabStack from '../src/navigation/TabStack';

test('a screen that crashes offers a way back, and another try', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const crash = new Error('A fault in a screen');
  let broken = true;
  const Home = ({ navigation }) => (
    <ActionButton label="Open" onPress={() => navigation.navigate('Fragile')} />
  );
  function Fragile() {
    if (broken) throw crash;
    return <Words>Mended</Words>;
  }
  const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

  await renderAsync(
    <NavigationContainer>
      <TabStack
        home="Home"
        routes={[
          { name: 'Home', component: Home },
          { name: 'Fragile', component: Fragile },
        ]}
      />
    </NavigationContainer>,
  );
  await press('Open');
  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(logged.mock.calls.flat()).toContain(crash);

  await press('Go back');
  await press('Open');
  broken = false;
  await press('Try again');
  expect(await screen.findByText('Mended')).toBeOnTheScreen();
});
