// Writes assets/licenses.json from the app's runtime dependencies: `npm run generate:licenses`.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { format, resolveConfig } from 'prettier';

const MOBILE_DIRECTORY = path.dirname(__dirname);
const OUTPUT_PATH = path.join(MOBILE_DIRECTORY, 'assets/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

/** Runtime packages list these build tools as dependencies, but the app contains none of them. */
const BUILD_TOOL_PATTERNS = [
  /^@types\//,
  /^@babel\/(?!runtime$)/,
  /^@expo\/(?!vector-icons$)/,
  /babel-|metro|jest|codegen|gradle|autolinking|hermes-compiler|devtools|[/-]cli\b/,
  /^(bugsnag-build-reporter|commander|glob|tinyglobby|yargs)$/,
];

/** Gradle dependencies of modules/ar-view. */
const NATIVE_LIBRARIES = [
  { name: 'Filament', license: 'Apache-2.0' },
  { name: 'SceneView', license: 'Apache-2.0' },
];

interface Manifest {
  license?: string;
  dependencies?: Record<string, string>;
}

interface PackageLicense {
  name: string;
  license: string;
  /** Empty when the package has no licence file. */
  text: string;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(fs.readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

function findPackageDirectory(name: string, parentDirectory: string): string {
  // The trailing slash stops Node from treating a name such as `buffer` as a core module.
  const searchPaths = createRequire(`${parentDirectory}/`).resolve.paths(`${name}/`) ?? [];
  const directory = searchPaths
    .map((searchPath) => path.join(searchPath, name))
    .find(fs.existsSync);
  if (!directory) {
    throw new Error(`Dependency ${name} of ${parentDirectory} is not installed`);
  }
  return directory;
}

/** Removes the hard line breaks inside paragraphs, so that the text wraps on a phone. */
function readLicenseText(directory: string): string {
  return fs
    .readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .flatMap(({ name }) =>
      fs
        .readFileSync(path.join(directory, name), 'utf8')
        .trim()
        .split(/\n\s*\n/)
    )
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function collectLicenses(parentDirectory: string, licenses: Map<string, PackageLicense>): void {
  for (const name of Object.keys(readManifest(parentDirectory).dependencies ?? {})) {
    if (!licenses.has(name) && !BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) {
      const directory = findPackageDirectory(name, parentDirectory);
      const { license } = readManifest(directory);
      if (!license) {
        throw new Error(`Package ${name} has no license field`);
      }
      licenses.set(name, { name, license, text: readLicenseText(directory) });
      collectLicenses(directory, licenses);
    }
  }
}

async function writeLicenses(): Promise<void> {
  const licenses = new Map(
    NATIVE_LIBRARIES.map((library) => [library.name, { ...library, text: '' }])
  );
  collectLicenses(MOBILE_DIRECTORY, licenses);

  const sortedLicenses = [...licenses.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en')
  );
  const texts = [...new Set(sortedLicenses.map(({ text }) => text))];
  const packages = sortedLicenses.map(({ text, ...fields }) => ({
    ...fields,
    textIndex: texts.indexOf(text),
  }));
  const options = { ...(await resolveConfig(OUTPUT_PATH)), filepath: OUTPUT_PATH };
  fs.writeFileSync(OUTPUT_PATH, await format(JSON.stringify({ packages, texts }), options));
}

void writeLicenses();
