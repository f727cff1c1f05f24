import type { ConfigPlugin } from 'expo/config-plugins';

import { withLaunchCode } from './withLaunchCode';

const DISABLE_URL_CACHE_SWIFT = `
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)
`;

/**
 * Expo's fetch uses the default URLSession, which may write AI requests and replies to Cache.db,
 * where no deletion reaches them.
 */
const withoutUrlCache: ConfigPlugin = (config) => withLaunchCode(config, DISABLE_URL_CACHE_SWIFT);

export default withoutUrlCache;
