import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/export';
const DEVELOPMENT_SOURCE = /^\/(dev|tests|scripts|node_modules\/(sql\.js|react-native-web))\//;

execFileSync('expo', ['export', '--no-bytecode', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
});

for (const platform of ['android', 'ios']) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')) as { sources: string[] }).sources,
    );

  // This also proves that source paths have the form that DEVELOPMENT_SOURCE expects.
  if (!sources.includes('/src/app/App.tsx'))
    throw new Error(`The ${platform} source map lacks /src/app/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${developmentSources.join(', ')}`);
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}
