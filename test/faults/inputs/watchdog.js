import { workerData } from 'node:worker_threads';

// A thread of its own, since the work that it watches may never yield. The signal tells which cap was passed.
const { caps } = workerData;

setInterval(() => {
  const [cpuDeadlineMs, memoryBytes] = caps;
  if (process.cpuUsage().user / 1000 > cpuDeadlineMs) process.kill(process.pid, 'SIGTERM');
  if (process.memoryUsage.rss() > memoryBytes) process.kill(process.pid, 'SIGKILL');
}, 20);
