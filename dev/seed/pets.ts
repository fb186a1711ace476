import type { PetType } from '@lorg/contract';

export interface PetKind {
  petType: PetType;
  breed: string | null;
  colour: string;
  /** How common it is, relative to the others. */
  weight: number;
  photo?: string;
}

function kind(
  petType: PetType,
  breed: string | null,
  colour: string,
  weight: number,
  photo?: string,
): PetKind {
  return { petType, breed, colour, weight, photo };
}

export const SHEPHERD = kind(
  'dog',
  'German Shepherd',
  'Black and tan',
  6,
  'dog-german-shepherd.jpg',
);
export const TABBY = kind('cat', 'Tabby', 'Brown', 8, 'cat-chelsea.jpg');
export const KITTEN = kind('cat', null, 'White and grey', 5, 'cat-kitten.jpg');
export const MACAW = kind('bird', 'Scarlet macaw', 'Red, yellow and blue', 0.5, 'bird-macaw.jpg');
export const DUCK = kind('bird', 'Aylesbury duck', 'White', 1, 'bird-duck.jpg');
export const COLLIE = kind('dog', 'Border Collie', 'Black/white', 8);

export const PET_KINDS = [
  SHEPHERD,
  TABBY,
  KITTEN,
  MACAW,
  DUCK,
  COLLIE,
  kind('dog', 'Labrador', 'Black', 6),
  kind('dog', 'Golden retriever mix', 'Golden', 4),
  kind('dog', 'Jack Russell', 'White and tan', 8),
  kind('dog', 'Cocker spaniel', 'Brown', 4),
  kind('dog', 'Lurcher', 'Brindle', 4),
  kind('dog', 'Yorkshire terrier', 'Grey and tan', 3),
  kind('dog', 'Cockapoo', 'Apricot', 3),
  kind('dog', 'Husky', 'Grey and white', 2),
  kind('cat', null, 'Black', 8),
  kind('cat', 'Shorthair', 'Ginger', 6),
  kind('cat', 'Longhair', 'Tortoiseshell', 4),
  kind('cat', 'Siamese', 'Cream', 1),
  kind('bird', 'Budgie', 'Green and yellow', 1.5),
  kind('bird', 'Laying hen', 'Brown', 1, 'bird-hens.jpg'),
  kind('rabbit', 'Mini lop', 'Grey', 3),
  kind('horse', 'Cob', 'Blue roan', 1.5, 'horse-group.jpg'),
  kind('other', 'Ferret', 'Sable', 1),
  kind('other', 'Tortoise', 'Olive', 0.5),
];

export const PET_NAMES =
  `Alfie Bailey Bella Biscuit Bran Charlie Coco Daisy Fia Finn Holly Juno Lola Luna
  Max Milo Misty Molly Nala Oisín Pepper Poppy Rosie Rua Sadie Séimí Teddy Toby Will Ziggy`.split(
    /\s+/,
  );

export const CONTACT_NAMES = 'Aoife Cian Declan Gráinne Kasia Liam Niamh Pádraig Priya Seán'.split(
  ' ',
);

export const SPOTS = [
  'the GAA pitch',
  'Main Street',
  "O'Connell Street",
  'the national school',
  'the river walk',
  'the church car park',
  'the old railway bridge',
  'the playground',
  'the post office',
  'the industrial estate',
];

export const OPENINGS = {
  lost: ['Last seen near', 'Got out of the garden and headed for', 'Took fright and bolted at'],
  found: ['Turned up alone near', 'Picked up in the rain beside', 'Has been hanging around'],
};

export const REMARKS = {
  lost: [
    'Nervous of strangers, so please ring rather than chase.',
    'Needs daily medication.',
    'Please check sheds and garages.',
    'Very friendly, and will come for food.',
    'Has a small scar over the left eye.',
  ],
  found: [
    'Safe with us for now.',
    'Hungry, but otherwise seems well.',
    'Clearly used to people and well looked after.',
    'The vet has given the all-clear.',
    'Proof of ownership will be needed.',
  ],
};
