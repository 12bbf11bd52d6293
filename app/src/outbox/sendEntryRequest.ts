import * as v from 'valibot';
import { UnreachableError } from '../api/ApiError';
import type { ApiClient } from '../api/createApiClient';
import type { OutboxEntry } from './OutboxEntry';

const recordSchema = v.object({ id: v.string() });

/**
 * A request that creates a record is accepted only when the response is that record. A gateway's own JSON page, or a
 * redirect that turns the POST into a GET, also has status 200.
 */
export async function sendEntryRequest(api: ApiClient, { request }: OutboxEntry): Promise<void> {
  const response = await api.sendRequest(request);
  if (v.is(recordSchema, request.body) && !(v.is(recordSchema, response) && response.id === request.body.id)) {
    throw new UnreachableError(`response to ${request.path} is not record ${request.body.id}`);
  }
}
