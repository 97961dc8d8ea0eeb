import { expiryJob } from '@/lib/auth/expiry';
import { finishImportJob, queueDueLinksJob, syncLinkJob } from '@/lib/links/jobs';
import { eraseClosedJob } from '@/lib/portfolios/deletion';
import type { Job } from './job';

export const allJobs: Job[] = [expiryJob, queueDueLinksJob, syncLinkJob, finishImportJob, eraseClosedJob];
