import { TERMS_VERSION } from '@tandem/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NavigationRoot } from '../../navigation/NavigationRoot';
import { Stack } from '../../navigation/Stack';
import { useServices } from '../../services/ServicesContext';
import { Button, Screen, SuccessState } from '../../ui';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyPasswordResetScreen } from './VerifyPasswordResetScreen';
import { VerifySignUpScreen } from './VerifySignUpScreen';
import { WelcomeScreen } from './WelcomeScreen';

const RESET_STATE = { routes: [{ name: 'SignIn' }, { name: 'ResetPassword', params: { email: '' } }] };

/** Until the terms are accepted, Welcome is the only route. */
export function SignedOutNavigator(): ReactElement {
  const { t } = useTranslation();
  const { preferences, sessionManager } = useServices();
  const { termsAcceptance, hasSignedIn } = useStore(preferences);
  const lastEvent = useStore(sessionManager.state, (state) => state.lastEvent);
  const [isDeletionAcknowledged, setIsDeletionAcknowledged] = useState(false);
  // The password that awaits its code. It is not a route parameter, so that navigation state holds no secret.
  const [password, setPassword] = useState('');

  if (lastEvent === 'deletion' && !isDeletionAcknowledged) {
    return (
      <Screen
        header="plain"
        footer={<Button label={t('common.done')} onPress={() => setIsDeletionAcknowledged(true)} />}
      >
        <SuccessState title={t('auth.deletedTitle')} message={t('auth.deletedMessage')} />
      </Screen>
    );
  }

  return (
    <NavigationRoot initialState={lastEvent === 'forgottenPassword' ? RESET_STATE : undefined}>
      {termsAcceptance?.version === TERMS_VERSION ? (
        <Stack.Navigator initialRouteName={hasSignedIn ? 'SignIn' : 'SignUp'}>
          <Stack.Screen name="SignUp">
            {(props) => <SignUpScreen {...props} terms={termsAcceptance} onPasswordChosen={setPassword} />}
          </Stack.Screen>
          <Stack.Screen name="VerifySignUp">
            {(props) => <VerifySignUpScreen {...props} password={password} />}
          </Stack.Screen>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ResetPassword">
            {(props) => <ResetPasswordScreen {...props} onPasswordChosen={setPassword} />}
          </Stack.Screen>
          <Stack.Screen name="VerifyPasswordReset">
            {(props) => <VerifyPasswordResetScreen {...props} password={password} />}
          </Stack.Screen>
        </Stack.Navigator>
      ) : (
        <Stack.Navigator>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        </Stack.Navigator>
      )}
    </NavigationRoot>
  );
}
