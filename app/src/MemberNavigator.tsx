import type { ReactElement } from 'react';
import { AccountDetailScreen } from './features/accounts/AccountDetailScreen';
import { AddressScreen } from './features/address/AddressScreen';
import { BeneficiariesScreen } from './features/beneficiaries/BeneficiariesScreen';
import { NotificationsScreen } from './features/notifications/NotificationsScreen';
import { LinkedPlansScreen } from './features/plans/LinkedPlansScreen';
import { VerifyLinkScreen } from './features/plans/VerifyLinkScreen';
import { ChangeEmailScreen } from './features/settings/ChangeEmailScreen';
import { ChangePasswordScreen } from './features/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from './features/settings/DeleteAccountScreen';
import { ExportDataScreen } from './features/settings/ExportDataScreen';
import { SessionsScreen } from './features/settings/SessionsScreen';
import { VerifyEmailChangeScreen } from './features/settings/VerifyEmailChangeScreen';
import { TermsScreen } from './features/terms/TermsScreen';
import { PaymentCardScreen } from './features/card/PaymentCardScreen';
import { ClaimDetailScreen } from './features/claims/detail/ClaimDetailScreen';
import { ClaimDocumentsScreen } from './features/claims/detail/ClaimDocumentsScreen';
import { NewClaimScreen } from './features/claims/form/NewClaimScreen';
import { ClaimsScreen } from './features/claims/list/ClaimsScreen';
import { ReceiptsScreen } from './features/claims/receipts/ReceiptsScreen';
import { ClaimReviewScreen } from './features/claims/review/ClaimReviewScreen';
import { ContributionRateScreen } from './features/contributionRate/ContributionRateScreen';
import { CostEstimateScreen } from './features/coverage/CostEstimateScreen';
import { CoverageScreen } from './features/coverage/CoverageScreen';
import { DirectDepositScreen } from './features/deposits/DirectDepositScreen';
import { EditDepositAccountScreen } from './features/deposits/EditDepositAccountScreen';
import { PdfViewerScreen } from './features/documents/PdfViewerScreen';
import { EnrolmentScreen } from './features/enrolment/EnrolmentScreen';
import { EditGoalScreen } from './features/goals/EditGoalScreen';
import { GoalsScreen } from './features/goals/GoalsScreen';
import { HsaScreen } from './features/hsa/HsaScreen';
import { InvestmentsScreen } from './features/investments/InvestmentsScreen';
import { LinkPlanScreen } from './features/plans/LinkPlanScreen';
import { FindProviderScreen } from './features/providers/FindProviderScreen';
import { ProviderDetailScreen } from './features/providers/ProviderDetailScreen';
import { ContributeScreen } from './features/contributions/ContributeScreen';
import { MandateScreen } from './features/mandates/MandateScreen';
import { NewMandateScreen } from './features/mandates/NewMandateScreen';
import { WithdrawScreen } from './features/withdrawals/WithdrawScreen';
import { StatementsScreen } from './features/statements/StatementsScreen';
import { YearlySummariesScreen } from './features/statements/YearlySummariesScreen';
import { TransactionDetailScreen } from './features/transactions/TransactionDetailScreen';
import { TransactionsScreen } from './features/transactions/TransactionsScreen';
import { NavigationRoot } from './navigation/NavigationRoot';
import { Stack } from './navigation/Stack';
import { TabNavigator } from './TabNavigator';

const MODAL = { presentation: 'modal' } as const;
const NEW_MEMBER_STATE = { routes: [{ name: 'Tabs' }, { name: 'LinkPlan', params: { isSkippable: true } }] };

export function MemberNavigator({ isNewMember }: { isNewMember: boolean }): ReactElement {
  return (
    <NavigationRoot initialState={isNewMember ? NEW_MEMBER_STATE : undefined}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="LinkPlan" component={LinkPlanScreen} options={MODAL} />
        <Stack.Screen name="PaymentCard" component={PaymentCardScreen} options={MODAL} />

        {/* Claims */}
        <Stack.Screen name="NewClaim" component={NewClaimScreen} options={MODAL} />
        <Stack.Screen name="ClaimReview" component={ClaimReviewScreen} />
        <Stack.Screen name="Claims" component={ClaimsScreen} />
        <Stack.Screen name="ClaimDetail" component={ClaimDetailScreen} />
        <Stack.Screen name="ClaimDocuments" component={ClaimDocumentsScreen} options={MODAL} />
        <Stack.Screen name="Receipts" component={ReceiptsScreen} options={MODAL} />
        <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />

        {/* Coverage */}
        <Stack.Screen name="Coverage" component={CoverageScreen} />
        <Stack.Screen name="CostEstimate" component={CostEstimateScreen} />
        <Stack.Screen name="Hsa" component={HsaScreen} />

        {/* Providers and deposits */}
        <Stack.Screen name="FindProvider" component={FindProviderScreen} />
        <Stack.Screen name="ProviderDetail" component={ProviderDetailScreen} />
        <Stack.Screen name="DirectDeposit" component={DirectDepositScreen} />
        <Stack.Screen name="EditDepositAccount" component={EditDepositAccountScreen} options={MODAL} />

        {/* Savings */}
        <Stack.Screen name="AccountDetail" component={AccountDetailScreen} />
        <Stack.Screen name="Statements" component={StatementsScreen} />
        <Stack.Screen name="YearlySummaries" component={YearlySummariesScreen} />
        <Stack.Screen name="Transactions" component={TransactionsScreen} />
        <Stack.Screen name="TransactionDetail" component={TransactionDetailScreen} />
        <Stack.Screen name="Contribute" component={ContributeScreen} options={MODAL} />
        <Stack.Screen name="NewMandate" component={NewMandateScreen} options={MODAL} />
        <Stack.Screen name="Mandate" component={MandateScreen} />
        <Stack.Screen name="Withdraw" component={WithdrawScreen} options={MODAL} />

        {/* Enrolment and investments */}
        <Stack.Screen name="Enrolment" component={EnrolmentScreen} options={MODAL} />
        <Stack.Screen name="ContributionRate" component={ContributionRateScreen} />
        <Stack.Screen name="Goals" component={GoalsScreen} />
        <Stack.Screen name="EditGoal" component={EditGoalScreen} options={MODAL} />
        <Stack.Screen name="Beneficiaries" component={BeneficiariesScreen} />
        <Stack.Screen name="Investments" component={InvestmentsScreen} />
        <Stack.Screen name="Address" component={AddressScreen} />

        {/* Settings */}
        <Stack.Screen name="VerifyLink" component={VerifyLinkScreen} />
        <Stack.Screen name="LinkedPlans" component={LinkedPlansScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="VerifyEmailChange" component={VerifyEmailChangeScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Sessions" component={SessionsScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="ExportData" component={ExportDataScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
