import { execFileSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArguments] = process.argv.slice(2);
if (!outputDirectory)
  throw new Error('Usage: npm run screenshots -- OUTPUT_DIRECTORY [--grep SCENE] [--project VARIANT]');

execFileSync('playwright', ['test', ...playwrightArguments], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
});
