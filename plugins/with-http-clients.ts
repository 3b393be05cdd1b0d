import {
  CodeGenerator,
  withAppDelegate,
  withMainApplication,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';

/**
 * Exceeds the sum of the portal client's interactive and bulk concurrency. OkHttp's default is 5 and URLSession's
 * at most 6, so slow bulk requests would hold every connection while a report's requests time out in the queue.
 */
const MAX_REQUESTS_PER_HOST = 32;

const SWIFT_SOURCE = `    ExpoFetchCustomExtension.setCustomURLSessionConfigurationProvider {
      let configuration = URLSessionConfiguration.ephemeral
      configuration.httpMaximumConnectionsPerHost = ${MAX_REQUESTS_PER_HOST}
      return configuration
    }`;

// Without a Context argument, createClientBuilder adds no disk cache.
const KOTLIN_SOURCE = `    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      val dispatcher = okhttp3.Dispatcher()
      dispatcher.maxRequestsPerHost = ${MAX_REQUESTS_PER_HOST}
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder().dispatcher(dispatcher).build()
    }`;

/** Inserts `newSource` above the line that matches `anchor`. Throws if no line matches. */
function insertSource(source: string, newSource: string, anchor: RegExp): string {
  const options = { src: source, newSrc: newSource, tag: 'http-client', anchor, offset: 0, comment: '//' };
  return CodeGenerator.mergeContents(options).contents;
}

const withUrlSession: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = insertSource(
      modResults.contents,
      SWIFT_SOURCE,
      /let delegate = ReactNativeDelegate/,
    );
    return modConfig;
  });

const withOkHttpClient: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.contents = insertSource(modResults.contents, KOTLIN_SOURCE, /loadReactNative\(this\)/);
    return modConfig;
  });

/**
 * Configures the native clients behind `fetch`. It also removes their disk caches, which would keep searched
 * addresses after the user clears them, and could serve a refresh with an old response.
 */
const withHttpClients: ConfigPlugin = (config) => withPlugins(config, [withUrlSession, withOkHttpClient]);

export default withHttpClients;
