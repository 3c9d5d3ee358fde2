// Inlines pannellum into a module, so that the tour viewer makes no network request of its own.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = new URL('../lib/generated/', import.meta.url);

function declareFileContent(constantName, fileName) {
  const content = readFileSync(new URL(import.meta.resolve(`pannellum/build/${fileName}`)), 'utf8');
  return `export const ${constantName}: string = ${JSON.stringify(content)};\n`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(
  new URL('pannellum.ts', OUTPUT_DIRECTORY),
  declareFileContent('PANNELLUM_SCRIPT', 'pannellum.js') + declareFileContent('PANNELLUM_STYLESHEET', 'pannellum.css'),
);
