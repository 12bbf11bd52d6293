import {
  acknowledgePayrollChangeEndpoint,
  getPersonalInfoEndpoint,
  listPayrollChangesEndpoint,
} from '@tandem/core/back-office';
import type { Dependencies } from '../../Dependencies';
import type { Router } from '../../http/Router';
import { getPersonalInfo } from './getPersonalInfo';
import { acknowledgePayrollChange, listPayrollChanges } from './payrollChanges';

export function addEnrolmentBackOfficeRoutes(router: Router, { config }: Dependencies): void {
  router.addBackOfficeRoute(listPayrollChangesEndpoint, ({ transaction, query }) =>
    listPayrollChanges(transaction, query),
  );

  router.addBackOfficeRoute(acknowledgePayrollChangeEndpoint, async ({ transaction, params, now }) => {
    await acknowledgePayrollChange(transaction, params.changeId, now);
    return {};
  });

  router.addBackOfficeRoute(getPersonalInfoEndpoint, ({ transaction, params }) =>
    getPersonalInfo(transaction, config.encryptionKeys, params.planId),
  );
}
