import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ScreenFrame from './ScreenFrame';

const NativeStack = createNativeStackNavigator();

const frameScreen = (screen) => <ScreenFrame {...screen} />;

/** Every tab holds every screen, so that Back always returns to where the user came from. */
export default function TabStack({ home, routes }) {
  return (
    <NativeStack.Navigator
      initialRouteName={home}
      screenOptions={{ headerShown: false }}
      screenLayout={frameScreen}
    >
      {routes.map(({ name, component, fullScreen, options }) => (
        <NativeStack.Screen
          key={name}
          name={name}
          component={component}
          options={{ fullScreen, ...options }}
        />
      ))}
    </NativeStack.Navigator>
  );
}
