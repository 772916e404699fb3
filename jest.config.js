process.env.TZ = 'Asia/Kolkata'

// These ship untranspiled or as ES modules only.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'nanoid',
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@(dev|test)/(.*)$': '<rootDir>/$1/$2' },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
  }
}

/** @type {import('jest').Config} */
module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a run also compiles the app.
  testTimeout: 180_000,
}
