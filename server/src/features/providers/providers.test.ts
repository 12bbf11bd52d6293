import {
  getPostalAreaEndpoint,
  PROVINCES,
  searchProvidersEndpoint,
  suggestProvidersEndpoint,
  type EndpointInput,
} from '@tandem/core';
import { describe, expect, it } from 'vitest';
import { LocalApi } from '../../../dev/LocalApi';
import { createInsuredMember } from '../../../test/createInsuredMember';
import { createTestMember } from '../../../test/createTestMember';
import { createTestServer } from '../../../test/createTestServer';
import { createLogger } from '../../logging/createLogger';

type SearchRequest = EndpointInput<typeof searchProvidersEndpoint>;

const server = await createTestServer();
const { database } = server.dependencies;
const member = await createInsuredMember(server);

/** In the Atlantic, far from the sample directory. */
const REMOTE_ORIGIN = { lat: '40', lng: '-50' };

function buildSearchRequest(overrides: Partial<SearchRequest['query']> = {}): SearchRequest {
  return { query: { specialty: 'physio', lat: '46.8128', lng: '-71.2194', radiusKm: '5', ...overrides } };
}

async function searchNames(overrides: Partial<SearchRequest['query']>) {
  const { providers } = await member.client.call(searchProvidersEndpoint, buildSearchRequest(overrides));
  return providers.map(({ name }) => name);
}

async function suggestNames(name: string) {
  const { providers } = await member.client.call(suggestProvidersEndpoint, { query: { planId: member.planId, name } });
  return providers.map((provider) => provider.name);
}

function getPostalArea(code: string) {
  return member.client.call(getPostalAreaEndpoint, { params: { code } });
}

const remoteProviders = [
  { name: 'North 4.4 km', specialty: 'physio', lat: 40.04, lng: -50 },
  { name: 'East 4.3 km', specialty: 'physio', lat: 40, lng: -49.95 },
  { name: 'Northeast 6.2 km', specialty: 'physio', lat: 40.04, lng: -49.95 },
  { name: 'South 44 km', specialty: 'physio', lat: 39.6, lng: -50 },
  { name: 'Dentist 0 km', specialty: 'dental', lat: 40, lng: -50 },
] as const;
const sharedColumns = { address: '', province: 'NL', phone: '', acceptsCard: false, isSample: true } as const;
await database.owner
  .insertInto('providers')
  .values(remoteProviders.map((provider) => ({ ...provider, ...sharedColumns, id: provider.name, searchText: '' })))
  .execute();

describe('GET /providers', () => {
  it('returns the documented fields and marks the sample directory', async () => {
    const { providers, isSampleData } = await member.client.call(searchProvidersEndpoint, buildSearchRequest());

    expect(isSampleData).toBe(true);
    expect(providers[0]).toEqual({
      id: 'sample-1',
      name: 'Clinique Rivière',
      specialty: 'physio',
      address: '12 rue Test, Québec',
      phone: '418 555-0126',
      lat: 46.8105,
      lng: -71.2154,
      acceptsCard: true,
    });
  });

  it.each([
    ['5', ['East 4.3 km', 'North 4.4 km']],
    ['25', ['East 4.3 km', 'North 4.4 km', 'Northeast 6.2 km']],
    ['50', ['East 4.3 km', 'North 4.4 km', 'Northeast 6.2 km', 'South 44 km']],
  ])('lists the specialty within %s km, nearest first', async (radiusKm, expectedNames) => {
    expect(await searchNames({ ...REMOTE_ORIGIN, radiusKm })).toEqual(expectedNames);
  });

  it('returns at most 100 providers', async () => {
    expect(await searchNames({ lat: '43.65', lng: '-79.38', radiusKm: '50' })).toHaveLength(100);
  });

  it('returns an empty list at the pole', async () => {
    expect(await searchNames({ lat: '90', lng: '180' })).toEqual([]);
  });

  it.each([
    ['lat', '91'],
    ['lng', 'west'],
    ['radiusKm', '51'],
  ])('refuses %s=%s', async (name, value) => {
    const response = await member.client.send(searchProvidersEndpoint, buildSearchRequest({ [name]: value }));

    expect(response).toMatchObject({ status: 422, body: { fields: { [name]: 'invalid' } } });
  });

  it('refuses a member without a plan', async () => {
    const { client } = await createTestMember(server);

    const response = await client.send(searchProvidersEndpoint, buildSearchRequest());

    expect(response).toMatchObject({ status: 403, body: { code: 'feature_unavailable' } });
  });

  it('refuses a member whose plan has providerSearch only in another province', async () => {
    const { client } = await createInsuredMember(server, {
      contract: { features: [{ feature: 'providerSearch', provinces: ['ON'] }] },
    });

    const response = await client.send(searchProvidersEndpoint, buildSearchRequest());

    expect(response).toMatchObject({ status: 403, body: { code: 'feature_unavailable' } });
  });
});

