import type { StackParamList, TabParamList } from '../../src/navigation/routes';
import type { Credentials, DevApi } from '../api/createDevApi';
import type { AppDriver } from '../browser/createAppDriver';

export interface EntryContext {
  app: AppDriver;
  api: DevApi;
  /** The member who is signed in. Without one, an unregistered email address and a valid password. */
  member: Credentials;
}

/** One screen in one state. */
export interface CatalogueEntry {
  /** Names the picture, in kebab case, starting with the feature: `claims-list-offline`. */
  name: string;
  route: keyof StackParamList | keyof TabParamList;
  /**
   * - `freshInstall`: the first launch.
   * - `signedOut`: the Sign-in screen.
   * - `newMember`: Home, for a member of the entry's own who has no plan.
   * - `demoMember`: Home, for the demo member. All entries share her data, so steps must not change it on the server.
   */
  start: 'freshInstall' | 'signedOut' | 'newMember' | 'demoMember';
  /** Marks the screen's fullest state, which is also rendered on a small phone and with large text. */
  isFullest?: boolean;
  /** Part of the console error that this state is meant to log. */
  expectedError?: string;
  /** Runs after the launch and before the sign-in: create data, or hold or fail Home's first request. */
  arrange?: (context: EntryContext) => Promise<unknown>;
  /** Leads to the state. The picture is taken once the app is idle. */
  steps?: (context: EntryContext) => Promise<unknown>;
}
