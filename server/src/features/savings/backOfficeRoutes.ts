import { saveSavingsGroupEndpoint, saveSavingsPlanEndpoint } from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { saveSavingsGroup } from './saveSavingsGroup';
import { saveSavingsPlan } from './saveSavingsPlan';

export function addSavingsBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(saveSavingsGroupEndpoint, async ({ transaction, params, body }) => {
    await saveSavingsGroup(transaction, params.groupNo, body);
    return {};
  });

  router.addBackOfficeRoute(saveSavingsPlanEndpoint, ({ transaction, params, body }) =>
    saveSavingsPlan(transaction, params, body),
  );
}
