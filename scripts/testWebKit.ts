import { canUseApt, findOnPath, installByApt } from './programs';
import { run } from './run';

const PROGRAM_OF_PACKAGE = {
  'webkit2gtk-driver': 'WebKitWebDriver',
  xvfb: 'xvfb-run',
  xauth: 'xauth',
  'dbus-x11': 'dbus-run-session',
};

const missing = Object.entries(PROGRAM_OF_PACKAGE).flatMap(([name, program]) =>
  findOnPath(program) ? [] : [name],
);

if (missing.length > 0) {
  if (!canUseApt()) {
    console.error(
      `The WebKit test needs Linux with WebKitGTK. On Debian, run this and try again:\n\n  sudo apt-get install ${missing.join(' ')}\n`,
    );
    process.exit(1);
  }
  installByApt(...missing);
}

run('npx tsx scripts/build.ts', { TEMARI_BASE_PATH: '' });
run('npx tsx --test-reporter=spec webkit/journey.ts');
