/**
 * Fails if the offer reader's shipped sources use an API that its privacy guarantees exclude.
 * Comments are searched too, so they cannot name a forbidden API.
 */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

interface Rule {
  reason: string;
  pattern: RegExp;
  /** The only file that may match `pattern`. */
  allowedFileName?: string;
}

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const SOURCE_DIRECTORIES = ['modules/offer-reader/android/src', 'modules/offer-reader/core/src/main'];

const RULES: Rule[] = [
  {
    reason: 'performs an action',
    pattern: /\b(performAction|performGlobalAction|GLOBAL_ACTION_\w+|disableSelf)\b/g,
  },
  {
    reason: 'performs or intercepts input',
    pattern:
      /dispatchGesture|GestureDescription|canPerformGestures|TouchExploration|TouchInteraction|FilterKeyEvents|FILTER_KEY_EVENTS|onKeyEvent|InputMethod|SoftKeyboardController|motionEventSources/gi,
  },
  {
    reason: 'captures the screen',
    pattern: /take_?Screenshot|MediaProjection|PixelCopy/gi,
  },
  {
    reason: 'logs',
    pattern: /\b(F?Log|Timber|[Ll]ogger|print|println|printStackTrace|System\.(out|err))\b/g,
  },
  {
    reason: 'uses the network',
    pattern: /\b(javax?\.net|android\.net|android\.webkit|okhttp3)\b/g,
  },
  {
    reason: 'stores data',
    pattern: /\b(java\.n?io|android\.database|openFileOutput|openOrCreateDatabase|filesDir|cacheDir)\b/g,
  },
  {
    reason: 'stores preferences outside ReaderPreferences.kt',
    pattern: /SharedPreferences/g,
    allowedFileName: 'ReaderPreferences.kt',
  },
  {
    reason: 'shares data with other apps',
    pattern: /ClipboardManager|sendBroadcast/g,
  },
  {
    reason: 'requests a permission',
    pattern: /<uses-permission/g,
  },
  {
    reason: 'must be "false"',
    pattern: /isAccessibilityTool(?!="false")/g,
  },
];

function listSourcePaths(directory: string): string[] {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(kt|java|xml)$/.test(name))
    .map((name) => path.join(directory, name));
}

function findViolations(sourcePath: string): string[] {
  const source = readFileSync(path.join(PROJECT_DIRECTORY, sourcePath), 'utf8');
  return RULES.filter((rule) => rule.allowedFileName !== path.basename(sourcePath)).flatMap((rule) =>
    [...source.matchAll(rule.pattern)].map((match) => {
      const lineNumber = source.slice(0, match.index).split('\n').length;
      return `${sourcePath}:${lineNumber}: ${match[0]} ${rule.reason}`;
    }),
  );
}

const sourcePaths = SOURCE_DIRECTORIES.flatMap(listSourcePaths);
const violations = sourcePaths.flatMap(findViolations);
violations.forEach((violation) => console.error(violation));
console.log(`Offer reader: ${sourcePaths.length} files checked, ${violations.length} violations`);
if (violations.length > 0) process.exitCode = 1;
