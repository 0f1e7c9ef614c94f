import {execFileSync, spawn} from 'node:child_process';
import path from 'node:path';

const VITE_ENVIRONMENT = {
  ...process.env,
  NODE_ENV: 'production',
  NO_COLOR: '1',
};

/** Builds the optimised browser app in `rootDirectory` and serves it on a free loopback port. */
export async function startPreviewServer(
  rootDirectory = 'dev',
  outputDirectory = 'dist/web',
) {
  const getViteArguments = (command: string) => [
    'node_modules/vite/bin/vite.js',
    command,
    rootDirectory,
    '--config=dev/vite.config.mts',
    `--outDir=${path.resolve(outputDirectory)}`,
  ];
  execFileSync(
    process.execPath,
    [...getViteArguments('build'), '--logLevel=error'],
    {env: VITE_ENVIRONMENT, stdio: 'inherit'},
  );

  const server = spawn(
    process.execPath,
    [...getViteArguments('preview'), '--bypass-lock'],
    {
      env: VITE_ENVIRONMENT,
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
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
