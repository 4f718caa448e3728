import { z } from 'zod';
import { readDeviceValue, writeDeviceValue } from '@/services/storage/preferences';
import { createSerial } from '@/utils/serial';
import { createSignal } from '@/utils/signal';

const KEY = 'deletionRequests';

const requestSchema = z.object({
  id: z.string(),
  /** Emptied once the account is deleted and its records are erased. */
  account: z.string(),
  requestedAt: z.string(),
  /** `refused`: the backend no longer knew the request's token, so the account may still exist. */
  status: z.enum(['pending_offline', 'sent', 'refused']),
  /** When the backend answered. */
  answeredAt: z.string().optional(),
  /** The account's records on this device are still to be erased. */
  erasing: z.boolean(),
  /** The sign-in screen no longer mentions the request: somebody has signed in since, or dismissed its notice. */
  signedInSince: z.boolean().optional(),
});

export type DeletionRequest = z.infer<typeof requestSchema>;

export const isUnfinished = ({ status, erasing }: DeletionRequest): boolean => status === 'pending_offline' || erasing;

/** Whether the backend turned down this account's request, which its owner is then offered again. */
export const isRefusalOf =
  (owner: string) =>
  ({ account, status }: DeletionRequest): boolean =>
    status === 'refused' && account === owner;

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
