import type { Services } from '@/infrastructure/ports/services';

/** The services that differ between a phone and the browser preview. */
export type HostServices = Omit<Services, 'clock'>;
