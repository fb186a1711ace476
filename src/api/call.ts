import type { Device } from '@/native';
import type { AxiosRequestConfig } from 'axios';
import { toApiError } from './ApiError';

const TIMEOUT_MS = 15_000;

export async function call<Reply>(
  { http, settings }: Device,
  request: AxiosRequestConfig,
): Promise<Reply> {
  try {
    const response = await http.request<Reply>({
      baseURL: settings.apiUrl,
      timeout: TIMEOUT_MS,
      ...request,
    });
    return response.data;
  } catch (error) {
    throw toApiError(error);
  }
}
