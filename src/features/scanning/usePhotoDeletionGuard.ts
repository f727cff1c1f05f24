import type { ScanPage } from '@/domain/entities/scanPage';
import { useConfirmation } from '@/ui/ConfirmationProvider';

/**
 * Returns a function that resolves to whether `pages` may be deleted. It asks only about several
 * pages: the control that deletes a single page says so itself.
 */
export function usePhotoDeletionGuard(): (pages: ScanPage[], message: string) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return async (pages, message) =>
    pages.length <= 1 ||
    requestConfirmation({
      title: `Delete ${pages.length} photos?`,
      message,
      confirmLabel: 'Delete photos',
      cancelLabel: 'Keep them',
      isDestructive: true,
    });
}
