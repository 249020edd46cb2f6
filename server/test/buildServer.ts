import { execFileSync } from 'node:child_process';

/** Builds dist/main.js once per test run, for the tests that start it as a process. */
export default function buildServer(project) {
  execFileSync(process.execPath, ['build.mjs'], { cwd: project.config.root });
}
