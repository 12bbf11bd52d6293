import {
  getInsuranceContractEndpoint,
  saveInsuranceContractEndpoint,
  saveInsurancePlanEndpoint,
} from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { getInsuranceContract } from './getInsuranceContract';
import { saveInsuranceContract } from './saveInsuranceContract';
import { saveInsurancePlan } from './saveInsurancePlans';

export function addInsuranceBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(saveInsuranceContractEndpoint, async ({ transaction, params, body }) => {
    await saveInsuranceContract(transaction, params.contractNo, body);
    return {};
  });

  router.addBackOfficeRoute(getInsuranceContractEndpoint, ({ transaction, params }) =>
    getInsuranceContract(transaction, params.contractNo),
  );

  router.addBackOfficeRoute(saveInsurancePlanEndpoint, ({ transaction, params, body }) =>
    saveInsurancePlan(transaction, params, body),
  );
}
