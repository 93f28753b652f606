import type { RefusalReason } from '@sorrel/domain';

export async function expectRefusal(
  response: Promise<unknown>,
  reason: RefusalReason,
): Promise<void> {
  await expect(response).rejects.toMatchObject({ reason });
}
