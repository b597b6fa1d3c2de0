import { execFileSync } from 'node:child_process';

/** Runs the project's Expo CLI without network access. */
export function runExpo(cliArguments: string[], workingDirectory = '.'): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
