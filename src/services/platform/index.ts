export * from './billing';
export * from './camera';
export * from './device';
export * from './network';
export * from './PlatformContext';
export * from './PlatformServices';
export * from './storage';
