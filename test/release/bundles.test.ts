import { mkdtemp, readdir, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from '../support/expo.ts';

const EXPORT_LIMIT_MS = 15 * 60_000;
let folder;
let report;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'lorg-release-'));
  report = await runExpo(['export', '--source-maps', '--clear', '--output-dir', folder]);
}, EXPORT_LIMIT_MS);

afterAll(() => rm(folder, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  async function fileEndingIn(ending) {
    const bundles = join(folder, '_expo/static/js', platform);
    const names = await readdir(bundles);
    return join(
      bundles,
      names.find((name) => name.endsWith(ending)),
    );
  }

  test('is Hermes bytecode of under 5 MB', async () => {
    const { size } = await stat(await fileEndingIn('.hbc'));

    expect(size).toBeLessThan(5_000_000);
  });

  test("holds the theme's compiled styles", async () => {
    const bytecode = await readFile(await fileEndingIn('.hbc'));

    expect(bytecode.includes('--accent-tint')).toBe(true);
  });

  test('comes only from the shipped folders', async () => {
    const { sources } = JSON.parse(await readFile(await fileEndingIn('.map'), 'utf8'));

    const ours = sources.filter((path) => /\.tsx?$/.test(path) && !path.includes('node_modules'));

    expect(new Set(ours.map((path) => path.split('/')[1]))).toEqual(
      new Set(['index.tsx', 'app', 'src', 'contract']),
    );
  });
});

test('only the fonts and icon set in use are shipped', () => {
  expect(report.match(/\w+\.ttf/g).sort()).toEqual([
    'DMSans_400Regular.ttf',
    'DMSans_600SemiBold.ttf',
    'DMSans_700Bold.ttf',
    'Ionicons.ttf',
  ]);
});
