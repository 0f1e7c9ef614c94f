import {execFileSync, spawnSync} from 'node:child_process';

const DEBIAN_PACKAGES_BY_PROGRAM = {
  'espeak-ng': 'espeak-ng',
  hts_engine: 'htsengine',
  'RHVoice-test': 'rhvoice, in non-free',
  pocketsphinx_batch: 'pocketsphinx and pocketsphinx-en-us',
  lame: 'lame',
  sox: 'sox and libsox-fmt-mp3',
};

type Program = keyof typeof DEBIAN_PACKAGES_BY_PROGRAM;

const MAX_OUTPUT_BYTES = 2 ** 28;

export function assertProgramsInstalled(programs: Program[]) {
  const descriptions = programs
    .filter(program => spawnSync(program, ['--help']).error)
    .map(
      program => `${program} (Debian: ${DEBIAN_PACKAGES_BY_PROGRAM[program]})`,
    );
  if (descriptions.length > 0) {
    throw new Error(`Not found on PATH: ${descriptions.join('; ')}.`);
  }
}

/** Returns the standard output. Throws, with the standard error, on a non-zero exit. */
export function runProgram(
  program: Program,
  programArguments: string[],
): Buffer {
  return execFileSync(program, programArguments, {
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}
