import { availableParallelism } from 'node:os';
import path from 'node:path';
import { loadConfig, mergeConfig, type MetroConfig } from 'metro';

export const APP_DIRECTORY = path.resolve(__dirname, '../..');

/** Derives the browser's Metro configuration from the phone's. */
export async function loadPreviewMetroConfig(port: number): ReturnType<typeof loadConfig> {
  const overrides: MetroConfig = {
    resolver: {
      platforms: ['web'],
      resolverMainFields: ['browser', 'module', 'main'],
      unstable_conditionNames: [],
      resolveRequest: (context, moduleName, platform) =>
        context.resolveRequest(
          { ...context, preferNativePlatform: false },
          moduleName === 'react-native' ? 'react-native-web' : moduleName,
          platform,
        ),
    },
    serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
    transformer: {
      assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry',
      // The default is an absolute path. It is part of the cache key, so checkouts could not share the cache.
      asyncRequireModulePath: 'metro-runtime/src/modules/asyncRequire',
    },
    server: { port },
    maxWorkers: availableParallelism(),
    reporter: {
      update(event) {
        if (event.type === 'bundling_error') {
          console.error(event.error.message);
        }
      },
    },
  };
  return mergeConfig(await loadConfig({ cwd: APP_DIRECTORY }), overrides);
}
