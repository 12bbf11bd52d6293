import type { ClaimRequest, NearbyProvider, PlanType } from '@tandem/core';
import type { NavigationProp, NavigatorScreenParams, RouteProp, StackActionHelpers } from '@react-navigation/native';

/** A file on the phone (`path`) or on the server (`storageKey`). */
interface ReceiptParam {
  storageKey: string;
  path: string | null;
  mime: string | null;
}

/** What a new claim starts with. `benefitCode` implies `type`. */
export interface ClaimPrefill extends Partial<Omit<ClaimRequest, 'id' | 'planId' | 'attachmentKeys'>> {
  receipts?: ReceiptParam[];
}

/** A PDF that the server never changes. */
export interface RemotePdf {
  title: string;
  urlPath: string;
  /** Unique among the member's downloads. */
  cacheFileName: string;
  /** The name that a recipient sees. */
  sharedFileName: string;
}

/** A code that was sent to `email`. */
interface PendingVerification {
  verificationId: string;
  email: string;
}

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
  VerifySignUp: PendingVerification;
  SignIn: undefined;
  ResetPassword: { email: string };
  VerifyPasswordReset: PendingVerification;

  // Plans
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LinkPlan: { type?: PlanType; isSkippable?: boolean };
  PaymentCard: { planId: string };

  // Claims
  NewClaim: { planId: string; prefill?: ClaimPrefill; draftId?: string };
  ClaimReview: { request: ClaimRequest; receipts: ReceiptParam[] };
  Claims: { planId: string };
  ClaimDetail: { claimId: string; isJustSubmitted?: boolean };
  ClaimDocuments: { claimId: string; requestId: string; message: string };
  Receipts: { receipts: ReceiptParam[]; index: number };
  PdfViewer: RemotePdf;

  // Coverage
  Coverage: { planId: string; patientId: string | null };
  CostEstimate: { planId: string; patientId: string | null };
  Hsa: { planId: string };

  // Providers and deposits
  FindProvider: { planId: string };
  ProviderDetail: { planId: string; provider: NearbyProvider; isSampleData: boolean };
  DirectDeposit: { planId: string };
  EditDepositAccount: { planId: string };

  // Savings
  AccountDetail: { planId: string; accountId: string };
  Statements: { planId: string };
  YearlySummaries: undefined;
  Transactions: { accountId?: string };
  TransactionDetail: { transactionId: string };
  /** `draftId` names the outbox entry to replace. */
  Contribute: { planId: string; accountId?: string; amountCents?: number; draftId?: string };
  NewMandate: undefined;
  Mandate: { mandateId: string };
  Withdraw: { planId: string };

  // Enrolment and investments
  Enrolment: { planId: string };
  ContributionRate: { planId: string; ratePct?: number };
  Goals: { planId: string };
  EditGoal: { planId: string; goalId?: string };
  Beneficiaries: { planId: string };
  Investments: { planId: string };
  Address: undefined;

  // Settings
  VerifyLink: PendingVerification;
  LinkedPlans: undefined;
  Notifications: undefined;
  ChangeEmail: undefined;
  VerifyEmailChange: PendingVerification;
  ChangePassword: undefined;
  Sessions: undefined;
  Terms: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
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
