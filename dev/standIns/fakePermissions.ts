import type {
  Permissions,
  PermissionStatus,
} from '../../src/services/platform';

export interface CameraPermissionState {
  status: PermissionStatus;
  /** What the user answers when the system prompt appears. */
  promptAnswer: 'granted' | 'denied';
}

/** Reads and writes `state`, so the caller can change the permission at any time. */
export const createFakePermissions = (
  state: CameraPermissionState,
  openSettings: () => Promise<void>,
): Permissions => ({
  checkCamera: async () => state.status,
  requestCamera: async () => {
    if (state.status === 'undetermined') {
      state.status = state.promptAnswer;
    }
    return state.status;
  },
  openSettings,
});
