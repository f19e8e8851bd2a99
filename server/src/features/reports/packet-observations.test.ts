import { expect, it } from 'vitest';
import { setUpObservationFixture } from '../../../test/observations';
import { downloadPdfText } from '../../../test/reports';
import { setUpTestServer } from '../../../test/test-server';

const server = setUpTestServer();
const fixture = setUpObservationFixture(server);

it('labels a rating that was recorded on the trainee’s device', async () => {
  await fixture.postOnDevice();

  const text = await downloadPdfText(fixture.resident, '/api/me/packet');

  expect(text).toContain('1 observation');
  expect(text).toContain('on the trainee’s device');
});
