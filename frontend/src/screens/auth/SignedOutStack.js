import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import ForgotPasswordScreen from './ForgotPasswordScreen';
import JoinScreen from './JoinScreen';
import SignInScreen from './SignInScreen';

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
