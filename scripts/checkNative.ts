/**
 * Checks what can be checked of the native code without Xcode or the Android SDK: syntax,
 * autolinking and project generation. A misspelled API name still passes.
 */
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { MOBILE_DIRECTORY, ROOT_DIRECTORY, runTool } from './runTool';

const MODULES_DIRECTORY = path.join(MOBILE_DIRECTORY, 'modules');

const LANGUAGES_BY_EXTENSION: Record<string, string> = { '.swift': 'swift', '.kt': 'kotlin' };
const PREBUILD_INPUTS = ['app.config.js', 'assets', 'modules', 'package.json'];
const EXPECTED_PREBUILD_ENTRIES = [
  { fileName: 'ios/Brickorbit/Info.plist', text: 'NSCameraUsageDescription' },
  { fileName: 'ios/Brickorbit/Brickorbit.entitlements', text: 'applinks:brickorbit.example' },
  { fileName: 'android/app/src/main/AndroidManifest.xml', text: 'android.permission.CAMERA' },
  { fileName: 'android/app/src/main/AndroidManifest.xml', text: 'host="brickorbit.example"' },
];

/** Tree-sitter marks unexpected text as an ERROR node and a missing token as an empty leaf. */
function findInvalidNodes(node: SgNode): SgNode[] {
  const isInvalid = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isInvalid ? [node] : node.children().flatMap(findInvalidNodes);
}

function listFiles(directory: string): string[] {
  return fs.readdirSync(directory, { recursive: true, encoding: 'utf8' });
}

function checkSyntax(): string[] {
  registerDynamicLanguage({ kotlin, swift });
  return listFiles(MODULES_DIRECTORY).flatMap((fileName) => {
    const language = LANGUAGES_BY_EXTENSION[path.extname(fileName)];
    if (!language) {
      return [];
    }
    const source = fs.readFileSync(path.join(MODULES_DIRECTORY, fileName), 'utf8');
    return findInvalidNodes(parse(language, source).root()).map(
      (node) => `mobile/modules/${fileName}:${node.range().start.line + 1}: syntax error`
    );
  });
}

function checkAutolinking(platform: 'apple' | 'android'): string[] {
  const resolveArguments = ['resolve', '--platform', platform, '--json'];
  const resolution = runTool('expo-modules-autolinking', resolveArguments, MOBILE_DIRECTORY);
  const extension = platform === 'apple' ? '.swift' : '.kt';

  return listFiles(MODULES_DIRECTORY)
    .filter((fileName) => path.basename(fileName) === 'expo-module.config.json')
    .flatMap((fileName) => {
      const configPath = path.join(MODULES_DIRECTORY, fileName);
      const config = JSON.parse(fs.readFileSync(configPath, 'utf8'));
      const classNames: string[] = config[platform]?.modules ?? [];
      const baseNames = listFiles(path.dirname(configPath)).map((name) => path.basename(name));
      return classNames.flatMap((className) => {
        const sourceName = `${className.split('.').at(-1)}${extension}`;
        if (!baseNames.includes(sourceName)) {
          return [`${fileName} lists ${className}, but ${sourceName} does not exist`];
        }
        return resolution.includes(`"${className}"`) ? [] : [`${className} is not autolinked`];
      });
    });
}

/** Runs in a temporary copy, because `expo prebuild` also rewrites package.json. */
function checkPrebuild(): string[] {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'brickorbit-prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS) {
      fs.cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(ROOT_DIRECTORY, 'node_modules'),
      path.join(projectDirectory, 'node_modules')
    );
    runTool('expo', ['prebuild', '--no-install'], projectDirectory);
    return EXPECTED_PREBUILD_ENTRIES.filter(
      ({ fileName, text }) => !fs.readFileSync(path.join(projectDirectory, fileName)).includes(text)
    ).map(({ fileName, text }) => `${fileName} does not contain ${text}`);
  } finally {
    fs.rmSync(projectDirectory, { recursive: true });
  }
}

const checks = {
  'Swift and Kotlin syntax': checkSyntax,
  'iOS autolinking': () => checkAutolinking('apple'),
  'Android autolinking': () => checkAutolinking('android'),
  'expo prebuild': checkPrebuild,
};

for (const [checkName, runCheck] of Object.entries(checks)) {
  const errors = runCheck();
  console.log(`${errors.length === 0 ? 'passed' : 'FAILED'}: ${checkName}`);
  for (const error of errors) {
    console.error(`  ${error}`);
    process.exitCode = 1;
  }
}
