import { refreshTokensEndpoint, tokensSchema, type Tokens } from '@tandem/core';
import * as v from 'valibot';
import { createApiError, hasErrorCode } from '../api/ApiError';
import type { ApiClient, Authorize } from '../api/createApiClient';
import type { Keychain } from '../device/Device';

export const REFRESH_TOKEN_ITEM = 'refreshToken';

interface AuthorizerOptions {
  publicApi: ApiClient;
  keychain: Keychain;
  /** Absent after a cold start: access tokens are never stored. */
  initialAccessToken: string | undefined;
  /** A locked app neither reads the refresh token nor sends a request. */
  waitUntilUnlocked: () => Promise<void>;
  /** A closed session must neither use nor overwrite the refresh token, which may belong to the next member. */
  isClosed: () => boolean;
  /** Called for a 401 that one refresh does not resolve. */
  onExpired: () => void;
}

interface Authorizer {
  authorize: Authorize;
  /** For a request that revokes the session's tokens and responds with new ones. */
  authorizeTokenReplacement: Authorize;
}

export function createAuthorizer(options: AuthorizerOptions): Authorizer {
  const { publicApi, keychain, waitUntilUnlocked, isClosed, onExpired } = options;
  let accessToken = options.initialAccessToken;
  let pendingRefresh: Promise<string> | undefined;
  let pendingReplacement: Promise<unknown> | undefined;

  function assertOpen(): void {
    if (isClosed()) {
      throw createApiError('unauthenticated', 'session is closed');
    }
  }

  async function saveTokens(tokens: Tokens): Promise<Tokens> {
    assertOpen();
    await keychain.set(REFRESH_TOKEN_ITEM, tokens.refreshToken);
    accessToken = tokens.accessToken;
    return tokens;
  }

  async function exchangeRefreshToken(): Promise<string> {
    const refreshToken = await keychain.get(REFRESH_TOKEN_ITEM);
    assertOpen();
    if (refreshToken === undefined) {
      throw createApiError('unauthenticated', `keychain has no item ${REFRESH_TOKEN_ITEM}`);
    }
    const tokens = await publicApi.callEndpoint(refreshTokensEndpoint, { body: { refreshToken } });
    return (await saveTokens(tokens)).accessToken;
  }

  /** Concurrent requests share one refresh. */
  async function getAccessToken(rejectedToken?: string): Promise<string> {
    await waitUntilUnlocked();
    await pendingReplacement;
    assertOpen();
    if (accessToken !== undefined && accessToken !== rejectedToken) {
      return accessToken;
    }
    pendingRefresh ??= exchangeRefreshToken().finally(() => {
      pendingRefresh = undefined;
    });
    return pendingRefresh;
  }

  const sendWithRefresh: Authorize = async (send) => {
    const token = await getAccessToken();
    try {
      return await send({ Authorization: `Bearer ${token}` });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) {
        throw error;
      }
      return send({ Authorization: `Bearer ${await getAccessToken(token)}` });
    }
  };

  const authorize: Authorize = async (send) => {
    try {
      const response = await sendWithRefresh(send);
      // A late response must not reach the cache of a member who has signed out.
      assertOpen();
      return response;
    } catch (error) {
      if (hasErrorCode(error, 'unauthenticated') && !isClosed()) {
        onExpired();
      }
      throw error;
    }
  };

  const authorizeTokenReplacement: Authorize = (send) =>
    authorize((headers) => {
      const replacement = send(headers).then((json) => saveTokens(v.parse(tokensSchema, json)));
      // Other requests wait for the outcome, because a revoked refresh token would end the session.
      pendingReplacement = Promise.allSettled([replacement]);
      return replacement;
    });

  return { authorize, authorizeTokenReplacement };
}
