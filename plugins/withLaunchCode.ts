import { withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const LAUNCH_METHOD_PATTERN = /didFinishLaunchingWithOptions launchOptions:[^{]*\{/;

function insertLaunchCode(appDelegate: string, swiftCode: string): string {
  if (appDelegate.includes(swiftCode)) return appDelegate;
  if (!LAUNCH_METHOD_PATTERN.test(appDelegate)) {
    throw new Error('AppDelegate.swift has no didFinishLaunchingWithOptions method.');
  }
  return appDelegate.replace(LAUNCH_METHOD_PATTERN, (signature) => signature + swiftCode);
}

/** Runs `swiftCode` at the start of each iOS launch, before React Native loads. */
export const withLaunchCode: ConfigPlugin<string> = (config, swiftCode) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertLaunchCode(modConfig.modResults.contents, swiftCode);
    return modConfig;
  });
