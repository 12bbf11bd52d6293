import { recordFundPricesEndpoint, saveFundEndpoint } from '@tandem/core/back-office';
import type { Router } from '../../http/Router';
import { recordFundPrices } from './recordFundPrices';
import { saveFund } from './saveFund';

export function addFundBackOfficeRoutes(router: Router): void {
  router.addBackOfficeRoute(saveFundEndpoint, async ({ transaction, params, body }) => {
    await saveFund(transaction, params.fundId, body);
    return {};
  });

  router.addBackOfficeRoute(recordFundPricesEndpoint, ({ transaction, body, now }) =>
    recordFundPrices(transaction, body.rows, now),
  );
}
