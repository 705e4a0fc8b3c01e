/** Tests and their helpers register Jest hooks, which must happen while the test file loads. */
const TEST_CODE_PATTERNS = [__dirname, /\.test\.tsx?$/, /node_modules\/@testing-library\//];

/** The packages that the preset's own `lazyImports: true` keeps eager. */
const PACKAGES_WITH_SIDE_EFFECTS = ['expo', 'expo-asset'];

const isLazyImport = (specifier) => !PACKAGES_WITH_SIDE_EFFECTS.includes(specifier);

// Jest evaluates every imported module again for each test file. With lazy imports, it transforms
// and evaluates only the modules that the file's tests use.
module.exports = {
  presets: [['babel-preset-expo', { lazyImports: isLazyImport }]],
  overrides: [
    { test: TEST_CODE_PATTERNS, presets: [['babel-preset-expo', { lazyImports: false }]] },
  ],
};
