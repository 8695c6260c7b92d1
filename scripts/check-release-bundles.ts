import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../dist');
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|scripts)\/|\.test\.tsx?$/;
const MAX_EXPORT_BYTES = 6_500_000;

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

function readExportedJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

/** Throws if the export holds a development file or exceeds MAX_EXPORT_BYTES. */
function checkPlatformExport(platform: string, { bundle, assets }: PlatformExport): void {
  const { sources } = readExportedJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.includes('/app/app.tsx')) {
    throw new Error(
      `The ${platform} source map lacks "/app/app.tsx", so its paths cannot be checked`,
    );
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(EXPORT_DIRECTORY, filePath)).size,
    0,
  );
  if (byteCount > MAX_EXPORT_BYTES) {
    throw new Error(
      `The ${platform} export is ${byteCount} bytes, expected at most ${MAX_EXPORT_BYTES}`,
    );
  }
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, with no development file`);
}

const { fileMetadata } = readExportedJson<{ fileMetadata: Record<string, PlatformExport> }>(
  'metadata.json',
);
for (const [platform, platformExport] of Object.entries(fileMetadata)) {
  checkPlatformExport(platform, platformExport);
}
