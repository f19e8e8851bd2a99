import { createHmac, timingSafeEqual } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { CONFIG, type ServerConfig } from '../config';
import { deriveKey } from '../keys';

const TOKEN_PATTERN = /^([0-9a-f-]{36})_([0-9a-f]{40})$/;

/**
 * Links of the form `<PUBLIC_URL>/<route>/<token>`, each valid for one record
 * on one route. The record's own state decides whether a link has expired.
 */
@Injectable()
export class SignedLinksService {
  private readonly key: Uint8Array;

  constructor(@Inject(CONFIG) private readonly config: ServerConfig) {
    this.key = deriveKey(config.APP_SECRET, 'signed-link');
  }

  createUrl(route: string, recordId: string): string {
    return `${this.config.PUBLIC_URL}/${route}/${recordId}_${this.computeSignature(route, recordId)}`;
  }

  /** Returns undefined if `token` is malformed, altered or for another route. */
  readRecordId(route: string, token: string): string | undefined {
    const match = TOKEN_PATTERN.exec(token);
    if (!match) {
      return undefined;
    }
    const [, recordId, signature] = match;
    const expectedSignature = this.computeSignature(route, recordId);
    return timingSafeEqual(
      Buffer.from(signature),
      Buffer.from(expectedSignature),
    )
      ? recordId
      : undefined;
  }

  /** Truncated to 160 bits, because a path parameter has at most 100 characters. */
  private computeSignature(route: string, recordId: string): string {
    return createHmac('sha256', this.key)
      .update(`${route}:${recordId}`)
      .digest('hex')
      .slice(0, 40);
  }
}
