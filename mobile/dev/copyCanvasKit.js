// Skia runs on CanvasKit in a browser. The preview loads it from public/ with a script element,
// because importing it would break the phone bundle of this entry.
const { copyFileSync, mkdirSync } = require('node:fs');
const path = require('node:path');

const outputDirectory = path.join(__dirname, 'public');
mkdirSync(outputDirectory, { recursive: true });

for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
  const sourcePath = require.resolve(`canvaskit-wasm/bin/full/${fileName}`);
  copyFileSync(sourcePath, path.join(outputDirectory, fileName));
}
