import type {Plugin} from 'vite';

export function createPdfPrintPlugin(): Plugin {
  return {name: 'pdf-print'};
}
