import type { OnlineServices, Services } from '@/infrastructure/ports/services';

/** The services that differ between a phone and the browser preview. */
export type HostServices = Omit<Services, 'clock' | keyof OnlineServices>;
