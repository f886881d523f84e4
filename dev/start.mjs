// Starts the development processes, or only those named as arguments.
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import waitOn from 'wait-on';

const LOOPBACK = '127.0.0.1';
const {
  DEV_HOST: host = LOOPBACK,
  API_PORT: apiPort = '8000',
  METRO_PORT: metroPort = '8081',
  PREVIEW_PORT: previewPort = '5173',
  SMTP_PORT: smtpPort = '1025',
  MAIL_PORT: mailPort = '1080',
} = process.env;
const celery = '.venv/bin/celery --quiet --app waxfolio.jobs';

const PROCESSES = [
  {
    name: 'preview',
    url: `http://${LOOPBACK}:${previewPort}`,
    command: 'vite --config dev/preview/vite.config.mts --logLevel warn',
    env: { API_URL: `http://${LOOPBACK}:${apiPort}` },
  },
  {
    name: 'api',
    url: `http://${host}:${apiPort}`,
    command: `.venv/bin/python -m dev serve --host ${host} --port ${apiPort}`,
    cwd: 'server',
  },
  {
    name: 'mail',
    url: `http://${LOOPBACK}:${mailPort}`,
    command: `maildev --silent --ip ${LOOPBACK} --smtp ${smtpPort} --web-ip ${LOOPBACK} --web ${mailPort}`,
  },
  {
    name: 'metro',
    url: `http://${host}:${metroPort}`,
    command: `react-native start --no-interactive --host ${host} --port ${metroPort}`,
  },
  { name: 'worker', command: `${celery} worker --pool solo`, cwd: 'server' },
  {
    name: 'beat',
    command: `${celery} beat --schedule .data/celerybeat-schedule`,
    cwd: 'server',
  },
];

const prepareServer = () => {
  if (!existsSync('server/.venv/bin/waxfolio')) {
    console.error(
      "The server's packages are missing from server/.venv: install them with the command in README.md.",
    );
    process.exit(1);
  }
  mkdirSync('server/.data', { recursive: true });
  const { status } = spawnSync('.venv/bin/python', ['-m', 'dev', 'prepare'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) {
    process.exit(1);
  }
};

const printAddresses = async processes => {
  const servers = processes.filter(({ url }) => url !== undefined);
  await waitOn({
    resources: servers.map(({ url }) => `tcp:${new URL(url).host}`),
  });
  const lines = servers.map(({ name, url }) => `  ${name.padEnd(8)} ${url}`);
  console.log(['', 'Waxfolio is running:', ...lines, ''].join('\n'));
};

const names = process.argv.slice(2);
const selectedProcesses = PROCESSES.filter(
  ({ name }) => names.length === 0 || names.includes(name),
);

prepareServer();
printAddresses(selectedProcesses);
concurrently(selectedProcesses, {
  prefixColors: ['auto'],
  killOthersOn: ['failure'],
}).result.then(
  () => process.exit(0),
  () => process.exit(1),
);
