import type { UploadPart } from '../../src/services/platform';

// The app is written against React Native's FormData, and the DOM's types replace that here.
declare global {
  interface FormData {
    append(name: string, value: UploadPart): void;
  }
}
