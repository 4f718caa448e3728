import { z } from 'zod';
import { readDeviceValue, writeDeviceValue } from '@/services/storage/preferences';
import { createSerial } from '@/utils/serial';
import { createSignal } from '@/utils/signal';

const KEY = 'deletionRequests';

const requestSchema = z.object({
  id: z.string(),
  /** Emptied once nothing more is to be done about the account. */
  account: z.string(),
  requestedAt: z.string(),
  /** `refused`: the backend no longer knew the request's token, so the account may still exist. */
  status: z.enum(['pending_offline', 'sent', 'refused']),
  /** When the backend answered. */
  answeredAt: z.string().optional(),
  /** The account's records on this device are still to be erased. */
  erasing: z.boolean(),
  /** Somebody has signed in on this device since the request was made. */
  signedInSince: z.boolean().optional(),
});

export type DeletionRequest = z.infer<typeof requestSchema>;

export const isUnfinished = ({ status, erasing }: DeletionRequest): boolean => status === 'pending_offline' || erasing;

export const deletionChanges = createSignal<DeletionRequest[]>();

export async function readDeletions(): Promise<DeletionRequest[]> {
  return (await readDeviceValue(KEY, requestSchema.array())) ?? [];
}

const oneAtATime = createSerial();

export function editDeletions(edit: (requests: DeletionRequest[]) => DeletionRequest[]): Promise<void> {
  return oneAtATime(async () => {
    const requests = edit(await readDeletions());
    await writeDeviceValue(KEY, requests);
    deletionChanges.emit(requests);
  });
}
