import type {VoiceLine} from './lineTable';

/** Markdown: a section for each language and character, and a row for each file. */
export function formatRecordingScript(lines: VoiceLine[]): string {
  const getHeading = ({speaker, language}: VoiceLine) =>
    `## ${speaker} (${language})`;
  return [...new Set(lines.map(getHeading))]
    .map(heading => {
      const rows = lines
        .filter(line => getHeading(line) === heading)
        .map(({clipName, text}) => `- \`${clipName}.mp3\`: ${text}`);
      return `${heading}\n\n${rows.join('\n')}\n`;
    })
    .join('\n');
}
