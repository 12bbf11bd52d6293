import {
  importInsurancePlansEndpoint,
  MAX_IMPORT_BYTES,
  saveInsuranceContractEndpoint,
} from '@tandem/core/back-office';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildInsuranceContractRequest } from '../../../dev/backOfficeRequests';
import { createTestServer } from '../../../test/createTestServer';

const server = await createTestServer();
const database = server.dependencies.database.owner;
let contractNo: string;

beforeEach(async () => {
  const request = buildInsuranceContractRequest();
  contractNo = request.params.contractNo;
  await server.backOffice.call(saveInsuranceContractEndpoint, request);
});

/** Each of `rows` is `certificate_no,last_name,starts_on,ends_on`. */
function buildFile(...rows: string[]): string {
  const header = 'contract_no,first_name,province,certificate_no,last_name,starts_on,ends_on';
  return [header, ...rows.map((row) => `${contractNo},Ana,QC,${row}`)].join('\n');
}

function importPlans(content: string | Buffer, query?: Record<string, string>, contentType?: string) {
  return server.backOffice.importCsv(importInsurancePlansEndpoint, content, query, contentType);
}

async function listLastNames(): Promise<string[]> {
  const plans = await database
    .selectFrom('plans')
    .innerJoin('insurancePlans', 'planId', 'id')
    .select('holderLastName')
    .where('contractNo', '=', contractNo)
    .orderBy('certificateNo')
    .execute();
  return plans.map(({ holderLastName }) => holderLastName);
}

function matchLineError(line: number, column: string, messagePart: string): unknown {
  return { line, column, message: expect.stringContaining(messagePart) as unknown };
}

describe('an import', () => {
  it('counts an unchanged row as repeated and a changed one as recorded', async () => {
    await importPlans(buildFile('A00001,Roy,2024-01-01,', 'A00002,Li,2024-01-01,'));

    const response = await importPlans(buildFile('A00001,Roy,2024-01-01,', 'A00002,Lee,2024-01-01,'));

    expect(response.body).toEqual({ isDryRun: false, recordedCount: 1, repeatedCount: 1, ignoredColumns: [] });
    expect(await listLastNames()).toEqual(['Roy', 'Lee']);
  });

  it('saves no row when one is bad', async () => {
    const response = await importPlans(buildFile('A00001,Roy,2024-01-01,', 'A00002,,2024-01-01,'));

    expect(response.status).toBe(422);
    expect(await listLastNames()).toEqual([]);
  });

  it('reports bad cells, rule violations and unknown references in one response', async () => {
    const file = buildFile('A00001,Roy,soon,', 'A00002,Li,2024-01-01,2023-01-01');

    const response = await importPlans(`${file}\n\n999999,Ana,QC,A00003,Roy,2024-01-01,`);

    expect(response.body).toEqual({
      code: 'validation_failed',
      message: 'invalid line count is 3; nothing was imported',
      lines: [
        { line: 2, column: 'starts_on', message: '"soon" is not a date; expected YYYY-MM-DD' },
        { line: 3, column: 'ends_on', message: 'endsOn (2023-01-01) is before startsOn (2024-01-01)' },
        { line: 5, column: 'contract_no', message: 'insurance contract 999999 does not exist' },
      ],
    });
  });

  it('saves a file of several chunks', async () => {
    const rows = Array.from({ length: 1001 }, (_value, index) => `A${10_000 + index},Roy,2024-01-01,`);

    await importPlans(buildFile(...rows));

    expect(await listLastNames()).toHaveLength(1001);
  });

  it('returns 401 without a back-office key', async () => {
    const response = await server.client.importCsv(importInsurancePlansEndpoint, buildFile('A00001,Roy,2024-01-01,'));

    expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
  });

  it('returns 413 for a file above the size limit', async () => {
    const response = await importPlans(Buffer.alloc(MAX_IMPORT_BYTES + 1));

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } });
  });
});

describe('a dry run', () => {
  it('returns the counts and saves nothing', async () => {
    const response = await importPlans(buildFile('A00001,Roy,2024-01-01,'), { dryRun: 'true' });

    expect(response.body).toMatchObject({ isDryRun: true, recordedCount: 1 });
    expect(await listLastNames()).toEqual([]);
  });

  it('keeps its audit entry', async () => {
    await importPlans(buildFile('A00001,Roy,2024-01-01,'), { dryRun: 'true' });

    const entry = await database.selectFrom('auditEntries').select('path').orderBy('id', 'desc').executeTakeFirst();
    expect(entry).toEqual({ path: '/back-office/imports/insurance-plans?dryRun=true' });
  });

  it('is refused when its parameter is misspelled', async () => {
    const response = await importPlans(buildFile('A00001,Roy,2024-01-01,'), { dryrun: 'true' });

    expect(response).toMatchObject({ status: 422, body: { fields: { dryrun: 'invalid' } } });
  });
});

describe('decoding', () => {
  const buildWindowsFile = () => Buffer.from(buildFile('A00001,L\x92\xc9b\x9cuf,2024-01-01,'), 'latin1');

  it('uses the charset of the request', async () => {
    await importPlans(buildWindowsFile(), {}, 'text/csv; charset=windows-1252');

    expect(await listLastNames()).toEqual(['L’Ébœuf']);
  });

  it('refuses bytes that are invalid in UTF-8', async () => {
    const response = await importPlans(buildWindowsFile());

    expect(response.status).toBe(422);
    expect(response.body).toHaveProperty('message', expect.stringContaining('invalid in charset utf-8'));
  });

  it('refuses an unknown charset', async () => {
    const response = await importPlans(buildWindowsFile(), {}, 'text/csv; charset=ansi');

    expect(response).toMatchObject({ status: 422, body: { message: 'charset (ansi) is not a known encoding' } });
  });
});

describe('a lost leading zero', () => {
  it('is found by comparison with the stored number', async () => {
    await importPlans(buildFile('00123456,Roy,2024-01-01,'));

    const response = await importPlans(buildFile('123456,Roy,2024-01-01,'));

    expect(response.body).toHaveProperty('lines', [
      matchLineError(2, 'certificate_no', 'lost the leading zeros of 00123456'),
    ]);
  });

  it('is suspected in a new number that is shorter than the others', async () => {
    const response = await importPlans(buildFile('10123456,Roy,2024-01-01,', '123457,Li,2024-01-01,'));

    expect(response.body).toHaveProperty('lines', [matchLineError(3, 'certificate_no', 'may have lost leading zeros')]);
  });

  it('is not suspected with allowShortNumbers', async () => {
    await importPlans(buildFile('10123456,Roy,2024-01-01,', '123457,Li,2024-01-01,'), { allowShortNumbers: 'true' });

    expect(await listLastNames()).toEqual(['Roy', 'Li']);
  });
});
