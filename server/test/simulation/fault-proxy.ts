import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { HOUR_MS } from '@wardtally/domain';
import fc from 'fast-check';
import { decodeJwt } from 'jose';
import { createDevConfig } from '../../../dev/server/devConfig';
import { AccessTokenService } from '../../src/features/auth/access-token.service';

export const FAULT_WEIGHTS = {
  none: 150,
  dropRequest: 12,
  dropResponse: 16,
  portalPage: 8,
  expireToken: 8,
  cutDatabaseConnections: 4,
  killInstance: 2,
};

const faultArbitrary = fc.record({
  name: fc.oneof(
    ...Object.entries(FAULT_WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  instanceIndex: fc.nat(1),
  // Spreads a server-side fault over the duration of a write.
  delayMs: fc.nat(15),
});

const accessTokens = new AccessTokenService(createDevConfig({}));

async function expireAuthorization(headers) {
  if (!headers.authorization) {
    return headers;
  }
  const { sid } = decodeJwt(headers.authorization.replace('Bearer ', ''));
  const expiredToken = await accessTokens.issueToken(
    sid,
    new Date(Date.now() - HOUR_MS),
  );
  return { ...headers, authorization: `Bearer ${expiredToken}` };
}

/** A load balancer in front of the cluster that injects seeded faults. */
export class FaultProxy {
  url = '';
  injectedFaults = new Set();
  responseStatuses = new Set();
  private faults;
  private requestCount = 0;
  private server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() =>
      response.writeHead(502).end('<html>Bad gateway</html>'),
    );
  });

  constructor(
    private readonly cluster,
    seed,
  ) {
    this.faults = fc.sample(fc.noBias(faultArbitrary), {
      seed,
      numRuns: 20_000,
    });
  }

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${this.server.address().port}`;
  }

  stop() {
    this.server.close().closeAllConnections();
  }

  private takeFault() {
    this.requestCount += 1;
    return this.faults[this.requestCount % this.faults.length];
  }

  private async handleRequest(request, response) {
    const { name, instanceIndex, delayMs } = this.takeFault();
    this.injectedFaults.add(name);
    if (name === 'dropRequest') {
      return response.destroy();
    }
    if (name === 'portalPage') {
      return response.end('<html>Accept the terms to continue</html>');
    }

    const { instances } = this.cluster;
    const instance = instances[instanceIndex % instances.length];
    const headers =
      name === 'expireToken'
        ? await expireAuthorization(request.headers)
        : request.headers;
    const [{ status, body }] = await Promise.all([
      this.forwardRequest(request, headers, instance),
      name === 'killInstance' &&
        setTimeout(delayMs).then(() => this.cluster.killInstance(instance)),
      name === 'cutDatabaseConnections' &&
        setTimeout(delayMs).then(() => this.cluster.cutDatabaseConnections()),
    ]);
    return name === 'dropResponse'
      ? response.destroy()
      : response.writeHead(status).end(body);
  }

  private async forwardRequest(request, headers, instance) {
    const body = await buffer(request);
    const upstream = await fetch(instance.url + request.url, {
      method: request.method,
      headers,
      body: body.length > 0 ? body : undefined,
    });
    this.responseStatuses.add(upstream.status);
    return { status: upstream.status, body: await upstream.text() };
  }
}
