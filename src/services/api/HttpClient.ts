import { ApiError, errorBodySchema, FILE_MIME_TYPES } from '@wardtally/domain';
import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosResponse,
  type ResponseType,
} from 'axios';
import type { z } from 'zod';
import type { DownloadedFile, PickedFile } from '../device/fileServices';
import { getDeviceTimeZone } from '../deviceTime';
import { NetworkError } from '../errors';
import { addAuthInterceptors, AGE_HEADER } from './authInterceptors';
import type { TokenProvider, WriteMetadata } from './types';

// The Expo runtime installs this global, but React Native's types omit it.
declare const TextDecoder: new () => { decode(input: ArrayBuffer): string };

const REQUEST_TIMEOUT_MS = 15_000;
/** For a request or response that can be megabytes. */
export const TRANSFER_TIMEOUT_MS = 120_000;

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

export interface RequestOptions {
  query?: object;
  body?: object;
  metadata?: WriteMetadata;
  timeoutMs?: number;
}

function hasContentType(response: AxiosResponse, mimeType: string): boolean {
  return String(response.headers['content-type']).startsWith(mimeType);
}

function readErrorBody({ config, data }: AxiosResponse): unknown {
  if (config.responseType !== 'arraybuffer') {
    return data;
  }
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return undefined;
  }
}

function convertError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  const { response } = error;
  const body =
    response && errorBodySchema.safeParse(readErrorBody(response)).data;
  if (response && body) {
    return ApiError.fromBody(response.status, body);
  }
  return new NetworkError(error.message);
}

export class HttpClient {
  private readonly client: AxiosInstance;

  constructor(serverUrl: string, tokens?: TokenProvider) {
    this.client = axios.create({ baseURL: `${serverUrl}/api` });
    if (tokens) {
      addAuthInterceptors(this.client, tokens);
    }
  }

  async sendRequest<Response>(
    method: HttpMethod,
    path: string,
    responseSchema: z.ZodType<Response>,
    options: RequestOptions = {},
  ): Promise<Response> {
    const response = await this.fetchResponse<unknown>(method, path, options);

    // A captive portal answers 200 with its own page, which is no success.
    const result = responseSchema.safeParse(response.data);
    if (!result.success) {
      throw new NetworkError(
        `Response to ${method} ${path} does not match its schema`,
      );
    }
    return result.data;
  }

  /** Posts `file` as the multipart field "file". */
  uploadFile<Response>(
    path: string,
    file: PickedFile,
    responseSchema: z.ZodType<Response>,
    query?: object,
  ): Promise<Response> {
    const body = new FormData();
    // The DOM's type of append() does not know React Native's FileReference.
    body.append('file', file.content as Blob);
    return this.sendRequest('POST', path, responseSchema, {
      query,
      body,
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
  }

  async downloadFile(
    path: string,
    { baseName, format }: Omit<DownloadedFile, 'content'>,
    query?: object,
  ): Promise<DownloadedFile> {
    const response = await this.fetchResponse<ArrayBuffer>(
      'GET',
      path,
      { query, timeoutMs: TRANSFER_TIMEOUT_MS },
      'arraybuffer',
    );
    if (!hasContentType(response, FILE_MIME_TYPES[format])) {
      throw new NetworkError(`Response to GET ${path} is not a ${format} file`);
    }
    return { baseName, format, content: response.data };
  }

  private fetchResponse<Data>(
    method: HttpMethod,
    path: string,
    { query, body, metadata, timeoutMs = REQUEST_TIMEOUT_MS }: RequestOptions,
    responseType?: ResponseType,
  ): Promise<AxiosResponse<Data>> {
    return this.client
      .request<Data>({
        method,
        url: path,
        params: query,
        data: body,
        timeout: timeoutMs,
        responseType,
        headers: {
          'Idempotency-Key': metadata?.idempotencyKey,
          [AGE_HEADER]: metadata?.queuedSeconds,
          'Time-Zone': metadata?.timeZone ?? getDeviceTimeZone(),
        },
      })
      .catch((error: unknown) => Promise.reject(convertError(error)));
  }
}
