import eslint from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['android/', 'ios/', 'build/', 'coverage/'] },
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  { files: ['{src,dev}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  { rules: { eqeqeq: 'error', curly: 'error' } },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx,mts}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['src/screens/components/AppText.tsx', '**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Text'], message: 'Use AppText.' },
      ],
    },
  },
  {
    files: ['*.config.js', '.dependency-cruiser.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
