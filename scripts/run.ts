import { execSync } from 'node:child_process';

/** Expo would otherwise ask its servers about versions and report usage. */
export const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function run(command: string, env: Record<string, string> = {}): void {
  execSync(command, { stdio: 'inherit', env: { ...process.env, ...OFFLINE, ...env } });
}
