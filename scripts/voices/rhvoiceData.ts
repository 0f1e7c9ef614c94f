import {existsSync} from 'node:fs';
import path from 'node:path';

export const MODEL_SAMPLE_RATE = 24000;

const DATA_DIRECTORY = process.env.RHVOICE_DATA_PATH ?? '/usr/share/RHVoice';

export function getVoiceModelPath(voiceName: string): string {
  return path.join(
    DATA_DIRECTORY,
    'voices',
    voiceName,
    `${MODEL_SAMPLE_RATE}`,
    'voice.data',
  );
}

export function assertVoiceInstalled(voiceName: string, debianPackage: string) {
  const modelPath = getVoiceModelPath(voiceName);
  if (!existsSync(modelPath)) {
    throw new Error(
      `Not found: ${modelPath} (Debian: ${debianPackage}, in non-free).`,
    );
  }
}
