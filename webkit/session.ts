import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http';
import { eventually } from './hands';

const LOOPBACK = '127.0.0.1';

export type Session = { readonly driver: WebDriver; readonly stop: () => Promise<void> };

async function freePort(): Promise<number> {
  const server = createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/**
 * Starts WebKitGTK on a display of its own, with its files in `home`. Selenium is given a running driver,
 * so its manager, which downloads drivers and sends statistics, never runs.
 */
export async function startWebKit(home: string): Promise<Session> {
  const port = await freePort();
  const display = ['--auto-servernum', '--server-args=-screen 0 1400x1400x24'];
  const webDriver = ['WebKitWebDriver', `--host=${LOOPBACK}`, `--port=${port}`];
  const group = spawn('xvfb-run', [...display, 'dbus-run-session', '--', ...webDriver], {
    // One process group, so that one signal ends the display, the bus, the driver and the browser.
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
    // The desktop's proxy, profile and Wayland display stay out.
    env: { NODE_ENV: 'test', PATH: process.env.PATH, HOME: home, TMPDIR: home, LIBGL_ALWAYS_SOFTWARE: '1' },
  });
  const ended = once(group, 'exit');
  const kill = (): void => {
    try {
      process.kill(-(group.pid as number));
    } catch {
      // It has ended by itself.
    }
  };
  const stop = async (): Promise<void> => {
    process.off('exit', kill);
    kill();
    await ended;
  };
  process.prependOnceListener('exit', kill);
  let output = '';
  group.stderr.on('data', (text) => (output += text));

  try {
    const url = `http://${LOOPBACK}:${port}`;
    await eventually(() => fetch(`${url}/status`));
    // Told no browser, the driver starts its own MiniBrowser in automation mode.
    const driver = WebDriver.createSession(new Executor(new HttpClient(url)), {});
    await driver.getSession();
    return { driver, stop };
  } catch (cause) {
    await stop();
    throw new Error(`WebKitGTK did not start.\n${output}`, { cause });
  }
}
