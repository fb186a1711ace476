import { DAY_MS, type Place, type Point } from '@lorg/contract';
import Chance from 'chance';
import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { inTransaction, type Database } from '../../server/src/db/connection.ts';
import { listings } from '../../server/src/db/tables/listings.ts';
import { posters } from '../../server/src/db/tables/posters.ts';
import { writePhotoFiles } from '../../server/src/photos/files.ts';
import { reencodeUpload } from '../../server/src/photos/reencode.ts';
import { PREVIEW_POSITION } from '../previewPosition.ts';
import { inventListing, type InventedListing, type Wishes } from './inventListing.ts';
import { COLLIE, DUCK, KITTEN, MACAW, SHEPHERD, TABBY } from './pets.ts';

const NEIGHBOUR = { id: randomUUID(), email: 'poster@lorg.test' };
const RESCUE = { id: randomUUID(), email: 'rescue@lorg.test' };
export const TEST_LOGINS = [NEIGHBOUR.email, RESCUE.email];

const ISLAND_LISTINGS = 360;
/** Past the map's 180 days, so that some listings show only in search. */
const OLDEST_DAYS = 200;

function nearPreview(degreesNorth: number, degreesEast: number): Place & Point {
  const { lat, lng } = PREVIEW_POSITION;
  return { lat: lat + degreesNorth, lng: lng + degreesEast, town: 'Cork', county: 'Cork' };
}

const NEARBY: Wishes[] = [
  { type: 'lost', kind: SHEPHERD, where: nearPreview(0.004, -0.008) },
  { type: 'found', kind: KITTEN, where: nearPreview(-0.003, 0.009) },
  { type: 'lost', kind: MACAW, where: nearPreview(0.011, 0.006) },
  { type: 'found', kind: TABBY, where: nearPreview(0.008, 0.014) },
  { type: 'lost', kind: TABBY, where: nearPreview(0.004, 0.012) },
  { type: 'found', kind: DUCK, where: nearPreview(-0.006, -0.012) },
  { type: 'lost', kind: COLLIE, where: nearPreview(-0.006, -0.012) },
];

async function storePhoto(folder: string, fileName: string): Promise<string> {
  const key = randomUUID();
  const photo = fileURLToPath(new URL(`photos/${fileName}`, import.meta.url));
  await writePhotoFiles(folder, key, await reencodeUpload({ photo }));
  return key;
}

function inventAll(): (InventedListing & { ownerId: string })[] {
  const chance = new Chance('lorg');
  const daysAgo = (days: number) => new Date(Date.now() - days * DAY_MS);

  const nearby = NEARBY.map((wishes, index) => ({
    ...inventListing(chance, daysAgo(index / 3), wishes),
    ownerId: NEIGHBOUR.id,
  }));
  const islandWide = Array.from({ length: ISLAND_LISTINGS }, () => {
    const createdAt = daysAgo(chance.floating({ min: 1, max: OLDEST_DAYS }));
    return { ...inventListing(chance, createdAt), ownerId: RESCUE.id };
  });
  return [...nearby, ...islandWide];
}

export async function seedDatabase(db: Database, photoFolder: string): Promise<void> {
  await mkdir(photoFolder, { recursive: true });
  const rows = await Promise.all(
    inventAll().map(async ({ photo, ...fields }) => ({
      ...fields,
      photoKey: photo && (await storePhoto(photoFolder, photo)),
    })),
  );

  await inTransaction(db, async (transaction) => {
    await transaction.insert(posters).values([NEIGHBOUR, RESCUE]);
    await transaction.insert(listings).values(rows);
  });
}
