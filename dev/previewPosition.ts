import type { Point } from '@lorg/contract';

/** Cork city centre: where the preview says that it is, and where the seed puts a few listings. */
export const PREVIEW_POSITION: Point = { lat: 51.8985, lng: -8.4756 };
