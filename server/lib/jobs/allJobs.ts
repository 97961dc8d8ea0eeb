import { expiryJob } from '@/lib/auth/expiry';
import type { Job } from './queue';

export const allJobs: Job[] = [expiryJob];
