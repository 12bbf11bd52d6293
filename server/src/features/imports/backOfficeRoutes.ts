import type { Router } from '../../http/Router';
import type { CsvImport, ImportRow } from './CsvImport';
import { postalAreaImport, providerImport } from './directoryImports';
import { dependantImport, insurancePlanImport, paidClaimImport } from './insuranceImports';
import { runImport } from './runImport';
import { fundPriceImport, openingHoldingImport, payrollImport, savingsPlanImport } from './savingsImports';

function addImportRoute<Row extends ImportRow>(router: Router, csvImport: CsvImport<Row>): void {
  router.addBackOfficeRoute(csvImport.endpoint, ({ transaction, query, body, now }) =>
    runImport(transaction, csvImport, { text: body, options: query, now }),
  );
}

export function addImportBackOfficeRoutes(router: Router): void {
  addImportRoute(router, insurancePlanImport);
  addImportRoute(router, dependantImport);
  addImportRoute(router, paidClaimImport);
  addImportRoute(router, savingsPlanImport);
  addImportRoute(router, openingHoldingImport);
  addImportRoute(router, payrollImport);
  addImportRoute(router, fundPriceImport);
  addImportRoute(router, providerImport);
  addImportRoute(router, postalAreaImport);
}
