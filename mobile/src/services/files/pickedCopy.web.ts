import type { DocumentPickerAsset } from 'expo-document-picker';
import type { ByteSource } from '@/types/files';
import { blobSource } from '@/utils/blobSource';

/** A browser reads the user's own file by range, through the address that the picker made for it. */
export const takeCopy = async ({ uri }: DocumentPickerAsset): Promise<string> => uri;

export async function emptyInbox(): Promise<void> {}

export const releaseCopy = (uri: string): void => URL.revokeObjectURL(uri);

export const dropPicked = ({ uri }: DocumentPickerAsset): void => releaseCopy(uri);

export const fileSource = async (uri: string): Promise<ByteSource> => blobSource(await (await fetch(uri)).blob());
