import {execFileSync, spawn} from 'node:child_process';

const CONFIG_FILE = 'dev/vite.config.mts';

/** Builds the optimised browser app and serves it on a free loopback port. */
export async function startPreviewServer() {
  const getViteArguments = (command: string) => [
    'node_modules/vite/bin/vite.js',
    command,
    '--config',
    CONFIG_FILE,
  ];
  const env = {...process.env, NODE_ENV: 'production', NO_COLOR: '1'};
  execFileSync(
    process.execPath,
    [...getViteArguments('build'), '--logLevel=error'],
    {env, stdio: 'inherit'},
  );

  const server = spawn(process.execPath, getViteArguments('preview'), {
    env,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const url = await new Promise<string>((resolve, reject) => {
    server.on('exit', code =>
      reject(new Error(`vite preview exited with code ${code}.`)),
    );
    server.stdout.on('data', chunk => {
      const match = /http:\/\/127\.0\.0\.1:\d+\//.exec(String(chunk));
      if (match) {
        resolve(match[0]);
      }
    });
  });
  return {url, stopServer: () => server.kill()};
}
