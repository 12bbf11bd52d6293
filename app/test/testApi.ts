import * as v from 'valibot';
import { createDevApi } from '../dev/api/createDevApi';

export const TEST_API_URL = v.parse(v.string(), process.env.TEST_API_URL);

export const testApi = createDevApi(TEST_API_URL);
