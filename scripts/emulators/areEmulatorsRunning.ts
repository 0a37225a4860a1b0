import { getEmulatorAddress } from '@dev/emulators/emulatorConfig';

export function areEmulatorsRunning(): Promise<boolean> {
  return fetch(`http://${getEmulatorAddress('hub')}/emulators`).then(
    (response) => response.ok,
    () => false,
  );
}
