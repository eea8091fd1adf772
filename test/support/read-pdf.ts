import { inflateSync } from 'node:zlib';

// Reads the subset of PDF that pdfmake writes: deflated streams, and fonts with ToUnicode maps.

function readStream(objectText) {
  const start = objectText.indexOf('stream\n') + 'stream\n'.length;
  return inflateSync(Buffer.from(objectText.slice(start), 'latin1')).toString('latin1');
}

function resolveReference(objects, objectText, key) {
  return objects.get(new RegExp(`/${key} (\\d+) 0 R`).exec(objectText)[1]);
}

function listHexStrings(text) {
  return [...text.matchAll(/<([\da-f ]+)>/g)].map(([, hex]) => hex.replaceAll(' ', ''));
}

function readFont(objects, fontObject) {
  const characterMap = readStream(resolveReference(objects, fontObject, 'ToUnicode'));
  const glyphTexts = characterMap
    .match(/\[.*?\]/g)
    .flatMap(listHexStrings)
    .map((hex) => Buffer.from(hex, 'hex').swap16().toString('utf16le'));
  return { glyphTexts, isBold: fontObject.includes('Medium') };
}

function readPageRuns(objects, pageObject) {
  const resources = resolveReference(objects, pageObject, 'Resources');
  const operators = readStream(resolveReference(objects, pageObject, 'Contents'));
  return [...operators.matchAll(/\/(F\d+) ([\d.]+) Tf\n([^]*?)\nET/g)].map(
    ([, fontName, fontSize, shownText]) => {
      const { glyphTexts, isBold } = readFont(
        objects,
        resolveReference(objects, resources, fontName),
      );
      const glyphIds = listHexStrings(shownText).flatMap((hex) => hex.match(/.{4}/g));
      return {
        text: glyphIds.map((id) => glyphTexts[parseInt(id, 16)]).join(''),
        fontSize: Number(fontSize),
        isBold,
      };
    },
  );
}

/** A run is one word with its trailing space. `text` has no separator between blocks or cells. */
export function readPdf(bytes) {
  const source = bytes.toString('latin1');
  const objects = new Map(
    [...source.matchAll(/^(\d+) 0 obj\n([^]*?)\nendobj/gm)].map(([, id, text]) => [id, text]),
  );
  const pageIds = /\/Kids \[(.*?)\]/.exec(source)[1].match(/\d+(?= 0 R)/g);
  const runs = pageIds.flatMap((id) => readPageRuns(objects, objects.get(id)));
  return {
    runs,
    text: runs.map((run) => run.text).join(''),
    linkUrls: [...new Set([...source.matchAll(/\/URI \((.*)\)/g)].map(([, url]) => url))],
    hasImage: source.includes('/Subtype /Image'),
    attachments: [...objects.values()]
      .filter((text) => text.includes('/Type /EmbeddedFile'))
      .map(readStream),
  };
}
