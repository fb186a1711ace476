import {
  addDays,
  AGE_BANDS,
  MICROCHIP_STATES,
  SEXES,
  todayInIreland,
  type ListingFields,
  type ListingType,
  type Place,
  type Point,
} from '@lorg/contract';
import towns from '../../server/data/towns.json' with { type: 'json' };
import { loadGeocoder } from '../../server/src/places/geocoder.ts';
import { requirePlace } from '../../server/src/places/requirePlace.ts';
import {
  CONTACT_NAMES,
  OPENINGS,
  PET_KINDS,
  PET_NAMES,
  REMARKS,
  SPOTS,
  type PetKind,
} from './pets.ts';

export interface InventedListing extends ListingFields {
  createdAt: Date;
  /** A file in the photos folder that shows this kind of pet. */
  photo?: string;
}

export interface Wishes {
  type?: ListingType;
  kind?: PetKind;
  where?: Place & Point;
}

const geocoder = loadGeocoder();
const TOWNS = towns.map((town) => ({ ...town, county: requirePlace(geocoder, town).county }));
const TOWN_WEIGHTS = TOWNS.map(({ population }) => Math.max(population, 500));
const KIND_WEIGHTS = PET_KINDS.map(({ weight }) => weight);

/** Somewhere that people live: larger towns are likelier, and spread wider. */
export function inventPlace(chance: Chance.Chance): Place & Point {
  const { name, county, lat, lng, population } = chance.weighted(TOWNS, TOWN_WEIGHTS);
  const spread = 0.002 + Math.sqrt(population) / 50_000;
  return {
    town: name,
    county,
    lat: Number(chance.normal({ mean: lat, dev: spread }).toFixed(5)),
    lng: Number(chance.normal({ mean: lng, dev: spread * 1.6 }).toFixed(5)),
  };
}

export function inventListing(
  chance: Chance.Chance,
  createdAt: Date,
  wishes: Wishes = {},
): InventedListing {
  const type = wishes.type ?? chance.weighted<ListingType>(['lost', 'found'], [3, 2]);
  const { weight, ...pet } = wishes.kind ?? chance.weighted(PET_KINDS, KIND_WEIGHTS);
  const sighting = `${chance.pickone(OPENINGS[type])} ${chance.pickone(SPOTS)}.`;
  const phone = `+353890110${chance.integer({ min: 100, max: 999 })}`;

  return {
    type,
    ...pet,
    ...(wishes.where ?? inventPlace(chance)),
    petName: type === 'lost' ? chance.pickone(PET_NAMES) : null,
    sex: chance.pickone([...SEXES]),
    ageBand: chance.pickone([...AGE_BANDS]),
    microchipped: chance.pickone([...MICROCHIP_STATES]),
    description: `${sighting} ${chance.pickone(REMARKS[type])}`,
    eventDate: addDays(todayInIreland(createdAt), -chance.integer({ min: 0, max: 1 })),
    contactName: chance.pickone(CONTACT_NAMES),
    contactPhone: chance.bool({ likelihood: 80 }) ? phone : null,
    createdAt,
  };
}
