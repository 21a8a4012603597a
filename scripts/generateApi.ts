import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import { runScript } from './processes';

const OPENAPI_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/api/schema.d.ts';

const isCheck = process.argv.includes('--check');

/** Writes the output of `command` to `outputPath`, or with --check compares the two. */
function generateFile(outputPath: string, command: string, args: string[]): void {
  const content = execFileSync(command, args, { encoding: 'utf8', maxBuffer: Infinity });
  if (!isCheck) {
    writeFileSync(outputPath, content);
  } else if (readFileSync(outputPath, 'utf8') !== content) {
    throw new Error(`${outputPath} is out of date. Run: npm run api:generate`);
  }
}

runScript(async () => {
  generateFile(OPENAPI_PATH, 'poetry', ['-C', 'server', 'run', 'python', '-m', 'deskline.openapi']);
  generateFile(TYPES_PATH, 'openapi-typescript', [OPENAPI_PATH, '--default-non-nullable=false']);
});
