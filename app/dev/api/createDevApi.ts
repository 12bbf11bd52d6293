import {
  buildHttpRequest,
  signInEndpoint,
  signUpEndpoint,
  TERMS_VERSION,
  verifySignUpEndpoint,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@tandem/core';
import { DEV_BACK_OFFICE_KEY } from '@tandem/server/dev/backOfficeKey';
import * as v from 'valibot';

export interface Credentials {
  email: string;
  password: string;
}

/** Rejects when the server refuses the request. */
type CallEndpoint = <E extends Endpoint>(endpoint: E, input: EndpointInput<E>) => Promise<EndpointResponse<E>>;

const listEmailsEndpoint = {
  method: 'GET',
  path: '/dev/emails',
  access: 'public',
  summary: 'List the emails in the local inbox, newest first',
  query: v.object({ to: v.optional(v.string()) }),
  response: v.array(v.object({ messageId: v.string(), to: v.string(), subject: v.string(), text: v.string() })),
} satisfies Endpoint;

/** Calls the development server directly, whatever the fake device's connectivity. */
export interface DevApi {
  url: string;
  /** For back-office, `/dev/` and public endpoints. */
  callBackOffice: CallEndpoint;
  /** Opens a session and returns a function that calls endpoints as that member. */
  signIn: (member: Credentials) => Promise<CallEndpoint>;
  signUp: (member: Credentials, termsVersion?: string) => Promise<void>;
  listEmails: (to?: string) => Promise<EndpointResponse<typeof listEmailsEndpoint>>;
  getLatestCode: (to: string) => Promise<string>;
}

export function createEndpointCaller(apiUrl: string, bearerToken: string): CallEndpoint {
  return async (endpoint, input) => {
    const { method, path, body } = buildHttpRequest(endpoint, input);
    const contentType = body === undefined ? undefined : { 'Content-Type': 'application/json' };
    const headers = { Authorization: `Bearer ${bearerToken}`, ...contentType };
    const response = await fetch(apiUrl + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return v.parse(endpoint.response, await response.json());
  };
}

/** `listInboxEmails` is for a server without `/dev/` routes. */
export function createDevApi(apiUrl: string, listInboxEmails?: DevApi['listEmails']): DevApi {
  const callBackOffice = createEndpointCaller(apiUrl, DEV_BACK_OFFICE_KEY);
  const listEmails: DevApi['listEmails'] =
    listInboxEmails ?? ((to) => callBackOffice(listEmailsEndpoint, { query: { to } }));

  async function getLatestCode(to: string): Promise<string> {
    const [email] = await listEmails(to);
    const code = /^\d{6}$/m.exec(email?.text ?? '')?.[0];
    if (code === undefined) {
      throw new Error(`the latest email to ${to} has no verification code`);
    }
    return code;
  }

  return {
    url: apiUrl,
    callBackOffice,
    listEmails,
    getLatestCode,
    async signIn(member) {
      const { accessToken } = await callBackOffice(signInEndpoint, { body: member });
      return createEndpointCaller(apiUrl, accessToken);
    },
    async signUp(member, termsVersion = TERMS_VERSION) {
      const terms = { version: termsVersion, language: 'en', acceptedAt: new Date().toISOString() } as const;
      const { verificationId } = await callBackOffice(signUpEndpoint, { body: { ...member, language: 'en', terms } });
      const code = await getLatestCode(member.email);
      await callBackOffice(verifySignUpEndpoint, { body: { verificationId, code } });
    },
  };
}
