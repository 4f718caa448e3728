import type { FromRenderer, ToRenderer } from '@/types/geoPdf';
import { connectToApp } from '../bridge';

const send = connectToApp<ToRenderer, FromRenderer>(() => send({ type: 'failed' }));
