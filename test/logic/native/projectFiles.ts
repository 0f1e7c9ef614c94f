import {readFileSync} from 'node:fs';
import {DOMParser, onWarningStopParsing, type Element} from '@xmldom/xmldom';

export const APP_ID = 'gr.arithmonauts.app';

export function readText(filePath: string): string {
  return readFileSync(filePath, 'utf8');
}

/** Throws for a file that is not well formed. */
export function listXmlElements(filePath: string, tagName: string): Element[] {
  const parser = new DOMParser({onError: onWarningStopParsing});
  const document = parser.parseFromString(readText(filePath), 'text/xml');
  return [...document.getElementsByTagName(tagName)];
}
