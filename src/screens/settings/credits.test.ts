import { readFileSync } from 'node:fs';
import { dependencies } from '../../../package.json';
import { LIBRARY_COPYRIGHTS } from './credits';

test('credits exactly the dependencies of the app', () => {
  expect(Object.keys(LIBRARY_COPYRIGHTS).sort()).toEqual(Object.keys(dependencies).sort());
});

test('every dependency uses the MIT License, as About says', () => {
  const getLicense = name =>
    JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')).license;

  expect(Object.keys(dependencies).filter(name => getLicense(name) !== 'MIT')).toEqual([]);
});
