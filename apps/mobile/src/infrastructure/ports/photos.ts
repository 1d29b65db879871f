import type { Size } from '@/shared/core/canvas/geometry';

export interface Picture extends Size {
  uri: string;
}

/** A full-size photo in the cache. */
export interface OriginalPhoto {
  uri: string;
  /** Its name in the gallery, if it has one. */
  fileName: string | null;
}

export interface PhotoPicker {
  /** The chosen photos in the order of choosing; none after a cancel. */
  pick: (limit: number) => Promise<OriginalPhoto[]>;
  /** One photo from the system's camera, or `null` after a cancel. It needs the camera permission. */
  shoot: () => Promise<OriginalPhoto | null>;
  /** A pick that finished after Android had closed the app behind the picker. It is given once. */
  recover: () => Promise<OriginalPhoto[]>;
}
