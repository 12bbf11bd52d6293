import type { PlanType } from '@tandem/core';
import type { NavigationProp, NavigatorScreenParams, RouteProp, StackActionHelpers } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Insurance: { planId: string } | undefined;
  Savings: { planId: string } | undefined;
  More: undefined;
};

export type StackParamList = {
  // Signed out
  Welcome: undefined;
  SignUp: undefined;
  VerifySignUp: { verificationId: string; email: string };
  SignIn: undefined;

  // Plans
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LinkPlan: { type?: PlanType; isSkippable?: boolean };
  PaymentCard: { planId: string };

  // Claims

  // Coverage

  // Providers and deposits

  // Savings

  // Enrolment and investments

  // Settings
};

export type StackNavigation = NavigationProp<StackParamList> & StackActionHelpers<StackParamList>;

export interface StackScreenProps<Name extends keyof StackParamList> {
  route: RouteProp<StackParamList, Name>;
  navigation: StackNavigation;
}

export interface TabScreenProps<Name extends keyof TabParamList> {
  route: RouteProp<TabParamList, Name>;
  navigation: Pick<NavigationProp<TabParamList, Name>, 'setParams'>;
}
