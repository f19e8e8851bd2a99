// Reads the text of a PDF as pdfkit writes it: deflated streams, and embedded
// fonts with a ToUnicode map. A character that its font lacks is read as "\0".
import { inflateSync } from 'node:zlib';

function listCaptures(text, pattern) {
  return Array.from(text.matchAll(pattern), match => match[1]);
}

function readObject(source, objectId) {
  return source.slice(source.indexOf(`\n${objectId} 0 obj\n`));
}

function readStream(source, objectId) {
  const [, data] = readObject(source, objectId).match(
    /\nstream\n(.*?)\nendstream/s,
  );
  return inflateSync(Buffer.from(data, 'latin1')).toString('latin1');
}

/** Returns the text of each glyph of a font, by glyph id. */
function readGlyphTexts(source, fontName) {
  const [, fontId] = source.match(new RegExp(`/${fontName} (\\d+) 0 R`));
  const [, mapId] = readObject(source, fontId).match(/\/ToUnicode (\d+) 0 R/);
  const ranges = listCaptures(readStream(source, mapId), /\[(.*?)\]/gs);
  return listCaptures(ranges.join(''), /<(.*?)>/g).map(hex =>
    Buffer.from(hex.replaceAll(' ', ''), 'hex').swap16().toString('utf16le'),
  );
}

function decodeTextBlock(source, block) {
  const glyphTexts = readGlyphTexts(source, block.match(/\/(F\d+) /)[1]);
  const glyphIds =
    listCaptures(block, /<(\w+)>/g)
      .join('')
      .match(/.{4}/g) ?? [];
  return glyphIds.map(hex => glyphTexts[parseInt(hex, 16)]).join('');
}

/** Returns the text in drawing order, with single spaces between its lines. */
export function extractPdfText(content) {
  const source = content.toString('latin1');
  return listCaptures(source, /\/Contents (\d+) 0 R/g)
    .flatMap(id => listCaptures(readStream(source, id), /^BT$(.*?)^ET$/gms))
    .map(block => decodeTextBlock(source, block))
    .join(' ')
    .replace(/\s+/g, ' ');
}
