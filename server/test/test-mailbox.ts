import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a free loopback port that keeps what it receives. */
export class TestMailbox {
  messages = [];
  isAvailable = true;
  url = '';

  private server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) =>
      callback(this.isAvailable ? undefined : new Error('Service unavailable')),
    onData: async (stream, session, callback) => {
      const message = await PostalMime.parse(await buffer(stream));
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      this.messages.push({ ...message, recipients });
      callback();
    },
  });

  async start() {
    await new Promise(resolve => this.server.listen(0, '127.0.0.1', resolve));
    this.url = `smtp://127.0.0.1:${this.server.server.address().port}`;
  }

  stop() {
    return new Promise(resolve => this.server.close(resolve));
  }

  listMessages(email) {
    return this.messages.filter(message => message.recipients.includes(email));
  }

  getLatestPasscode(email) {
    return this.listMessages(email).at(-1).text.match(/\d{8}/)[0];
  }
}
