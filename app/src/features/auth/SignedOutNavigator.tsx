import { TERMS_VERSION } from '@tandem/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { Stack } from '../../navigation/Stack';
import { useServices } from '../../services/ServicesContext';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifySignUpScreen } from './VerifySignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

/** Until the terms are accepted, Welcome is the only route. */
export function SignedOutNavigator(): ReactElement {
  const { termsAcceptance, hasSignedIn } = useStore(useServices().preferences);

  return (
    <NavigationRoot>
      {termsAcceptance?.version === TERMS_VERSION ? (
        <Stack.Navigator initialRouteName={hasSignedIn ? 'SignIn' : 'SignUp'}>
          <Stack.Screen name="SignUp">{(props) => <SignUpScreen {...props} terms={termsAcceptance} />}</Stack.Screen>
          <Stack.Screen name="VerifySignUp" component={VerifySignUpScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
        </Stack.Navigator>
      ) : (
        <Stack.Navigator>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        </Stack.Navigator>
      )}
    </NavigationRoot>
  );
}
