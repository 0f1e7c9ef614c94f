import {createRange} from '../../src/utils/numbers';

// Byte offsets, from the OpenType specification.
const TABLE_COUNT_OFFSET = 4;
const FIRST_RECORD_OFFSET = 12;
const RECORD = {size: 16, checksum: 4, offset: 8, length: 12};
const HEAD = {checksumAdjustment: 8, unitsPerEm: 18};
const HHEA = {ascender: 4, descender: 6};

const FONT_CHECKSUM = 0xb1b0afba;

/** Returns views into `font`, not copies. */
function findTable(font: Buffer, tag: string) {
  const record = createRange(font.readUInt16BE(TABLE_COUNT_OFFSET))
    .map(index => font.subarray(FIRST_RECORD_OFFSET + index * RECORD.size))
    .find(candidate => candidate.toString('ascii', 0, 4) === tag);
  if (!record) {
    throw new Error(`The font has no "${tag}" table.`);
  }
  const start = record.readUInt32BE(RECORD.offset);
  const end = start + record.readUInt32BE(RECORD.length);
  return {record, data: font.subarray(start, end)};
}

function computeChecksum(data: Buffer): number {
  return createRange(data.length / 4).reduce(
    (sum, index) => (sum + data.readUInt32BE(4 * index)) % 2 ** 32,
    0,
  );
}

/** In font units. `descender` is negative. */
export function readLineMetrics(font: Buffer) {
  const {data} = findTable(font, 'hhea');
  return {
    ascender: data.readInt16BE(HHEA.ascender),
    descender: data.readInt16BE(HHEA.descender),
    unitsPerEm: findTable(font, 'head').data.readUInt16BE(HEAD.unitsPerEm),
  };
}

/** Resizes the line box of `font` about its centre, in place. */
export function setLineHeight(font: Buffer, heightEms: number) {
  const {ascender, descender, unitsPerEm} = readLineMetrics(font);
  const inset = Math.ceil((ascender - descender - heightEms * unitsPerEm) / 2);
  const hhea = findTable(font, 'hhea');
  hhea.data.writeInt16BE(ascender - inset, HHEA.ascender);
  hhea.data.writeInt16BE(descender + inset, HHEA.descender);
  hhea.record.writeUInt32BE(computeChecksum(hhea.data), RECORD.checksum);

  const head = findTable(font, 'head').data;
  head.writeUInt32BE(0, HEAD.checksumAdjustment);
  head.writeUInt32BE(
    (FONT_CHECKSUM - computeChecksum(font) + 2 ** 32) % 2 ** 32,
    HEAD.checksumAdjustment,
  );
}
