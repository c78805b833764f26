export const FULL_DISK_MESSAGE = /^No pudimos guardar en tu teléfono\. Libera espacio/;

/** Fails every operation of `device` that needs space, until the returned function is called. */
export function fillDisk(device) {
  const error = new Error('ENOSPC (No space left on device)');
  const spies = [
    jest.spyOn(device.files, 'isDiskFull').mockReturnValue(true),
    jest.spyOn(device.files, 'writeText').mockRejectedValue(error),
    jest.spyOn(device.files, 'writeBytes').mockRejectedValue(error),
    jest.spyOn(device.files, 'copyFrom').mockRejectedValue(error),
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(error),
    jest.spyOn(device, 'downloadFile').mockRejectedValue(error),
  ];
  return () => spies.forEach((spy) => spy.mockRestore());
}
