import { markdownTable } from 'markdown-table';

import type { Reporter } from './command.ts';

/** Names and notes come from other people, and must not drive the operator's terminal. */
export const plain = (text: string) => text.replace(/[^\P{Cc}\n\r\t]|\r(?!\n)/gu, ' ');

const isFigure = (cell: string | undefined) => /^−?\$?[\d,.]+$/.test(cell ?? '');

export function table(head: readonly string[], rows: readonly (readonly string[])[]): string {
  const align = head.map((_, column) => (rows.length > 0 && rows.every((row) => isFigure(row[column])) ? 'r' : ''));
  const cells = rows.map((row) => row.map((cell) => cell.replace(/\p{Cc}/gu, ' ').replaceAll('|', '\\|')));
  return markdownTable([head, ...cells], { align });
}

const quietProgressMs = 2000;

export function createReporter(): Reporter & { clear(): void } {
  const { stderr } = process;
  let lastShownAt = performance.now();
  const clear = () => void stderr.write(stderr.isTTY ? '\r\u001B[K' : '');
  return {
    clear,
    warn(line) {
      clear();
      stderr.write(`${plain(line)}\n`);
    },
    progress(line) {
      if (!stderr.isTTY && performance.now() - lastShownAt < quietProgressMs) return;
      lastShownAt = performance.now();
      clear();
      stderr.write(plain(line) + (stderr.isTTY ? '' : '\n'));
    },
  };
}
