import { expect, it } from 'vitest';
import { addToEpaProgress, listComparableEpaPoints } from './progress';

function buildObservation(day, overrides = {}) {
  return {
    id: `day-${day}`,
    epaId: 'epa',
    observedAt: new Date(Date.UTC(2027, 0, day)).toISOString(),
    level: 1,
    levels: ['Low', 'Middle', 'High'],
    disputedAt: null,
    ...overrides,
  };
}

function buildProgress(...observations) {
  return observations.reduce(addToEpaProgress, []);
}

function listIds(points) {
  return points.map(point => point.observationId);
}

it('orders the points by the time of the observation', () => {
  const [{ points }] = buildProgress(buildObservation(5), buildObservation(2));

  expect(listIds(points)).toEqual(['day-2', 'day-5']);
});

it('counts an observation once when it is both cached and queued', () => {
  expect(buildProgress(buildObservation(1), buildObservation(1))).toMatchObject(
    [{ observationCount: 1 }],
  );
});

it.each([
  ['unrated', { level: null }],
  ['disputed', { disputedAt: '2027-01-02T00:00:00.000Z' }],
])('leaves out an observation that is %s', (_name, overrides) => {
  expect(buildProgress(buildObservation(1, overrides))).toEqual([]);
});

it('compares only the points that have the level count of the latest', () => {
  const [progress] = buildProgress(
    buildObservation(1, { levels: ['Low', 'High'] }),
    buildObservation(2, { levels: ['Low', 'Reworded', 'High'] }),
    buildObservation(3),
  );

  expect(listIds(listComparableEpaPoints(progress))).toEqual([
    'day-2',
    'day-3',
  ]);
});
