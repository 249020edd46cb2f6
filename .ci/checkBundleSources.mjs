// Usage: node .ci/checkBundleSources.mjs SOURCE_MAP...
// Fails when a production bundle contains development or test code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const DEVELOPMENT_PATH = /(^|\/)(dev|e2e|test)\/|\.test\.\w+$/;
const THIRD_PARTY_PATH = /node_modules\/(?!@exerta\/)/;

const mapPaths = process.argv.slice(2);
assert.ok(mapPaths.length > 0, 'Expected at least one SOURCE_MAP argument');

for (const mapPath of mapPaths) {
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8'));
  const projectSources = sources
    .filter((source) => !THIRD_PARTY_PATH.test(source))
    .map((source) => source.replace(process.cwd(), ''));
  assert.ok(
    projectSources.some((source) => source.includes('domain/src/')),
    `${mapPath} lists no source in domain/src, which every bundle contains`,
  );
  const developmentSources = projectSources.filter((source) => DEVELOPMENT_PATH.test(source));
  assert.ok(developmentSources.length === 0, `${mapPath} lists ${developmentSources.join(', ')}`);
  console.log(
    `${mapPath}: ${projectSources.length} project sources, none for development or tests`,
  );
}