describe('GET /postal-areas/:code', () => {
  it('resolves a postal code as people type it', async () => {
    expect(await getPostalArea(' g1r 4p5')).toEqual({
      code: 'G1R',
      locality: 'Québec',
      province: 'QC',
      lat: 46.8128,
      lng: -71.2194,
    });
  });

  it.each([
    ['G6Y', 'G6X'],
    ['V3Z', 'V3Y'],
    ['E2E', 'E2G'],
  ])('falls back from %s to %s', async (code, expectedCode) => {
    expect(await getPostalArea(code)).toMatchObject({ code: expectedCode });
  });

  it.each([
    ['G4X', 'Gaspé'],
    ['J7Z', 'Saint-Jérôme'],
    ['J7A', 'Sainte-Thérèse-de-Blainville'],
    ['H3B', 'Montréal'],
    ['A1B', 'St. John’s'],
    ['V7M', 'North Vancouver'],
    ['T2P', 'Calgary'],
  ])('names the locality of %s %s', async (code, locality) => {
    expect(await getPostalArea(code)).toMatchObject({ locality });
  });

  it('returns 404 when no area shares two characters', async () => {
    const response = await member.client.send(getPostalAreaEndpoint, { params: { code: 'Y9Z' } });

    expect(response).toMatchObject({ status: 404, body: { code: 'postal_code_unknown' } });
  });
});

describe('GET /providers/suggestions', () => {
  it('matches words in any order, whatever their case and accents', async () => {
    expect(await suggestNames('RIVIERE clin')).toEqual(['Clinique Rivière']);
  });

  it("omits providers outside the plan's province", async () => {
    expect(await suggestNames('Maplecrest')).toEqual([]);
  });

  it('returns five different names', async () => {
    expect(new Set(await suggestNames('pharmacie')).size).toBe(5);
  });

  it('lists the names that start with the first word before those that contain it', async () => {
    const names = await suggestNames('dentaire harfang');

    expect(names).toEqual(['Dentaire Harfang', 'Centre dentaire Harfang', 'Clinique dentaire Harfang']);
  });

  it('does not match the middle of a word', async () => {
    expect(await suggestNames('arfang')).toEqual([]);
  });

  it('treats SQL wildcards as text', async () => {
    expect(await suggestNames('%_')).toEqual([]);
  });
});

describe('the sample directory', () => {
  it('covers every province and territory', async () => {
    const rows = await database.owner
      .selectFrom('providers')
      .select('province')
      .distinct()
      .orderBy('province')
      .execute();

    expect(rows.map(({ province }) => province)).toEqual(PROVINCES);
  });

  it('has only fictional phone numbers', async () => {
    const query = database.owner.selectFrom('providers').select('phone').where('id', '^@', 'sample-');

    expect(await query.where('phone', '!~', '^\\d{3} 555-01\\d{2}$').execute()).toEqual([]);
  });

  it('has no locality with a corrupted accent', async () => {
    const query = database.owner.selectFrom('postalAreas').select('locality');

    expect(await query.where('locality', '~', '\uFFFD').execute()).toEqual([]);
  });
});

describe('the request log', () => {
  it("names the routes without the member's location", async () => {
    const lines: string[] = [];
    const logger = createLogger('info', { write: (line) => lines.push(line) });
    const client = new LocalApi({ ...server.dependencies, logger }, server.inbox).client.withToken(member.accessToken);

    await client.call(searchProvidersEndpoint, buildSearchRequest());
    await client.call(getPostalAreaEndpoint, { params: { code: 'G1R' } });

    expect(lines.join()).toContain('"route":"/postal-areas/:code"');
    expect(lines.join()).not.toMatch(/46\.8128|71\.2194|G1R/);
  });
});
