import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import JoinScreen from '../screens/auth/JoinScreen';
import SignInScreen from '../screens/auth/SignInScreen';

const NativeStack = createNativeStackNavigator();

export default function SignedOutStack({ theme }) {
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <NativeStack.Navigator screenOptions={{ headerShown: false }}>
        <NativeStack.Screen name="SignIn" component={SignInScreen} />
        <NativeStack.Screen name="Join" component={JoinScreen} />
        <NativeStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      </NativeStack.Navigator>
    </NavigationContainer>
  );
}
