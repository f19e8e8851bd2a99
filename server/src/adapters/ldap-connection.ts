import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import type { ConnectionOptions } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import { Client } from 'ldapts';
import { DirectoryUnavailableError } from './directory';
import type { LdapConfig } from './ldap-config';

const TIMEOUT_MS = 5000;

async function createTlsOptions({
  LDAP_URL,
  LDAP_CA_FILE,
}: LdapConfig): Promise<ConnectionOptions> {
  // Unlike URL.hostname, this has no brackets around an IPv6 address.
  const host = urlToHttpOptions(new URL(LDAP_URL)).hostname ?? '';
  return {
    host,
    servername: isIP(host) ? undefined : host,
    ca: LDAP_CA_FILE && (await readFile(LDAP_CA_FILE)),
  };
}

/** The timeouts of ldapts do not cover the handshake of StartTLS. */
function startTls(client: Client, options: ConnectionOptions): Promise<void> {
  const timeout = setTimeout(TIMEOUT_MS, undefined, { ref: false }).then(() => {
    throw new Error(`StartTLS timed out after ${TIMEOUT_MS} ms`);
  });
  return Promise.race([client.startTLS(options), timeout]);
}

async function connectAndRun<Result>(
  config: LdapConfig,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const tlsOptions = await createTlsOptions(config);
  const isLdaps = new URL(config.LDAP_URL).protocol === 'ldaps:';
  const client = new Client({
    url: config.LDAP_URL,
    timeout: TIMEOUT_MS,
    connectTimeout: TIMEOUT_MS,
    // With tlsOptions, ldapts would speak LDAPS even to an ldap:// URL.
    tlsOptions: isLdaps ? tlsOptions : undefined,
  });
  try {
    if (config.LDAP_STARTTLS) {
      await startTls(client, tlsOptions);
    }
    await client.bind(config.LDAP_BIND_DN, config.LDAP_BIND_PASSWORD);
    return await operation(client);
  } finally {
    // Closes the socket even if it fails, and must not delay or mask the result.
    client.unbind().catch(() => {});
  }
}

/**
 * Runs `operation` on a new, bound connection, because ldapts reconnects a
 * dropped one without binding. Every failure is a DirectoryUnavailableError.
 */
export async function runLdapOperation<Result>(
  config: LdapConfig,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  try {
    return await connectAndRun(config, operation);
  } catch (cause) {
    throw new DirectoryUnavailableError('LDAP request failed', { cause });
  }
}
