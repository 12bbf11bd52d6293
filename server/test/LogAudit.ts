import type { FastifyInstance } from 'fastify';

const SECRET_FIELD_NAME =
  /password|token$|^challenge$|^signature$|^code$|^account(Number)?$|^socialInsuranceNumber$|^sin$/i;

/** Collects a server's log and the secrets that its requests carried, to show that the two never overlap. */
export class LogAudit {
  private log = '';
  private readonly secrets = new Set<string>();

  /** The destination of a pino logger. */
  write(line: string): void {
    this.log += line;
  }

  collectSecrets(app: FastifyInstance): void {
    app.addHook('preValidation', (request, _reply, done) => {
      this.collectFields({ token: request.headers.authorization?.replace('Bearer ', ''), body: request.body });
      done();
    });
  }

  listLoggedSecrets(): string[] {
    // Timestamps, durations and request ids can contain any six digits.
    const loggedText = this.log.replace(/":[\d.]+|"reqId":"[\w-]+"/g, '');
    return [...this.secrets].filter((secret) => loggedText.includes(secret));
  }

  private collectFields(value: unknown): void {
    if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) {
      return;
    }
    for (const [name, field] of Object.entries(value)) {
      if (SECRET_FIELD_NAME.test(name) && typeof field === 'string' && field.length >= 6) {
        this.secrets.add(field);
      }
      this.collectFields(field);
    }
  }
}
