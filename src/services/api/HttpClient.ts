import { ApiError, errorBodySchema } from '@wardtally/domain';
import axios, { isAxiosError, type AxiosInstance } from 'axios';
import type { z } from 'zod';
import { getDeviceTimeZone } from '../deviceTime';
import { NetworkError } from '../errors';
import { addAuthInterceptors } from './authInterceptors';
import type { TokenProvider, WriteMetadata } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

interface RequestOptions {
  query?: object;
  body?: object;
  metadata?: WriteMetadata;
}

function convertError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  const { data: body } = errorBodySchema.safeParse(error.response?.data);
  if (error.response && body) {
    return ApiError.fromBody(error.response.status, body);
  }
  return new NetworkError(error.message);
}

export class HttpClient {
  private readonly client: AxiosInstance;

  constructor(serverUrl: string, tokens?: TokenProvider) {
    this.client = axios.create({
      baseURL: `${serverUrl}/api`,
      timeout: REQUEST_TIMEOUT_MS,
    });
    if (tokens) {
      addAuthInterceptors(this.client, tokens);
    }
  }

  async sendRequest<Response>(
    method: HttpMethod,
    path: string,
    responseSchema: z.ZodType<Response>,
    { query, body, metadata }: RequestOptions = {},
  ): Promise<Response> {
    const response = await this.client
      .request<unknown>({
        method,
        url: path,
        params: query,
        data: body,
        headers: {
          'Idempotency-Key': metadata?.idempotencyKey,
          'Queued-Seconds': metadata?.queuedSeconds,
          'Time-Zone': metadata?.timeZone ?? getDeviceTimeZone(),
        },
      })
      .catch((error: unknown) => Promise.reject(convertError(error)));

    // A captive portal answers 200 with its own page, which is no success.
    const result = responseSchema.safeParse(response.data);
    if (!result.success) {
      throw new NetworkError(
        `Response to ${method} ${path} does not match its schema`,
      );
    }
    return result.data;
  }
}
