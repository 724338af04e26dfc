/** A rejection by the operating system, as opposed to a programming error. `cause` is the native error. */
export class DeviceError extends Error {
  constructor(cause: unknown) {
    super('The device rejected a call; see cause', { cause });
  }
}

/** Settles as `deviceCall` does, but rejects with a `DeviceError`. */
export async function awaitDeviceCall<Result>(deviceCall: Promise<Result>): Promise<Result> {
  try {
    return await deviceCall;
  } catch (cause) {
    throw new DeviceError(cause);
  }
}
