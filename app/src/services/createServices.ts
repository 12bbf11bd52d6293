import { languageSchema, termsAcceptanceSchema } from '@tandem/core';
import type { i18n } from 'i18next';
import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { createApiClient, type ApiClient } from '../api/createApiClient';
import { createTransport, type Transport } from '../api/createTransport';
import type { Device } from '../device/Device';
import { createPasswordVerifier } from '../session/createPasswordVerifier';
import { createSessionManager, type SessionManager } from '../session/createSessionManager';
import { createPersistentStore } from '../storage/createPersistentStore';

/** What the phone stores whether or not a member is signed in. */
const preferencesSchema = v.object({
  /** Absent until the member chooses; the device's language applies until then. */
  language: v.optional(languageSchema),
  termsAcceptance: v.optional(termsAcceptanceSchema),
  hasSignedIn: v.optional(v.boolean()),
});

/** The objects that live as long as the app. */
export interface Services {
  preferences: StoreApi<v.InferOutput<typeof preferencesSchema>>;
  /** Whether the phone reports a network connection. */
  connectivity: StoreApi<{ isConnected: boolean }>;
  reachability: Transport['reachability'];
  publicApi: ApiClient;
  sessionManager: SessionManager;
  close(): void;
}

export async function createServices(device: Device, apiUrl: string, i18n: i18n): Promise<Services> {
  const storage = await device.openStorage();
  const preferences = createPersistentStore(storage, 'preferences', preferencesSchema, {});
  await i18n.changeLanguage(preferences.getState().language ?? device.getLanguage());
  preferences.subscribe(({ language }, previous) => {
    if (language !== previous.language) {
      void i18n.changeLanguage(language);
    }
  });

  const transport = createTransport(device, apiUrl);
  const publicApi = createApiClient(transport);
  const passwordVerifier = createPasswordVerifier(device);
  const sessionManager = createSessionManager({ device, storage, transport, publicApi, passwordVerifier });
  sessionManager.state.subscribe(({ lastEvent }) =>
    preferences.setState(
      lastEvent === 'deletion' ? { hasSignedIn: false, termsAcceptance: undefined } : { hasSignedIn: true },
    ),
  );
  const connectivity = createStore(() => ({ isConnected: true }));
  // A reported disconnection shows at once; the next response, if there is one, corrects it.
  const unsubscribeConnectivity = device.subscribeToConnectivity((isConnected) => {
    connectivity.setState({ isConnected });
    transport.reachability.setState({ isReachable: isConnected });
  });

  return {
    preferences,
    connectivity,
    reachability: transport.reachability,
    publicApi,
    sessionManager,
    close() {
      unsubscribeConnectivity();
      sessionManager.state.getState().session?.close();
    },
  };
}
