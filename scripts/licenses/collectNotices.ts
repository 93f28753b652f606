import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import * as v from 'valibot';

const NOTICE_FILE_PATTERN = /^(licen[cs]e|notice)/i;

/** Libraries declare these as dependencies, but only their build scripts use them. */
const BUILD_TOOL_PREFIXES = [
  '@babel/core',
  '@babel/generator',
  '@babel/plugin-',
  '@babel/preset-',
  '@babel/traverse',
  '@babel/types',
  '@expo/',
  '@react-native-community/cli',
  '@react-native/codegen',
  '@react-native/community-cli-plugin',
  '@types/',
  'babel-',
  'type-fest',
];

const manifestSchema = v.object({
  name: v.string(),
  private: v.optional(v.boolean(), false),
  license: v.fallback(v.nullable(v.string()), null),
  dependencies: v.optional(v.record(v.string(), v.string()), {}),
});
type Manifest = v.InferOutput<typeof manifestSchema>;

interface LibraryNotice {
  name: string;
  /** An SPDX expression. */
  license: string | null;
  /** Null when the package ships no license file. */
  text: string | null;
}

/** Returns the notice of every package that rootDirectory depends on in production, by name. */
export function collectNotices(rootDirectory: string): LibraryNotice[] {
  const noticesByName = new Map<string, LibraryNotice>();
  // Iterating a Set also visits the elements that the loop adds.
  const packageDirectories = new Set([rootDirectory]);
  for (const directory of packageDirectories) {
    const manifest = readManifest(directory);
    const { name, license } = manifest;
    if (hasOwnNotice(manifest) && !noticesByName.has(name)) {
      noticesByName.set(name, {
        name,
        license,
        text: readNoticeText(directory),
      });
    }
    for (const dependencyName of Object.keys(manifest.dependencies)) {
      if (!isBuildTool(dependencyName)) {
        packageDirectories.add(findPackageDirectory(dependencyName, directory));
      }
    }
  }
  return [...noticesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
}

/** The notice of "firebase" covers its parts, most of which the app never imports. */
function hasOwnNotice(manifest: Manifest): boolean {
  return !manifest.private && !manifest.name.startsWith('@firebase/');
}

function isBuildTool(name: string): boolean {
  return BUILD_TOOL_PREFIXES.some(prefix => name.startsWith(prefix));
}

function readManifest(directory: string): Manifest {
  const text = readFileSync(path.join(directory, 'package.json'), 'utf8');
  return v.parse(manifestSchema, JSON.parse(text));
}

function readNoticeText(directory: string): string | null {
  const texts = readdirSync(directory, { withFileTypes: true })
    .filter(entry => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .map(entry => readFileSync(path.join(directory, entry.name), 'utf8'));
  return texts.length === 0 ? null : unwrapParagraphs(texts.join('\n\n'));
}

/** License files are wrapped at 80 columns, which is wider than a phone. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

// require.resolve fails for a package whose "exports" omits package.json.
function findPackageDirectory(
  name: string,
  dependentDirectory: string,
): string {
  const manifestPath = createRequire(
    path.join(dependentDirectory, 'package.json'),
  )
    .resolve.paths(`${name}/package.json`)
    ?.map(searchDirectory => path.join(searchDirectory, name, 'package.json'))
    .find(existsSync);
  if (manifestPath === undefined) {
    throw new Error(`package ${name} is not installed; run npm ci`);
  }
  return path.dirname(manifestPath);
}
