/**
 * Evaluates corner detection, the server's image checks and MICR reading as one pipeline.
 *
 * Usage: npm run evaluate:images -- [PHOTO_DIRECTORY] [options]; see docs/check-images.md.
 */
import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DETECTION_THUMBNAIL_WIDTH } from '@/domain/check-detection';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    'any-aspect-ratio': { type: 'boolean' },
    'check-count': { type: 'string', default: '200' },
    // Thresholds are tuned on seeds below 1000.
    'first-seed': { type: 'string', default: '10000' },
  },
});
const [photoDirectory] = positionals;
const outputDirectory = mkdtempSync(join(tmpdir(), 'repbook-check-images-'));

function runServerStep(step: string, stepOptions: string[] = []): void {
  const command = ['python', '-m', 'benchmarks.check_images', step, outputDirectory];
  execFileSync('poetry', ['-C', 'server', 'run', ...command, ...stepOptions], { stdio: 'inherit' });
}

/** Hermes has no JIT compiler, so detection is timed without Node's. */
function runDetectionStep(): void {
  const command = ['dev/evaluation/detect-thumbnail-corners.ts', outputDirectory];
  if (options['any-aspect-ratio']) command.push('--any-aspect-ratio');
  execFileSync(process.execPath, ['--jitless', '--import=tsx', ...command], { stdio: 'inherit' });
}

console.log(`Writing photos, labels and detections to ${outputDirectory}`);
runServerStep('prepare', [
  `--thumbnail-width=${DETECTION_THUMBNAIL_WIDTH}`,
  `--check-count=${options['check-count']}`,
  `--first-seed=${options['first-seed']}`,
  ...(photoDirectory ? [`--photo-directory=${resolve(photoDirectory)}`] : []),
]);
runDetectionStep();
runServerStep('report');
