import { saveInsuranceContractEndpoint, saveInsurancePlanEndpoint } from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { saveInsuranceContract } from './saveInsuranceContract';
import { saveInsurancePlan } from './saveInsurancePlan';

export function addInsuranceBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(saveInsuranceContractEndpoint, async ({ transaction, params, body }) => {
    await saveInsuranceContract(transaction, params.contractNo, body);
    return {};
  });

  router.addBackOfficeRoute(saveInsurancePlanEndpoint, ({ transaction, params, body }) =>
    saveInsurancePlan(transaction, params, body),
  );
}
