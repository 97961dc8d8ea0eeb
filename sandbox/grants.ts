import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const SETUP_LIFETIME_MS = 60 * 60_000;
const REMEMBERED_SPANS = 100;

/** Unix seconds: the start is inclusive and the end exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Grant {
  id: string;
  secret: string;
  username: string;
  claimedAt: number;
  /** 1 during the first sync. The scenarios change their story from the second on. */
  syncNumber: number;
  spansOfThisSync: Span[];
  signedInAgain: boolean;
}

interface State {
  setups: { code: string; username: string; expiresAt: number }[];
  grants: Grant[];
}

const randomId = (): string => randomBytes(16).toString('hex');

/** The setup tokens that wait to be claimed, and the access that was granted for claimed ones. */
export class Grants {
  private readonly file: string | undefined;
  private readonly state: State = { setups: [], grants: [] };

  constructor(
    dataDir: string | undefined,
    private readonly now: () => number,
  ) {
    this.file = dataDir && join(dataDir, 'sandbox-links.json');
    if (this.file && existsSync(this.file)) this.state = JSON.parse(readFileSync(this.file, 'utf8')) as State;
  }

  recordSignIn(username: string): void {
    for (const grant of this.state.grants) {
      if (grant.username === username && grant.syncNumber > 1) grant.signedInAgain = true;
    }
    this.save();
  }

  issueSetupCode(username: string): string {
    const code = randomId();
    this.state.setups = this.state.setups.filter((setup) => setup.expiresAt > this.now());
    this.state.setups.push({ code, username, expiresAt: this.now() + SETUP_LIFETIME_MS });
    this.save();
    return code;
  }

  claim(code: string): Grant | undefined {
    const setup = this.state.setups.find((each) => each.code === code && each.expiresAt > this.now());
    if (!setup) return undefined;
    const grant: Grant = {
      id: randomId(),
      secret: randomId(),
      username: setup.username,
      claimedAt: this.now(),
      syncNumber: 1,
      spansOfThisSync: [],
      signedInAgain: false,
    };
    this.state.setups = this.state.setups.filter((each) => each !== setup);
    this.state.grants.push(grant);
    this.save();
    return grant;
  }

  find(id: string, secret: string): Grant | undefined {
    return this.state.grants.find((grant) => grant.id === id && grant.secret === secret);
  }

  /** The protocol has no notion of a sync. One sync never asks for a moment twice, so an overlap begins the next. */
  recordRequest(grant: Grant, span: Span): void {
    if (grant.spansOfThisSync.some(({ start, end }) => start < span.end && span.start < end)) {
      grant.syncNumber += 1;
      grant.spansOfThisSync = [];
    }
    grant.spansOfThisSync = [...grant.spansOfThisSync, span].slice(-REMEMBERED_SPANS);
    this.save();
  }

  private save(): void {
    if (!this.file) return;
    mkdirSync(dirname(this.file), { recursive: true });
    writeFileSync(`${this.file}.next`, JSON.stringify(this.state), { mode: 0o600, flush: true });
    renameSync(`${this.file}.next`, this.file);
  }
}
