import { randomUUID } from 'node:crypto';
import { NOW } from './time';

/** Stores a conference on the fake server. By default it runs from NOW for an hour. */
export function seedConference({ server }, overrides = {}) {
  return server.conferences.createConference({
    id: randomUUID(),
    title: 'Grand Rounds',
    start: NOW,
    end: '2027-01-08T18:00:00.000Z',
    locationId: server.catalog.locations[0].id,
    ...overrides,
  });
}
