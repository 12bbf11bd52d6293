import type { Endpoint } from '@tandem/core';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from './Dependencies';
import { sendEmailJob } from './email/sendEmailJob';
import { addAccountBackOfficeRoutes } from './features/account/backOfficeRoutes';
import { addAccountRoutes } from './features/account/routes';
import { addAccountDeletionPageRoutes } from './features/accountDeletionPage/routes';
import { addAddressRoutes } from './features/address/routes';
import { addAuditBackOfficeRoutes } from './features/audit/backOfficeRoutes';
import { deleteExpiredAuthRecordsJob } from './features/auth/deleteExpiredAuthRecordsJob';
import { addAuthRoutes } from './features/auth/routes';
import { addBankFileBackOfficeRoutes } from './features/bankFiles/backOfficeRoutes';
import { addBiometricsRoutes } from './features/biometrics/routes';
import { addClaimBackOfficeRoutes } from './features/claims/backOfficeRoutes';
import { addClaimRoutes } from './features/claims/routes';
import { addEnrolmentBackOfficeRoutes } from './features/enrolment/backOfficeRoutes';
import { addEnrolmentRoutes } from './features/enrolment/routes';
import { deleteFileContentJob, deleteUnattachedFilesJob } from './features/files/deleteUnattachedFilesJob';
import { addDepositRoutes } from './features/deposits/routes';
import { addFileRoutes } from './features/files/routes';
import { addFundBackOfficeRoutes } from './features/funds/backOfficeRoutes';
import { addHealthRoutes } from './features/health/routes';
import { addHomeRoutes } from './features/home/routes';
import { addImportBackOfficeRoutes } from './features/imports/backOfficeRoutes';
import { addInsuranceBackOfficeRoutes } from './features/insurance/backOfficeRoutes';
import { addLinkingBackOfficeRoutes } from './features/linking/backOfficeRoutes';
import { addLinkingRoutes } from './features/linking/routes';
import { addMandateRoutes } from './features/mandates/routes';
import { addNotificationRoutes } from './features/notifications/routes';
import { addOpenApiRoutes } from './features/openApi/routes';
import { addPasswordRoutes } from './features/passwords/routes';
import { activateMandatesJob } from './features/payments/activateMandatesJob';
import { addPaymentRoutes } from './features/payments/routes';
import { addPerformanceRoutes } from './features/performance/routes';
import { addPlanBackOfficeRoutes } from './features/plans/backOfficeRoutes';
import { addProviderRoutes } from './features/providers/routes';
import { addSavingsBackOfficeRoutes } from './features/savings/backOfficeRoutes';
import { addSavingsRoutes } from './features/savings/routes';
import { addStatementRoutes } from './features/statements/routes';
import { addSummaryRoutes } from './features/summaries/routes';
import { addTransactionBackOfficeRoutes } from './features/transactions/backOfficeRoutes';
import { addTransactionRoutes } from './features/transactions/routes';
import { addWithdrawalRoutes } from './features/withdrawals/routes';
import { createApp } from './http/createApp';
import { Router } from './http/Router';
import type { Job } from './jobs/Job';
import { unlockAbandonedJobsJob } from './jobs/unlockAbandonedJobs';

const ROUTE_TABLE: ((router: Router, dependencies: Dependencies) => void)[] = [
  addAuthRoutes,
  addPasswordRoutes,
  addBiometricsRoutes,
  addAccountRoutes,
  addNotificationRoutes,
  addHomeRoutes,
  addLinkingRoutes,
  addLinkingBackOfficeRoutes,

  addInsuranceBackOfficeRoutes,
  addProviderRoutes,
  addDepositRoutes,
  addFileRoutes,
  addClaimRoutes,
  addClaimBackOfficeRoutes,

  addAddressRoutes,
  addEnrolmentRoutes,
  addMandateRoutes,
  addPaymentRoutes,
  addPerformanceRoutes,
  addSavingsRoutes,
  addStatementRoutes,
  addSummaryRoutes,
  addTransactionRoutes,
  addWithdrawalRoutes,
  addFundBackOfficeRoutes,
  addSavingsBackOfficeRoutes,
  addTransactionBackOfficeRoutes,
  addImportBackOfficeRoutes,

  addAccountBackOfficeRoutes,
  addAuditBackOfficeRoutes,
  addBankFileBackOfficeRoutes,
  addEnrolmentBackOfficeRoutes,
  addPlanBackOfficeRoutes,

  addAccountDeletionPageRoutes,
  addHealthRoutes,
  addOpenApiRoutes,
];

export const JOBS: Job[] = [
  sendEmailJob,
  deleteExpiredAuthRecordsJob,
  deleteUnattachedFilesJob,
  deleteFileContentJob,
  unlockAbandonedJobsJob,
  activateMandatesJob,
];

export interface Server {
  app: FastifyInstance;
  endpoints: Endpoint[];
}

export function buildServer(dependencies: Dependencies): Server {
  const app = createApp(dependencies);
  const router = new Router(app, dependencies.database, dependencies.clock);
  for (const addRoutes of ROUTE_TABLE) {
    addRoutes(router, dependencies);
  }
  return { app, endpoints: router.endpoints };
}
