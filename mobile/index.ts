import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import { emptyInbox } from '@/services/files/pickedCopy';
import { defineFixTask } from '@/services/location/fixTask';
import { recordFixes } from '@/services/measuring/recorder';
import { keepReserve } from '@/services/storage/reserve';
import { reserveFiles } from '@/services/storage/reserveFiles';

// What cannot be removed now is tried again at the next start.
emptyInbox().catch(() => undefined);
void keepReserve(reserveFiles);

// At the top level, since the system also starts the app with no screen, only to deliver fixes.
defineFixTask(recordFixes);

registerRootComponent(App);
