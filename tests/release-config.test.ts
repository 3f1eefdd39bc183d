const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_GEOCODER_URL: 'https://geocoder.example',
  EXPO_PUBLIC_EARLY_ACCESS_URL: 'https://flag.example/flag.json',
  EXPO_PUBLIC_PRODUCT_ID: 'premium',
  EXPO_PUBLIC_TERMS_URL: 'https://site.example/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://site.example/privacy',
};

function loadConfig(environment) {
  const replacement = jest.replaceProperty(process, 'env', environment);
  try {
    jest.resetModules();
    return jest.requireActual('../app.config').default;
  } finally {
    replacement.restore();
  }
}

test('a development build needs no configuration', () => {
  expect(loadConfig({}).name).toBe('Worthmile');
});

test('a release build accepts a complete configuration', () => {
  expect(loadConfig(RELEASE_ENVIRONMENT).name).toBe('Worthmile');
});

test.each(Object.keys(RELEASE_ENVIRONMENT).slice(1))(
  'a release build without %s fails and names it',
  (name) => {
    expect(() => loadConfig({ ...RELEASE_ENVIRONMENT, [name]: '' })).toThrow(name);
  },
);

test('a release build rejects a URL that is not HTTPS', () => {
  const environment = { ...RELEASE_ENVIRONMENT, EXPO_PUBLIC_GEOCODER_URL: 'http://geocoder.example' };

  expect(() => loadConfig(environment)).toThrow('EXPO_PUBLIC_GEOCODER_URL');
});
