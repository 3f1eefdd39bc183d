import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const COMPILER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'node_modules/kotlin-compiler');
const SOURCE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'modules/offer-reader/core/src');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/kotlin');
const LIBRARY_PATHS = ['kotlin-stdlib.jar', 'kotlin-test.jar'].map((name) =>
  path.join(COMPILER_DIRECTORY, 'lib', name),
);

function computeContentHash(filePaths: string[]): string {
  const hash = createHash('sha256');
  filePaths.forEach((filePath) => hash.update(filePath).update(readFileSync(filePath)));
  return hash.digest('hex').slice(0, 16);
}

/** Compiles the offer reader's core with its tests and tools. The jar is reused until a source changes. */
function compileCore(): string {
  const sourcePaths = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.kt'))
    .map((name) => path.join(SOURCE_DIRECTORY, name))
    .sort();
  const jarPath = path.join(OUTPUT_DIRECTORY, `core-${computeContentHash(sourcePaths)}.jar`);
  if (existsSync(jarPath)) return jarPath;

  // The rename keeps a concurrent run from loading a partly written jar.
  const temporaryPath = path.join(OUTPUT_DIRECTORY, `partial-${process.pid}.jar`);
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  execFileSync(
    path.join(COMPILER_DIRECTORY, 'bin/kotlinc'),
    ['-Werror', '-classpath', LIBRARY_PATHS.join(path.delimiter), '-d', temporaryPath, ...sourcePaths],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  renameSync(temporaryPath, jarPath);
  return jarPath;
}

/** Runs `mainClass` from the compiled core on the JVM and returns its standard output. */
export function runKotlin(mainClass: string, standardInput = ''): string {
  const classPath = [compileCore(), ...LIBRARY_PATHS].join(path.delimiter);
  return execFileSync('java', ['-Dfile.encoding=UTF-8', '-classpath', classPath, mainClass], {
    input: standardInput,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
}
