import { installBrowser } from './browser';
import { run } from './run';

const STEPS = [
  'npx prettier --check .',
  'npx eslint . --max-warnings 0',
  'npx tsc --noEmit',
  'npx jest',
  'npx tsx scripts/build.ts',
  'npx playwright test',
  // Hermes ships no compiler for Arm Linux.
  `npx expo export --platform ios --platform android --no-minify --output-dir .build/tablets${process.platform === 'linux' && process.arch === 'arm64' ? ' --no-bytecode' : ''}`,
];

installBrowser();
for (const step of STEPS) {
  console.log(`\n> ${step}`);
  run(step, { TEMARI_BASE_PATH: '' });
}
