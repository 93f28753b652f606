import { useDocumentTitle } from '@mantine/hooks';

/** title enters the browser's history, so it must not name a patient. */
export function usePageTitle(title: string): void {
  useDocumentTitle(`${title} · Sorrel back office`);
}
