import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';

/** Returns the text of every page, with each run of white space reduced to one space. */
export async function readPdfText(bytes: Uint8Array) {
  const { text } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

export function readCsvRecords(csv: string | Buffer): Record<string, string>[] {
  return parse(csv, { bom: true, columns: true });
}
