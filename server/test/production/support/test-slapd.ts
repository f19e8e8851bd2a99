import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Attribute, Client } from 'ldapts';
import { afterAll, beforeAll, vi } from 'vitest';
import { ldapConfigSchema } from '../../../src/adapters/ldap-config';
import { LdapDirectory } from '../../../src/adapters/ldap-directory';
import { FakeClock } from '../../fake-clock';
import { findFreePort } from './find-free-port';

const CONFIG_PATH = join(import.meta.dirname, 'slapd.conf');
const SEED_PATH = join(import.meta.dirname, 'seed.ldif');
const PEOPLE_DN = 'ou=people,dc=example,dc=org';

/** A private OpenLDAP server on loopback, with a self-signed certificate. */
class TestSlapd {
  ldapUrl;
  ldapsUrl;
  certificatePath;

  private dataDirectory;
  private serverProcess;

  async setUp(subjectAltName) {
    this.dataDirectory = mkdtempSync(join(tmpdir(), 'wardtally-slapd-'));
    this.certificatePath = join(this.dataDirectory, 'certificate.pem');
    this.ldapUrl = `ldap://127.0.0.1:${await findFreePort()}`;
    this.ldapsUrl = `ldaps://127.0.0.1:${await findFreePort()}`;
    const opensslArgs = [
      ['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-subj', '/CN=slapd'],
      ['-addext', `subjectAltName=${subjectAltName}`],
      ['-keyout', 'key.pem', '-out', this.certificatePath],
    ].flat();
    const options = this.getProcessOptions();
    execFileSync('openssl', opensslArgs, options);
    execFileSync('slapadd', ['-f', CONFIG_PATH, '-l', SEED_PATH], options);
    await this.start();
  }

  async tearDown() {
    await this.stop();
    rmSync(this.dataDirectory, { recursive: true });
  }

  async start() {
    // -d keeps slapd in the foreground.
    this.serverProcess = spawn(
      'slapd',
      ['-d', '0', '-f', CONFIG_PATH, '-h', `${this.ldapUrl} ${this.ldapsUrl}`],
      this.getProcessOptions(),
    );
    await vi.waitFor(() => this.runAsAdmin(() => {}), { timeout: 30_000 });
  }

  async stop() {
    if (this.serverProcess?.kill()) {
      await once(this.serverProcess, 'exit');
    }
  }

  /** The server's LDAP settings for this instance, over LDAPS. */
  getSettings() {
    return {
      LDAP_URL: this.ldapsUrl,
      LDAP_CA_FILE: this.certificatePath,
      LDAP_BIND_DN: 'cn=wardtally,dc=example,dc=org',
      LDAP_BIND_PASSWORD: 'bind-password',
      LDAP_BASE_DN: PEOPLE_DN,
    };
  }

  createAdapter(overrides = {}) {
    const settings = { ...this.getSettings(), ...overrides };
    return new LdapDirectory(ldapConfigSchema.parse(settings), new FakeClock());
  }

  async addPerson(overrides = {}) {
    const uid = randomUUID();
    const dn = `uid=${uid},${PEOPLE_DN}`;
    const entry = {
      objectClass: ['inetOrgPerson', 'extensibleObject'],
      cn: 'Thanh Nguyễn',
      sn: 'Nguyễn',
      mail: `${uid}@example.org`,
      ...overrides,
    };
    const attributes = Object.entries(entry).map(
      ([type, value]) => new Attribute({ type, values: [value].flat() }),
    );
    await this.runAsAdmin(client => client.add(dn, attributes));
    return { dn, email: entry.mail };
  }

  async runAsAdmin(operation) {
    const client = new Client({ url: this.ldapUrl });
    try {
      await client.bind('cn=admin,dc=example,dc=org', 'admin-password');
      await operation(client);
    } finally {
      await client.unbind();
    }
  }

  private getProcessOptions() {
    return {
      cwd: this.dataDirectory,
      env: { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` },
      stdio: 'pipe',
    };
  }
}

/** Registers the hooks that run one TestSlapd for the calling file or suite. */
export function setUpSlapd(subjectAltName = 'IP:127.0.0.1') {
  const slapd = new TestSlapd();
  beforeAll(() => slapd.setUp(subjectAltName));
  afterAll(() => slapd.tearDown());
  return slapd;
}
