import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

export function runInTemporaryDirectory<Result>(
  runTask: (directory: string) => Result,
): Result {
  const directory = mkdtempSync(path.join(tmpdir(), 'audio-'));
  try {
    return runTask(directory);
  } finally {
    rmSync(directory, {recursive: true});
  }
}
