import { oncePerDevice, type Device } from '@/native';
import type {
  CodeAnswer,
  CodeRequest,
  ContactMessage,
  CountCell,
  Feedback,
  Listing,
  ListingPage,
  Match,
  Place,
  Point,
  Session,
} from '@lorg/contract';
import { callServer } from './callServer';
import type { MapRequest, SearchRequest } from './filters';

type Paged<Request> = Request & { cursor?: string | null };

export interface PublicApi {
  mapPage(request: Paged<MapRequest>, signal: AbortSignal): Promise<ListingPage>;
  counts(request: Paged<MapRequest>, signal: AbortSignal): Promise<{ cells: CountCell[] }>;
  search(request: Paged<SearchRequest>, signal: AbortSignal): Promise<ListingPage>;
  listing(id: string, signal: AbortSignal): Promise<Listing>;
  matches(id: string, signal: AbortSignal): Promise<{ matches: Match[] }>;
  place(pin: Point, signal: AbortSignal): Promise<Place>;
  requestCode(request: CodeRequest): Promise<void>;
  verifyCode(answer: CodeAnswer): Promise<Session>;
  sendMessage(listingId: string, message: ContactMessage): Promise<void>;
  sendFeedback(feedback: Feedback): Promise<void>;
}

/** An id can come from a link, so it is never trusted to be only an id. */
export function listingPath(id: string): string {
  return `/listings/${encodeURIComponent(id)}`;
}

function mapParameters({ bounds, ...rest }: Paged<MapRequest>): object {
  return { ...rest, bounds: [bounds.west, bounds.south, bounds.east, bounds.north].join() };
}

function createPublicApi(device: Device): PublicApi {
  function get<Reply>(url: string, signal: AbortSignal, params?: object): Promise<Reply> {
    return callServer(device, { url, signal, params });
  }

  function post<Reply>(url: string, data: object): Promise<Reply> {
    return callServer(device, { method: 'POST', url, data });
  }

  return {
    mapPage: (request, signal) => get('/listings', signal, mapParameters(request)),
    counts: (request, signal) => get('/listings/counts', signal, mapParameters(request)),
    search: (request, signal) => get('/listings/search', signal, request),
    listing: (id, signal) => get(listingPath(id), signal),
    matches: (id, signal) => get(`${listingPath(id)}/matches`, signal),
    place: (pin, signal) => get('/places/lookup', signal, pin),
    requestCode: (request) => post('/auth/code', request),
    verifyCode: (answer) => post('/auth/verify', answer),
    sendMessage: (listingId, message) => post(`${listingPath(listingId)}/contact`, message),
    sendFeedback: (feedback) => post('/feedback', feedback),
  };
}

export const useApi = oncePerDevice(createPublicApi);
