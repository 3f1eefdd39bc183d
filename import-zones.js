/** Each feature may import only the features before it, so features have no import cycle. */
const FEATURE_ORDER = [
  'subscription',
  'vehicles',
  'deduction',
  'earnings',
  'offers',
  'expenses',
  'drives',
  'addresses',
  'tracking',
  'profit',
  'reports',
  'backup',
  'dashboard',
  'settings',
  'onboarding',
];

const SHARED_DIRECTORIES = [
  'components',
  'database',
  'forms',
  'hooks',
  'i18n',
  'services',
  'store',
  'theme',
  'units',
];

/** The imports that ESLint forbids: `target` may not import `from`. */
module.exports = [
  { target: ['./index.ts', './src'], from: ['./dev', './tests', './scripts'] },
  { target: './src/features', from: './src/app' },
  { target: SHARED_DIRECTORIES.map((name) => `./src/${name}`), from: ['./src/app', './src/features'] },
  ...FEATURE_ORDER.map((name, index) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: FEATURE_ORDER.slice(0, index + 1),
  })),
];
