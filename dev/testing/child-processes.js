import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const runFile = promisify(execFile);

/** Returns every running classification process as `{ pid, parentPid, residentBytes }`. */
export async function listAllClassificationProcesses() {
  const { stdout } = await runFile('ps', ['-A', '-ww', '-o', 'pid=,ppid=,rss=,args='], {
    maxBuffer: Infinity,
  });
  return stdout
    .split('\n')
    .filter((row) => row.includes('classification-process.js'))
    .map((row) => row.trim().split(/\s+/).map(Number))
    .map(([pid, parentPid, kilobytes]) => ({ pid, parentPid, residentBytes: kilobytes * 1024 }));
}

export async function listClassificationProcesses(parentPid) {
  const processes = await listAllClassificationProcesses();
  return processes.filter((child) => child.parentPid === parentPid);
}
