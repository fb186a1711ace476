import type { Device } from '@/native';
import type { AxiosRequestConfig } from 'axios';
import { toCallFailure } from './CallFailure';

const TIMEOUT_MS = 15_000;

export async function callServer<Reply>(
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
    throw toCallFailure(error);
  }
}
