import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { Capabilities, WebDriver } from 'selenium-webdriver';
import { Executor, HttpClient } from 'selenium-webdriver/http/index.js';
import { freePort } from '../../scripts/freePort';

/** Debian keeps it off the PATH, in the library's folder. */
function findMiniBrowser() {
  const found = readdirSync('/usr/lib')
    .flatMap((system) =>
      ['4.1', '4.0'].map((api) => `/usr/lib/${system}/webkit2gtk-${api}/MiniBrowser`),
    )
    .find((file) => existsSync(file));
  return process.env.MINI_BROWSER ?? found ?? 'MiniBrowser';
}

function untilListening(port) {
  return expect(async () => {
    const probe = connect(port, '127.0.0.1');
    await once(probe, 'connect');
    probe.destroy();
  }).toPass({ timeout: 30_000, intervals: [100] });
}

/** WebKitGTK is not iOS Safari: it shares the engine, but not the storage rules or the keyboard. */
async function startWebKit({ start, port, proxy }) {
  const screen = await start('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp']);
  const [display] = await once(screen.stdout, 'data');
  const inspector = await freePort();
  await start(
    findMiniBrowser(),
    ['--automation', `--proxy=http://${proxy}`, '--ignore-host=localhost'],
    {
      DISPLAY: `:${Number(display)}`,
      NO_AT_BRIDGE: '1',
      WEBKIT_INSPECTOR_SERVER: `127.0.0.1:${inspector}`,
    },
  );
  await untilListening(inspector);
  await start('WebKitWebDriver', [`--port=${port}`, `--target=127.0.0.1:${inspector}`]);
  return { browserName: 'MiniBrowser' };
}

async function startFirefox({ start, port, proxy }) {
  await start('geckodriver', [`--port=${port}`, '--websocket-port=0'], {
    MOZ_REMOTE_SETTINGS_DEVTOOLS: '1',
  });
  return {
    browserName: 'firefox',
    proxy: { proxyType: 'manual', httpProxy: proxy, sslProxy: proxy },
    'moz:firefoxOptions': {
      args: ['-headless'],
      prefs: {
        'services.settings.server': 'data:,#remote-settings-dummy/v1',
        'network.proxy.failover_direct': false,
        'network.proxy.allow_bypass': false,
        'network.dns.disablePrefetch': true,
        'network.trr.mode': 5,
      },
    },
  };
}

const engines = { WebKitGTK: startWebKit, Firefox: startFirefox };

/** A new browser in a narrow window. Whatever it asks of another host goes to a proxy that hangs up. */
export async function withBrowser(engine, use) {
  const home = mkdtempSync(join(tmpdir(), 'church-directory-'));
  const deadEnd = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(deadEnd, 'listening');
  const programs = [];
  async function start(command, args, env = {}) {
    const program = spawn(command, args, {
      env: { PATH: process.env.PATH, HOME: home, TMPDIR: home, ...env },
      stdio: ['ignore', 'pipe', 'ignore'],
      // A group of its own, so that its helper processes end with it.
      detached: true,
    });
    await once(program, 'spawn');
    programs.unshift(program);
    program.stdout.on('data', () => {});
    return program;
  }

  try {
    const port = await freePort();
    const proxy = `127.0.0.1:${deadEnd.address().port}`;
    const capabilities = new Capabilities(await engines[engine]({ start, port, proxy }));
    await untilListening(port);
    const executor = new Executor(new HttpClient(`http://127.0.0.1:${port}`));
    const driver = WebDriver.createSession(executor, capabilities);
    await driver.manage().window().setRect({ width: 500, height: 900 });
    await use(driver);
  } finally {
    for (const program of programs.filter(
      ({ exitCode, signalCode }) => exitCode === null && !signalCode,
    )) {
      process.kill(-program.pid);
      await once(program, 'exit');
    }
    deadEnd.close();
    rmSync(home, { recursive: true, maxRetries: 10 });
  }
}
