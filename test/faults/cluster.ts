import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { probePort, waitUntilReady } from '../../dev/processes';
import { withClient } from '../../dev/server/prepare-database';
import type { Counters } from './counters';

const HOST = '127.0.0.1';
const INSTANCE_COUNT = 2;
const RETRY_DELAY_MS = 50;
const MAX_ATTEMPT_COUNT = 200;

interface Instance {
  url: string;
  child: ChildProcess;
}

/** The server processes, behind a round-robin client. */
export class Cluster {
  /** Exits that the driver did not cause. */
  readonly crashes: string[] = [];
  private readonly children: ChildProcess[] = [];
  private readonly instances: Instance[] = [];
  private readonly logDescriptor: number;
  private requestCount = 0;

  constructor(
    private readonly directory: string,
    private readonly env: Record<string, string>,
    private readonly faultCounters: Counters,
  ) {
    this.logDescriptor = openSync(path.join(directory, 'server.log'), 'a');
  }

  /** Starts all instances at once, so that they also compete to migrate the database. */
  async start() {
    await Promise.all(Array.from({ length: INSTANCE_COUNT }, () => this.startInstance()));
  }

  /** Kills the oldest instance and starts another. Does nothing while one is still starting. */
  async replaceInstance() {
    if (this.instances.length < INSTANCE_COUNT) return;
    this.instances.shift()!.child.kill('SIGKILL');
    this.faultCounters.increment('process killed');
    await this.startInstance();
  }

  /** Cuts the connections of the serving instances. One that is starting would rightly exit. */
  async terminateConnections() {
    await withClient(this.env.DATABASE_URL, (client) =>
      client.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND application_name = ANY($1)`,
        [this.instances.map(({ url }) => url)],
      ),
    );
    this.faultCounters.increment('database connections cut');
  }

  async stop() {
    const signalledChildren = this.children.filter((child) => child.kill('SIGKILL'));
    await Promise.all(signalledChildren.map((child) => once(child, 'exit')));
  }

  /** Sends "METHOD /path" and repeats it, as a user would, until it is accepted or refused. */
  async request(route: string, token?: string, body?: object) {
    for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount += 1) {
      const reply = await this.sendRequest(route, token, body).catch(() => null);
      if (reply && reply.status < 500) return reply;
      this.faultCounters.increment(reply ? 'request answered 503' : 'request without a reply');
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`${route} failed ${MAX_ATTEMPT_COUNT} times.`);
  }

  private async sendRequest(route: string, token?: string, body?: object) {
    const [method, routePath] = route.split(' ');
    const { url } = this.instances[this.requestCount++ % this.instances.length];
    const response = await fetch(`${url}${routePath}`, {
      method,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body: JSON.stringify(body),
    });
    const { ok, status } = response;
    return { ok, status, body: status === 204 ? null : await response.json() };
  }

  private async startInstance() {
    const port = await probePort(HOST, 0);
    const url = `http://${HOST}:${port}`;
    const child = spawn(process.execPath, [path.join(this.directory, 'main.mjs')], {
      env: { ...this.env, HOST, PORT: String(port), PGAPPNAME: url },
      stdio: ['ignore', this.logDescriptor, this.logDescriptor],
    });
    this.children.push(child);
    if (!(await waitUntilReady(child, `${url}/health`))) {
      throw new Error(`A server exited with code ${child.exitCode} during start-up.`);
    }
    child.once('exit', (code) => {
      if (!child.killed) this.crashes.push(`Process ${child.pid} exited with code ${code}.`);
    });
    this.instances.push({ url, child });
  }
}
