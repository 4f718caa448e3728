// A browser has no secure store. The database stands in for it, since a killed browser loses recent localStorage writes.
export { readDeviceValue as readSecret, writeDeviceValue as writeSecret } from '@/services/storage/preferences';
