// Exports the production iOS and Android bundles, and checks their modules and size.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTECODE_BYTES = 4_600_000;
/** Source map paths are relative to the repository root and start with a slash. */
const NON_PRODUCTION_SOURCE_PATTERN =
  /^\/(dev|tests|benchmarks|node_modules\/quotewright-dev)\/|^\/src\/.*\.test\./;
const ENTRY_SOURCE = '/index.ts';

/** The Hermes compiler is not distributed for Linux on Arm. */
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

type Platform = 'ios' | 'android';

function exportBundles(): void {
  const args = ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  execFileSync('npx', canCompileBytecode ? args : [...args, '--no-bytecode'], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
}

function findBundle(platform: Platform): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  if (fileName === undefined) throw new Error(`${directory} contains no bundle`);
  return path.join(directory, fileName);
}

/** Returns one message for each violation. */
function checkBundle(platform: Platform): string[] {
  const bundlePath = findBundle(platform);
  const sizeBytes = statSync(bundlePath).size;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const format = canCompileBytecode ? 'Hermes bytecode' : 'JavaScript (size not checked)';
  console.log(`${platform}: ${sources.length} modules, ${sizeBytes} bytes of ${format}`);

  const violations = sources
    .filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  // If the path format changed, the pattern would match nothing and the check would always pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    violations.push(`${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  if (platform === 'android' && canCompileBytecode && sizeBytes > MAX_ANDROID_BYTECODE_BYTES) {
    violations.push(`android bytecode of ${sizeBytes} bytes exceeds ${MAX_ANDROID_BYTECODE_BYTES}`);
  }
  return violations;
}

exportBundles();
const violations = [...checkBundle('ios'), ...checkBundle('android')];
for (const violation of violations) console.error(violation);
process.exitCode = violations.length > 0 ? 1 : 0;
