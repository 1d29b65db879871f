import type { ComponentType, Ref } from 'react';

export interface Shutter {
  /** Resolves with the URI of the shot, in the cache. */
  shoot: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  isTorchOn: boolean;
  onReady: () => void;
  onFailure: () => void;
}

export interface Camera {
  isAllowed: () => Promise<boolean>;
  askPermission: () => Promise<boolean>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
