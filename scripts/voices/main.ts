import {parseArgs} from 'node:util';
import {LANGUAGES, listVoiceLines} from './lineTable';
import {formatRecordingScript} from './recordingScript';
import {updateClips} from './updateClips';

const {values} = parseArgs({options: {script: {type: 'boolean'}}});

if (values.script) {
  console.log(formatRecordingScript(LANGUAGES.flatMap(listVoiceLines)));
} else {
  updateClips();
}
