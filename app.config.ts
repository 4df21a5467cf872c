import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Extends app.json with the values that depend on the environment. See docs/release.md. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  // With a watch target, Xcode needs the watchOS platform installed even for a simulator build.
  const watchPlugins = process.env.INCLUDE_WATCH_APP === '1' ? ['@bacons/apple-targets'] : [];
  return {
    ...config,
    ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
    plugins: [...watchPlugins, ...(config.plugins ?? [])],
  };
}
