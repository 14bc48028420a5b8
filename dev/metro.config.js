/** Metro bakes the app's config into its cache, so each server address needs a cache of its own. */
import { getDefaultConfig } from 'expo/metro-config.js';

const config = getDefaultConfig(import.meta.dirname);

export default { ...config, cacheVersion: config.cacheVersion + (process.env.TAMIS_API_URL ?? '') };
