import { describe, expect, it } from 'vitest';
import { dropDatabase } from '../../../dev/database/postgres';
import { createPool } from '../../src/db/database';
import {
  buildProgramArgs,
  PROGRAM_TIME_ZONE,
  setUpInstitution,
} from './support/institution';

const { deployment, slapd, mailbox } = setUpInstitution();

describe('check-settings', () => {
  it('reports each service that it reaches', async () => {
    const { exitCode, output } = await deployment.runScript('check-settings');

    expect(output).toMatch(/ok +PostgreSQL.*\nok +Directory.*\nok +SMTP/);
    expect(exitCode).toBe(0);
  });

  it('looks up and mails the person given with --email', async () => {
    const { email } = await slapd.addPerson({ cn: 'Ada Moss' });

    const { output } = await deployment.runScript('check-settings', [
      `--email=${email}`,
    ]);

    expect(output).toContain('Directory: Ada Moss');
    expect(mailbox.listMessages(email)).toHaveLength(1);
  });

  it('reports every failure with its cause', async () => {
    mailbox.isAvailable = false;
    deployment.writeSettings({
      ...deployment.settings,
      LDAP_BIND_PASSWORD: 'incorrect',
    });
    await dropDatabase(deployment.settings.DATABASE_URL);

    const { exitCode, output } = await deployment.runScript('check-settings');

    expect(output).toMatch(/FAILED +PostgreSQL: .*does not exist/);
    expect(output).toMatch(/FAILED +Directory: .*InvalidCredentials/);
    expect(output).toMatch(/FAILED +SMTP: .*Service unavailable/);
    expect(exitCode).toBe(1);
  });
});

describe('create-program', () => {
  function createProgram(email) {
    return deployment.runScript('create-program', buildProgramArgs(email));
  }

  async function listPrograms() {
    const pool = createPool(deployment.settings.DATABASE_URL);
    const { rows } = await pool.query('select name, "timeZone" from programs');
    await pool.end();
    return rows;
  }

  it('creates one program when it is run twice', async () => {
    const { email } = await slapd.addPerson();
    await createProgram(email);

    expect(await createProgram(email)).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('is already in a program'),
    });
    expect(await listPrograms()).toEqual([
      { name: 'General Surgery', timeZone: PROGRAM_TIME_ZONE },
    ]);
  });

  it('rejects a coordinator who is not in the directory', async () => {
    expect(await createProgram('unknown@example.org')).toMatchObject({
      exitCode: 1,
      output: expect.stringContaining('is not in the directory'),
    });
  });

  it('names every invalid option', async () => {
    const { output } = await deployment.runScript('create-program', [
      '--time-zone=Central',
    ]);

    expect(output).toContain('--name: is required');
    expect(output).toContain('--time-zone: Not an IANA time zone');
    expect(output).toContain('--coordinator: is required');
  });
});

describe('add-coordinator', () => {
  it('adds a person from the directory to a program', async () => {
    const first = await slapd.addPerson();
    await deployment.runScript('create-program', [
      ...buildProgramArgs(first.email),
      '--name=Urology',
    ]);
    const { email } = await slapd.addPerson({ cn: 'Ada Moss' });

    const result = await deployment.runScript('add-coordinator', [
      '--program=urology',
      `--coordinator=${email}`,
    ]);

    expect(result).toMatchObject({
      exitCode: 0,
      output: expect.stringContaining('Ada Moss is a coordinator'),
    });
  });
});
