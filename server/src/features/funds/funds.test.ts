import { recordFundPricesEndpoint, saveSavingsGroupEndpoint, type FundPriceRow } from '@tandem/core/back-office';
import { describe, expect, it } from 'vitest';
import { buildSavingsGroupRequest } from '../../../dev/backOfficeRequests';
import {
  createSavingsMember,
  createTestSavingsPlan,
  getHomeSavingsPlan,
  recordPrices,
} from '../../../test/createSavingsMember';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();

function sendPrices(rows: FundPriceRow[]) {
  return server.backOffice.send(recordFundPricesEndpoint, { body: { rows } });
}

describe('POST /back-office/fund-prices', () => {
  it('counts a price that is already recorded as repeated', async () => {
    const { fundIds } = await createTestSavingsPlan(server);

    const response = await sendPrices([
      { fundId: fundIds.bond, pricedOn: '2020-01-01', unitPrice: '10.00' },
      { fundId: fundIds.bond, pricedOn: '2020-01-02', unitPrice: '10.01' },
    ]);

    expect(response.body).toEqual({ recordedCount: 1, repeatedCount: 1 });
  });

  it('refuses to change a recorded price', async () => {
    const { fundIds } = await createTestSavingsPlan(server);

    const response = await sendPrices([{ fundId: fundIds.bond, pricedOn: '2020-01-01', unitPrice: '11' }]);

    expect(response).toMatchObject({ status: 409, body: { fields: { 'rows.0.unitPrice': 'conflict' } } });
  });

  it('names every row that is backdated, in the future, duplicated or for an unknown fund', async () => {
    const { fundIds } = await createTestSavingsPlan(server);

    const response = await sendPrices([
      { fundId: fundIds.bond, pricedOn: '2019-12-31', unitPrice: '10' },
      { fundId: fundIds.bond, pricedOn: '2026-06-16', unitPrice: '10' },
      { fundId: fundIds.bond, pricedOn: '2026-06-15', unitPrice: '10' },
      { fundId: fundIds.bond, pricedOn: '2026-06-15', unitPrice: '10' },
      { fundId: 'UNKNOWN', pricedOn: '2026-06-15', unitPrice: '10' },
    ]);

    expect(response.body).toHaveProperty('fields', {
      'rows.0.pricedOn': 'date_invalid',
      'rows.1.pricedOn': 'date_invalid',
      'rows.3.pricedOn': 'invalid',
      'rows.4.fundId': 'invalid',
    });
  });
});

describe("a group's funds", () => {
  it('show a 1-year return and an annualized 5-year return', async () => {
    const member = await createSavingsMember(server);
    await recordPrices(server, member, '2025-06-12', '14.641');
    await recordPrices(server, member, '2026-06-12', '16.1051');

    const { funds } = await getHomeSavingsPlan(member);

    expect(funds[0]).toMatchObject({
      name: { en: 'Money Market' },
      pricedOn: '2026-06-12',
      return1yPct: 10,
      return5yPct: 10,
    });
  });

  it('show no return for a period longer than the price history', async () => {
    const member = await createSavingsMember(server);

    const { funds } = await getHomeSavingsPlan(member);

    expect(funds[0]).toMatchObject({ return1yPct: null, return5yPct: null });
  });

  it('cannot include a fund without a price', async () => {
    const request = buildSavingsGroupRequest({ fundIds: ['UNKNOWN'], defaultFundId: 'UNKNOWN' });

    const response = await server.backOffice.send(saveSavingsGroupEndpoint, request);

    expect(response).toMatchObject({ status: 422, body: { fields: { fundIds: 'invalid' } } });
  });

  it('cannot lose a fund that a plan holds', async () => {
    const { fundIds, numbers } = await createTestSavingsPlan(server, { balanceCents: 10_000 });
    const { body } = buildSavingsGroupRequest({ fundIds: [fundIds.bond], defaultFundId: fundIds.bond });

    const response = await server.backOffice.send(saveSavingsGroupEndpoint, { params: numbers, body });

    expect(response).toMatchObject({ status: 422, body: { fields: { fundIds: 'invalid' } } });
  });
});
