/** The first part of each query's key, so that a change can reach every query of one kind. */
export const KEYS = {
  map: 'map',
  mapList: 'mapList',
  search: 'search',
  matches: 'matches',
  listing: 'listing',
  summary: 'summary',
  ownListings: 'ownListings',
  place: 'place',
  telephony: 'telephony',
  seen: 'seen',
} as const;
