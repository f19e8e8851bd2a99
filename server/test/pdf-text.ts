import { extractText } from 'unpdf';

/** Returns the text in drawing order, with single spaces between its lines. */
export async function extractPdfText(content) {
  const { text } = await extractText(new Uint8Array(content));
  return text.join(' ').replace(/\s+/g, ' ');
}
