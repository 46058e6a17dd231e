import type {Permissions} from './contracts';

/** Firefox and Safari can allow the camera for one visit and still report "prompt". */
let allowedAtPrompt = false;

const cameraState = () =>
  navigator.permissions.query({name: 'camera'}).then(
    ({state}) => state,
    () => 'prompt',
  );

export const permissions: Permissions = {
  canOpenSettings: false,
  guardsLocalNetwork: false,

  async hasCamera() {
    const state = await cameraState();
    return state === 'granted' || (state === 'prompt' && allowedAtPrompt);
  },

  async askCamera() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({video: true});
      stream.getTracks().forEach(track => track.stop());
      allowedAtPrompt = true;
    } catch (error) {
      // A missing or busy camera is no refusal; the camera view reports those.
      allowedAtPrompt = (error as DOMException).name !== 'NotAllowedError';
    }
    return allowedAtPrompt;
  },

  async openSettings() {},
};
