import PgBoss from 'pg-boss';

import { inTransaction } from '../database/pool';
import type { Services } from '../services';
import { runJob } from './run-job';

const QUEUE = 'every-five-minutes';
const EVERY_FIVE_MINUTES = '*/5 * * * *';

interface RunningJob {
  /** Waits for the sends that are under way. */
  stop(): Promise<void>;
}

/**
 * Has one of the server's processes run the job, now and on a schedule. The job carries no
 * data. Who is owed a report is in `report_deliveries`, whose rows go with a deleted account.
 */
export async function startJob(services: Services): Promise<RunningJob> {
  const { pool, log } = services;
  const stopping = new AbortController();
  const boss = new PgBoss({ db: { executeSql: (text, values) => pool.query(text, values) } });
  boss.on('error', (err) => log.warn({ err }, 'The job queue failed'));

  await inTransaction(pool, async (connection) => {
    // Two processes that create pg-boss's queues at the same moment can deadlock.
    await connection.query('select pg_advisory_xact_lock(hashtext($1))', [QUEUE]);
    await boss.start();
    // "short" keeps at most one run waiting.
    await boss.createQueue(QUEUE, { name: QUEUE, policy: 'short', retryLimit: 0 });
  });

  await boss.schedule(QUEUE, EVERY_FIVE_MINUTES);
  await boss.send({ name: QUEUE });
  await boss.work(QUEUE, () => runJob(services, stopping.signal));

  return {
    stop() {
      stopping.abort();
      return boss.stop();
    },
  };
}
