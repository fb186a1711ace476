import type { Job } from 'graphile-worker';
import { isPermanentRefusal, type Mail, type Mailer } from './mailer.ts';

/** Makes one attempt. It throws, and so leaves the job queued, while another is worth making. */
export async function deliver(mailer: Mailer, mail: Mail, job: Job): Promise<'sent' | 'failed'> {
  try {
    await mailer.send(mail);
    return 'sent';
  } catch (error) {
    if (isPermanentRefusal(error) || job.attempts >= job.max_attempts) return 'failed';
    throw error;
  }
}
