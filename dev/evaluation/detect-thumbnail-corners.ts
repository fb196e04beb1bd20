/** Reads DIRECTORY/thumbnails, writes DIRECTORY/detections.json and prints the CPU time. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DETECTION_THUMBNAIL_WIDTH, detectCheckCornersInJpeg } from '@/domain/check-detection';

const [directory = '.'] = process.argv.slice(2);
const thumbnailDirectory = join(directory, 'thumbnails');
const detections: Record<string, number[][] | null> = {};
const durations: number[] = [];

for (const fileName of readdirSync(thumbnailDirectory)) {
  const bytes = readFileSync(join(thumbnailDirectory, fileName));
  const startUsage = process.cpuUsage();
  const corners = detectCheckCornersInJpeg(bytes, {
    isAspectRatioLimited: !process.argv.includes('--any-aspect-ratio'),
  });
  const { user, system } = process.cpuUsage(startUsage);
  durations.push((user + system) / 1000);
  detections[fileName] =
    corners && corners.map(({ x, y }) => [x, y].map((value) => value / DETECTION_THUMBNAIL_WIDTH));
}
writeFileSync(join(directory, 'detections.json'), JSON.stringify(detections));

durations.sort((first, second) => first - second);
const [median, p95] = [0.5, 0.95].map((quantile) =>
  durations[Math.floor(quantile * durations.length)]?.toFixed(0),
);
console.log(`Corner detection CPU (target <= 200 ms): p50 ${median}, p95 ${p95} ms`);
