import { NetworkError } from '../../src/services/errors';

export class FakeNetwork {
  latencyMs = 0;
  isOffline = false;
  /** The request is processed, but the client gets a NetworkError. */
  dropsResponses = false;

  async transmit<Response>(handler: () => Response): Promise<Response> {
    if (this.latencyMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, this.latencyMs));
    }
    if (this.isOffline) {
      throw new NetworkError('FakeNetwork.isOffline is true');
    }
    const response = handler();
    if (this.dropsResponses) {
      throw new NetworkError('FakeNetwork.dropsResponses is true');
    }
    // Serialized, so that the app never shares an object with the fake.
    return JSON.parse(JSON.stringify(response));
  }
}
